import type { ReactElement } from 'react';
import { convertGainToDecibels } from '../../room/levels';
import type { Harness } from '../create-harness';
import { usePolledValue } from '../use-polled-value';

interface ReadoutsProps {
	readonly harness: Harness;
}

export function Readouts({ harness: { engine, room, store } }: ReadoutsProps): ReactElement {
	const probability = usePolledValue(() => store.getState().probability);
	const volume = usePolledValue(() => Math.round(engine.getVolume()));
	const levelDbfs = usePolledValue(() => Math.round(convertGainToDecibels(room.playbackLevel)));
	const message = usePolledValue(() => store.getState().message);
	const isAudible = volume > 0 && Number.isFinite(levelDbfs);
	return (
		<>
			<div className="readouts">
				<div>
					Cry probability
					<strong data-testid="probability">{probability?.toFixed(2) ?? '–'}</strong>
					<progress aria-hidden value={probability ?? 0} />
				</div>
				<div>
					Engine volume
					<strong data-testid="engine-volume">{volume}</strong>
					<progress aria-hidden value={volume} max={100} />
				</div>
				<div>
					Output, dBFS
					<strong data-testid="output-level">{isAudible ? levelDbfs : 'silent'}</strong>
				</div>
			</div>
			{message && (
				<p className="message" role="alert">
					{message}
				</p>
			)}
		</>
	);
}
