import type { ReactElement } from 'react';
import type { SessionState } from '../../domain/session/session-state';
import { getRemainingTimerSeconds } from '../../domain/session/sleep-timer';
import { TIMER_PRESETS, type Settings, type TimerPreset } from '../../domain/settings';
import { useApplication } from '../../hooks/use-application';
import { useSelector } from '../../hooks/use-selector';
import { ChoiceChips, type Choice } from '../ui/choice-chips';
import { formatCountdown } from '../ui/format-text';
import { Section } from '../ui/section';

const TIMER_CHOICES = TIMER_PRESETS.map((value): Choice<TimerPreset> =>
	value === null
		? { value, label: 'Off' }
		: { value, label: `${value}`, accessibilityLabel: `${value} minutes` }
);

function describeFade({ timerMinutes }: Settings, session: SessionState): string | null {
	if (session.kind === 'active') {
		const remainingSeconds = getRemainingTimerSeconds(session);
		if (session.playback === 'fading') return 'Fading out now.';
		if (remainingSeconds === 0) return 'Fades out once your baby is calm.';
		if (remainingSeconds !== null) return `Fades out in ${formatCountdown(remainingSeconds)}.`;
	}
	return timerMinutes === null ? null : `Fades out after ${timerMinutes} min.`;
}

function describeTimer(settings: Settings, session: SessionState): string {
	const fadeText = describeFade(settings, session);
	if (fadeText === null) return 'The sound plays until you stop it.';
	const isSoundOnly = session.kind === 'active' && !session.night;
	return isSoundOnly ? fadeText : `${fadeText} Listening goes on.`;
}

export function TimerSection(): ReactElement {
	const { selectTimer } = useApplication();
	const timerMinutes = useSelector((state) => state.settings.timerMinutes);
	const footnote = useSelector(({ settings, session }) => describeTimer(settings, session));
	return (
		<Section title="Sleep timer" footnote={footnote}>
			<ChoiceChips
				label="Sleep timer"
				choices={TIMER_CHOICES}
				selectedValue={timerMinutes}
				onSelect={selectTimer}
			/>
		</Section>
	);
}
