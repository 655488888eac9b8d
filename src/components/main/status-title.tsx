import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useMainStatus, type MainStatus } from '../../hooks/use-main-status';
import { AppText } from '../ui/app-text';

const STATUS_TITLES: Record<MainStatus, string> = {
	ready: 'Ready for bed',
	starting: 'Starting',
	microphoneDenied: 'Microphone needed',
	engineFailed: 'Couldn’t start',
	listening: 'Listening',
	listeningSilent: 'Listening',
	soothing: 'Soothing',
	timerFading: 'Fading',
	paused: 'Paused',
	captureFailed: 'Can’t hear right now',
	soundOnly: 'Sound only',
};

export function StatusTitle(): ReactElement {
	const title = STATUS_TITLES[useMainStatus()];
	const isCompact = useIsCompact();
	const announcedTitle = useRef(title);

	useEffect(() => {
		if (title !== announcedTitle.current) AccessibilityInfo.announceForAccessibility(title);
		announcedTitle.current = title;
	}, [title]);

	return (
		<AppText
			testID="status"
			variant={isCompact ? 'headline' : 'display'}
			role="heading"
			isCentered
		>
			{title}
		</AppText>
	);
}
