import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { usePalette } from '../../hooks/use-palette';
import type { ColorName } from '../../theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
	readonly name: IconName;
	readonly size?: number;
	readonly color?: ColorName;
}

/** Decorative: the control that holds it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
	const palette = usePalette();
	return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
