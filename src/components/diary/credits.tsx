import type { ReactElement } from 'react';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Section } from '../ui/section';

/** It names each source in docs/model-card.md. The first sentence is the notice that ODbL requires. */
const CREDITS_TEXT = [
	'Cry detection contains information from the Donate-a-cry corpus, available under the Open Database License 1.0.',
	'It also learned from ESC-50 and its Freesound authors, Speech Commands, Asterisk sounds, opsound, tonejs-instruments, mod-sounds, Lomiri sounds and Singularity music (Creative Commons), speechocean762, IR-Library (MIT) and YAMNet (Apache 2.0).',
	'The Fraunces and Figtree typefaces are used under the SIL Open Font License 1.1.',
].join('\n\n');

export function Credits(): ReactElement {
	return (
		<Section title="Credits">
			<Card>
				<AppText variant="caption" color="textMuted">
					{CREDITS_TEXT}
				</AppText>
			</Card>
		</Section>
	);
}
