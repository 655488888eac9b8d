import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement, type SubmitEvent } from 'react';
import { MS_PER_SECOND } from '../../../src/domain/time';
import type { Harness } from '../create-harness';
import { usePolledValue } from '../use-polled-value';
import { Radio } from './fields';

const SPEEDS = [0, 1, 10, 60];
const MAX_SKIP_SECONDS = 3600;

interface TimeControlsProps {
	readonly harness: Harness;
}

export function TimeControls({ harness: { clock, timeDriver } }: TimeControlsProps): ReactElement {
	const [speed, setSpeed] = useState(timeDriver.speed);
	const [isSkipping, setIsSkipping] = useState(false);
	const clockText = usePolledValue(() => format(clock.getTime().timestamp.epochMs, 'HH:mm'));

	const handleSpeed = (nextSpeed: number): void => {
		timeDriver.setSpeed(nextSpeed);
		setSpeed(nextSpeed);
	};
	const handleClock = (time: string): void => {
		const { epochMs } = clock.getTime().timestamp;
		if (time) clock.shiftWallClock(parse(time, 'HH:mm', epochMs).getTime() - epochMs);
	};
	const handleSkip = async (event: SubmitEvent<HTMLFormElement>): Promise<void> => {
		event.preventDefault();
		const seconds = Number(new FormData(event.currentTarget).get('seconds'));
		setIsSkipping(true);
		await timeDriver.skipTime(seconds * MS_PER_SECOND);
		setIsSkipping(false);
	};

	return (
		<fieldset>
			<legend>Time · {clockText}</legend>
			<div className="options speeds">
				{SPEEDS.map((value) => (
					<Radio
						key={value}
						label={value === 0 ? 'Frozen' : `${value}×`}
						isChecked={speed === value}
						onSelect={() => handleSpeed(value)}
					/>
				))}
			</div>
			<label className="field">
				Set the clock
				<input type="time" onChange={({ target }) => handleClock(target.value)} />
			</label>
			<form className="field" onSubmit={handleSkip}>
				<label htmlFor="skip-seconds">Seconds to skip</label>
				<input
					id="skip-seconds"
					name="seconds"
					type="number"
					required
					min={1}
					max={MAX_SKIP_SECONDS}
					defaultValue={60}
				/>
				<button disabled={isSkipping}>Skip</button>
			</form>
		</fieldset>
	);
}
