import { use, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { App } from '../../src/app';
import { createHarness } from './create-harness';
import { ControlPanel } from './panel/control-panel';
import { PhoneFrame } from './phone-frame';
import './preview.css';

const NARROW_WINDOW_WIDTH = 820;

const harnessPromise = createHarness();

export function Preview(): ReactElement {
	const harness = use(harnessPromise);
	const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
	const [isPanelOpen, setIsPanelOpen] = useState(false);
	return (
		<div className={isNarrow ? 'preview narrow' : 'preview'}>
			<PhoneFrame isFullWindow={isNarrow}>
				<App application={harness.application} />
			</PhoneFrame>
			<ControlPanel harness={harness} isHidden={isNarrow && !isPanelOpen} />
			{isNarrow && (
				<button
					className="panel-toggle"
					aria-label="Preview controls"
					aria-expanded={isPanelOpen}
					onClick={() => setIsPanelOpen(!isPanelOpen)}
				>
					{isPanelOpen ? 'Back to the app' : 'Preview controls'}
				</button>
			)}
		</div>
	);
}
