import type { ReactElement } from 'react';
import type { Harness } from '../create-harness';
import { DataControls } from './data-controls';
import { PhoneControls } from './phone-controls';
import { Readouts } from './readouts';
import { RoomControls } from './room-controls';
import { TimeControls } from './time-controls';

interface ControlPanelProps {
	readonly harness: Harness;
	readonly isHidden: boolean;
}

export function ControlPanel({ harness, isHidden }: ControlPanelProps): ReactElement {
	return (
		<aside className="panel" aria-label="Control panel" hidden={isHidden}>
			<h2>Preview controls</h2>
			<Readouts harness={harness} />
			<RoomControls harness={harness} />
			<TimeControls harness={harness} />
			<PhoneControls harness={harness} />
			<DataControls harness={harness} />
		</aside>
	);
}
