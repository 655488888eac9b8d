import type { ReactElement } from 'react';
import type { Sensitivity } from '../../domain/cry-detector';
import type { PlayMode } from '../../domain/settings';
import { useApplication } from '../../hooks/use-application';
import { useSelector } from '../../hooks/use-selector';
import { ChoiceChips, type Choice } from '../ui/choice-chips';
import { Disclaimer } from '../ui/disclaimer';
import { Section } from '../ui/section';
import { SheetContent } from '../ui/sheet-content';
import { Credits } from './credits';

const SENSITIVITY_CHOICES: Choice<Sensitivity>[] = [
	{ value: 'low', label: 'Low' },
	{ value: 'normal', label: 'Normal' },
	{ value: 'high', label: 'High' },
];

const SENSITIVITY_FOOTNOTES: Record<Sensitivity, string> = {
	low: 'Answers only clear crying. Good with pets or siblings nearby.',
	normal: 'Right for most rooms.',
	high: 'Answers fainter cries, and other sounds a little more often.',
};

const PLAY_MODE_CHOICES: Choice<PlayMode>[] = [
	{ value: 'always', label: 'From the start' },
	{ value: 'onCry', label: 'Only on crying' },
];

const PLAY_MODE_FOOTNOTES: Record<PlayMode, string> = {
	always: 'The sound begins when you tap the moon.',
	onCry: 'Hushling listens in silence until the first cry, then keeps playing.',
};

export function ListeningSettings(): ReactElement {
	const { settings } = useApplication();
	const { sensitivity, playMode } = useSelector((state) => state.settings);
	return (
		<SheetContent>
			<Section title="Sensitivity" footnote={SENSITIVITY_FOOTNOTES[sensitivity]}>
				<ChoiceChips
					label="Sensitivity"
					choices={SENSITIVITY_CHOICES}
					selectedValue={sensitivity}
					onSelect={(value) => settings.updateSettings({ sensitivity: value })}
				/>
			</Section>
			<Section title="Play the sound" footnote={PLAY_MODE_FOOTNOTES[playMode]}>
				<ChoiceChips
					label="Play the sound"
					choices={PLAY_MODE_CHOICES}
					selectedValue={playMode}
					onSelect={(value) => settings.updateSettings({ playMode: value })}
				/>
			</Section>
			<Disclaimer />
			<Credits />
		</SheetContent>
	);
}
