import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE } from '../../theme/shapes';
import type { IconName } from './icon';
import { IconCircle } from './icon-circle';
import { Touchable } from './touchable';

interface IconButtonProps {
	readonly icon: IconName;
	readonly label: string;
	readonly onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps): ReactElement {
	return (
		<Touchable role="button" aria-label={label} onPress={onPress}>
			<IconCircle name={icon} diameter={MIN_TOUCH_SIZE} fill="surface" />
		</Touchable>
	);
}
