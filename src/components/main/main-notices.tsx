import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findMutedControl, type MutedControl } from '../../domain/audio-output';
import { pickStartSound } from '../../domain/ranking';
import { useMainStatus, type MainStatus } from '../../hooks/use-main-status';
import { useSelector } from '../../hooks/use-selector';
import { SCREEN_MARGIN, SPACING } from '../../theme/shapes';
import { SOUND_CATALOG } from '../sounds/sound-catalog';
import { Notice, type NoticeProps } from '../ui/notice';

const STATUS_NOTICES: Partial<Record<MainStatus, NoticeProps>> = {
	microphoneDenied: {
		icon: 'shield-lock-outline',
		message: 'It’s only used to hear crying. Nothing is recorded.',
	},
	engineFailed: {
		icon: 'phone-outline',
		message: 'A call or another app may be using the sound.',
	},
	paused: {
		icon: 'phone-outline',
		message: 'A call or another app has the sound. Hushling waits up to 10 minutes.',
	},
	captureFailed: {
		icon: 'microphone-off',
		message: 'Cries won’t be answered for now. Hushling keeps trying.',
		isWarning: true,
	},
	soundOnly: { icon: 'microphone-off', message: 'Not listening for cries.' },
};

const MUTED_MESSAGES: Record<MutedControl, string> = {
	system: 'Your phone’s volume is too low.',
	app: 'Too quiet to hear. Turn it up in Sound & timer.',
};

function FaultNotices(): ReactElement {
	const hasClassifierFailed = useSelector((state) => state.hasClassifierFailed);
	const hasWriteFailed = useSelector((state) => state.hasWriteFailed);
	const hasReadFailed = useSelector(
		(state) => state.settingsStatus === 'failed' || state.diaryStatus === 'failed'
	);
	const mutedControl = useSelector((state) =>
		findMutedControl(state.settings.volume, state.output.systemVolume)
	);
	return (
		<>
			{mutedControl && (
				<Notice isWarning icon="volume-off" message={MUTED_MESSAGES[mutedControl]} />
			)}
			{hasClassifierFailed && (
				<Notice
					isWarning
					icon="alert-outline"
					message="Cry detection isn’t working, but the sound still plays. Try reopening Hushling."
				/>
			)}
			{hasWriteFailed && (
				<Notice
					isWarning
					icon="alert-outline"
					message="The diary and settings can’t be saved. Your phone may be full."
				/>
			)}
			{hasReadFailed && (
				<Notice
					isWarning
					icon="alert-outline"
					message="Your diary or settings couldn’t be read. Try reopening Hushling."
				/>
			)}
		</>
	);
}

function IdleNotices(): ReactElement {
	const wasInterrupted = useSelector(
		({ session }) => session.kind === 'idle' && session.wasInterrupted
	);
	const currentSoundId = useSelector((state) => state.settings.currentSoundId);
	const startSoundId = useSelector(({ settings, tier, ranking }) =>
		pickStartSound(settings, tier, ranking)
	);
	return (
		<>
			{wasInterrupted && (
				<Notice
					isWarning
					icon="phone-outline"
					message="Hushling stopped: a call or another app kept the sound for over 10 minutes."
				/>
			)}
			{startSoundId !== currentSoundId && (
				<Notice
					icon="auto-fix"
					message={`Auto-pick will start with ${SOUND_CATALOG[startSoundId].name}`}
				/>
			)}
		</>
	);
}

export function MainNotices(): ReactElement {
	const status = useMainStatus();
	const deviceName = useSelector((state) => state.output.deviceName);
	const statusNotice = STATUS_NOTICES[status];
	return (
		<View style={styles.notices}>
			{statusNotice && <Notice {...statusNotice} />}
			<FaultNotices />
			{status === 'ready' && <IdleNotices />}
			{deviceName !== null && (
				<Notice icon="speaker" message={`Sound goes to ${deviceName}`} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	notices: {
		alignItems: 'center',
		gap: SPACING.xs,
		paddingHorizontal: SCREEN_MARGIN,
		paddingBottom: SPACING.sm,
	},
});
