import { useState, type ReactElement } from 'react';
import type { RoomSource } from '../audio/preview-room';
import type { Harness } from '../create-harness';
import { Radio, Range } from './fields';

const SOURCE_LABELS: [RoomSource, string][] = [
	['quiet', 'Quiet room'],
	['synthesizedCry', 'Synthesised cry'],
	['recording', 'Chosen recording'],
	['microphone', 'Live microphone'],
];

interface RoomControlsProps {
	readonly harness: Harness;
}

export function RoomControls({ harness: { room, store } }: RoomControlsProps): ReactElement {
	const [source, setSource] = useState<RoomSource>('quiet');
	const [hasRecording, setHasRecording] = useState(false);

	const handleSource = async (nextSource: RoomSource): Promise<void> => {
		setSource(nextSource);
		store.update({ message: '' });
		await room.selectSource(nextSource).catch((error: Error) => {
			setSource(source);
			store.update({ message: `Cannot open the microphone: ${error.message}` });
		});
	};
	const handleFile = async (file: File): Promise<void> => {
		try {
			await room.loadRecording(file);
		} catch (error) {
			store.update({ message: `Cannot use ${file.name}: ${(error as Error).message}` });
			return;
		}
		setHasRecording(true);
		await handleSource('recording');
	};

	return (
		<fieldset>
			<legend>What the microphone hears</legend>
			<div className="options">
				{SOURCE_LABELS.map(([value, label]) => (
					<Radio
						key={value}
						label={label}
						isChecked={source === value}
						isDisabled={value === 'recording' && !hasRecording}
						onSelect={() => handleSource(value)}
					/>
				))}
			</div>
			<label className="field">
				Recording file
				<input
					type="file"
					accept="audio/*"
					onChange={({ target }) => target.files?.[0] && handleFile(target.files[0])}
				/>
			</label>
			<Range
				label="Playback echo"
				minimum={-40}
				maximum={20}
				initialValue={0}
				onChange={(decibels) => room.setEchoLevel(decibels)}
			/>
			<p>
				A cry or a recording repeats during a night until you change it. The live microphone
				needs 1× speed.
			</p>
		</fieldset>
	);
}
