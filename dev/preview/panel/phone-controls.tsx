import type { ReactElement } from 'react';
import type { Harness } from '../create-harness';
import { Checkbox } from './fields';

interface PhoneControlsProps {
	readonly harness: Harness;
}

export function PhoneControls({
	harness: { application, engine, store },
}: PhoneControlsProps): ReactElement {
	const handlePermission = (isDenied: boolean): void => {
		engine.setMicrophonePermission(isDenied ? 'denied' : 'granted');
		store.update({ message: '' });
		// On a phone the parent comes back from the system settings.
		application.handleForeground();
	};
	return (
		<fieldset>
			<legend>Phone</legend>
			<div className="options">
				<Checkbox label="Deny the microphone" onChange={handlePermission} />
				<Checkbox
					label="Mute the microphone"
					onChange={(isMuted) => engine.setMicrophoneMuted(isMuted)}
				/>
				<Checkbox
					label="Call in progress"
					onChange={(isActive) => engine.setCallActive(isActive)}
				/>
				<Checkbox
					label="Bluetooth speaker"
					onChange={(isOn) =>
						engine.setOutput({ deviceName: isOn ? 'Nursery speaker' : null })
					}
				/>
				<Checkbox
					label="Phone volume at zero"
					onChange={(isMuted) => engine.setOutput({ systemVolume: isMuted ? 0 : 1 })}
				/>
				<Checkbox
					label="Storage full"
					onChange={(isStorageFull) => store.update({ isStorageFull })}
				/>
				<Checkbox
					label="Classifier broken"
					onChange={(isClassifierBroken) => store.update({ isClassifierBroken })}
				/>
			</div>
		</fieldset>
	);
}
