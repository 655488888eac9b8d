import type { ReactElement } from 'react';
import type { Rig } from '../create-rig';
import { DataControls } from './data-controls';
import { PhoneControls } from './phone-controls';
import { Readouts } from './readouts';
import { RoomControls } from './room-controls';
import { TimeControls } from './time-controls';

interface ControlPanelProps {
	readonly rig: Rig;
	readonly isHidden: boolean;
}

export function ControlPanel({ rig, isHidden }: ControlPanelProps): ReactElement {
	return (
		<aside className="panel" aria-label="Control panel" hidden={isHidden}>
			<h2>Preview controls</h2>
			<Readouts rig={rig} />
			<RoomControls rig={rig} />
			<TimeControls rig={rig} />
			<PhoneControls rig={rig} />
			<DataControls rig={rig} />
		</aside>
	);
}
