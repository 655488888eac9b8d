import { useId, type ReactElement } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { usePalette } from '../../hooks/use-palette';
import { MOON_RADIUS } from './core-geometry';

const SLEEPING_FACE_PATH = 'M-46 0Q-30 16 -14 0M14 0Q30 16 46 0M-7 30Q0 37 7 30';

interface MoonProps {
	readonly tint: string;
	/** An unlit moon has no face, which leaves room for an icon. */
	readonly isLit: boolean;
}

export function Moon({ tint, isLit }: MoonProps): ReactElement {
	const palette = usePalette();
	const gradientId = useId();
	const [highlight, midtone, shade] = isLit
		? [palette.coreHighlight, tint, palette.coreShade]
		: [palette.surfaceHigh, palette.surface, palette.surfaceLow];
	return (
		<>
			<Defs>
				<RadialGradient id={gradientId} cx="36%" cy="28%" fx="36%" fy="28%" r="85%">
					<Stop offset={0} stopColor={highlight} />
					<Stop offset={0.55} stopColor={midtone} />
					<Stop offset={1} stopColor={shade} />
				</RadialGradient>
			</Defs>
			<Circle r={MOON_RADIUS} fill={`url(#${gradientId})`} />
			{isLit && (
				<Path
					d={SLEEPING_FACE_PATH}
					fill="none"
					stroke={palette.onPrimary}
					strokeOpacity={0.8}
					strokeWidth={3.6}
					strokeLinecap="round"
				/>
			)}
		</>
	);
}
