import type { ReactElement } from 'react';
import { AutoVolumeSection } from '../components/sound-timer/auto-volume-section';
import { ShapingSection } from '../components/sound-timer/shaping-section';
import { TimerSection } from '../components/sound-timer/timer-section';
import { VolumeCard } from '../components/sound-timer/volume-card';
import { Sheet } from '../components/ui/sheet';
import { SheetContent } from '../components/ui/sheet-content';
import type { ScreenProps } from './routes';

export function SoundTimerScreen({ navigation }: ScreenProps<'SoundTimer'>): ReactElement {
	return (
		<Sheet title="Sound & timer" onClose={navigation.goBack}>
			<SheetContent>
				<VolumeCard />
				<TimerSection />
				<AutoVolumeSection />
				<ShapingSection onPressLocked={() => navigation.navigate('Plus')} />
			</SheetContent>
		</Sheet>
	);
}
