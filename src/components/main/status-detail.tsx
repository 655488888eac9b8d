import type { ReactElement } from 'react';
import { useApplication } from '../../hooks/use-application';
import { useMainStatus } from '../../hooks/use-main-status';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { SessionChips } from './session-chips';

const HINTS = {
	ready: 'Tap the moon to start the night',
	starting: 'Getting ready for the night',
	engineFailed: 'Tap the moon to try again',
};

export function StatusDetail(): ReactElement {
	const { openSystemSettings, session, start } = useApplication();
	const status = useMainStatus();
	switch (status) {
		case 'ready':
		case 'starting':
		case 'engineFailed':
			return (
				<AppText variant="body" color="textMuted" isCentered>
					{HINTS[status]}
				</AppText>
			);
		case 'microphoneDenied':
			return (
				<>
					<Button
						variant="filled"
						label="Open settings"
						onPress={() => openSystemSettings()}
					/>
					<Button label="Play sound only" onPress={() => start.startSoundOnly()} />
				</>
			);
		case 'paused':
			return (
				<Button
					variant="filled"
					label="Resume"
					icon="play"
					onPress={() => session.dispatch({ type: 'resumeRequested' })}
				/>
			);
		default:
			return <SessionChips />;
	}
}
