import type { ReactElement } from 'react';
import { Notice } from './notice';

export function Disclaimer(): ReactElement {
	return (
		<Notice
			icon="information-outline"
			message="A comfort tool. Not a baby monitor and not a medical device."
		/>
	);
}
