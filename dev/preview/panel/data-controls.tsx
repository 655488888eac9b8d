import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { createSampleDiary } from '../../sample-diary';
import type { Harness } from '../create-harness';
import { Checkbox } from './fields';

async function resetApp(): Promise<void> {
	await AsyncStorage.clear();
	location.reload();
}

interface DataControlsProps {
	readonly harness: Harness;
}

export function DataControls({
	harness: { application, billing },
}: DataControlsProps): ReactElement {
	const handleSampleDiary = (): void =>
		createSampleDiary(new Date()).forEach((night) => application.diary.saveNight(night));
	return (
		<fieldset>
			<legend>Data</legend>
			<div className="field">
				<Checkbox
					label="Plus"
					onChange={(isOn) => (isOn ? billing.purchase('monthly') : billing.expirePlan())}
				/>
				<button onClick={handleSampleDiary}>Add sample nights</button>
				<button onClick={resetApp}>Erase all</button>
			</div>
		</fieldset>
	);
}
