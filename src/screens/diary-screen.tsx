import { useState, type ReactElement } from 'react';
import { ListeningSettings } from '../components/diary/listening-settings';
import { NightList } from '../components/diary/night-list';
import { Sheet } from '../components/ui/sheet';
import { Tabs, type Tab } from '../components/ui/tabs';
import type { ScreenProps } from './routes';

const DIARY_TAB: Tab = { label: 'Diary', icon: 'weather-night' };
const SETTINGS_TAB: Tab = { label: 'Settings', icon: 'cog-outline' };

export function DiaryScreen({ navigation }: ScreenProps<'Diary'>): ReactElement {
	const [selectedTab, setSelectedTab] = useState(DIARY_TAB);
	return (
		<Sheet title="Diary & settings" isFullHeight onClose={navigation.goBack}>
			<Tabs
				tabs={[DIARY_TAB, SETTINGS_TAB]}
				selectedTab={selectedTab}
				onSelect={setSelectedTab}
			/>
			{selectedTab === DIARY_TAB ? <NightList /> : <ListeningSettings />}
		</Sheet>
	);
}
