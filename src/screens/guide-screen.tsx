import type { ReactElement } from 'react';
import { Disclaimer } from '../components/ui/disclaimer';
import { IconList } from '../components/ui/icon-list';
import type { IconRowProps } from '../components/ui/icon-row';
import { Sheet } from '../components/ui/sheet';
import { SheetContent } from '../components/ui/sheet-content';
import type { ScreenProps } from './routes';

const TIPS: IconRowProps[] = [
	{
		icon: 'arrow-expand-horizontal',
		title: 'Two metres away',
		description:
			'Keep the phone at least 2\u00A0m (6½\u00A0ft) from the crib, never in it. Start quiet, and play no louder or longer than needed.',
	},
	{
		icon: 'gesture-tap',
		title: 'Tap the moon',
		description:
			'Hushling listens on this phone and records nothing. When your baby cries, the sound rises gently, then settles.',
	},
	{
		icon: 'gesture-swipe-horizontal',
		title: 'Swipe to find their sound',
		description:
			'Each sound is made live, so it never loops. The one that calms your baby fastest earns a “Best” badge.',
	},
	{
		icon: 'power-plug-outline',
		title: 'Leave it charging',
		description: 'Turn on Do Not Disturb too, because a call pauses the night.',
	},
];

export function GuideScreen({ navigation }: ScreenProps<'Guide'>): ReactElement {
	return (
		<Sheet title="How it works" onClose={navigation.goBack}>
			<SheetContent>
				<IconList rows={TIPS} />
				<Disclaimer />
			</SheetContent>
		</Sheet>
	);
}
