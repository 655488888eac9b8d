import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { SoundId } from '../../domain/sound';
import { usePalette } from '../../hooks/use-palette';
import { SOUND_CATALOG } from './sound-catalog';

interface SoundArtworkProps {
	readonly soundId: SoundId;
	readonly size: number;
	readonly isOutlined?: boolean;
}

export function SoundArtwork({
	soundId,
	size,
	isOutlined = false,
}: SoundArtworkProps): ReactElement {
	const tint = usePalette().soundTints[soundId];
	return (
		<Svg width={size} height={size} viewBox="-4 -4 56 56">
			<Circle
				cx={24}
				cy={24}
				r={27.4}
				fill={tint}
				fillOpacity={0.16}
				stroke={isOutlined ? tint : 'none'}
				strokeWidth={1}
			/>
			<Path
				d={SOUND_CATALOG[soundId].artworkPath}
				fill="none"
				stroke={tint}
				strokeWidth={2}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		</Svg>
	);
}
