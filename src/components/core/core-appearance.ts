import type { MainStatus } from '../../hooks/use-main-status';
import type { IconName } from '../ui/icon';

export interface CoreAppearance {
	readonly glowOpacity: number;
	readonly decoration?: 'ring' | 'waves';
	/** Shown on an unlit moon, in place of the face. */
	readonly icon?: IconName;
}

export const CORE_APPEARANCES: Record<MainStatus, CoreAppearance> = {
	ready: { glowOpacity: 0.65 },
	starting: { glowOpacity: 0.3 },
	microphoneDenied: { glowOpacity: 0.2, icon: 'microphone-off' },
	engineFailed: { glowOpacity: 0.2, icon: 'refresh' },
	listening: { glowOpacity: 0.15, decoration: 'ring' },
	listeningSilent: { glowOpacity: 0.15, decoration: 'ring' },
	timerFading: { glowOpacity: 0.15, decoration: 'ring' },
	soothing: { glowOpacity: 0.55, decoration: 'waves' },
	soundOnly: { glowOpacity: 0.15 },
	paused: { glowOpacity: 0.2, icon: 'pause' },
	captureFailed: { glowOpacity: 0, icon: 'ear-hearing-off' },
};
