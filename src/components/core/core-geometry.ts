/** Every layer draws in this square, centred on the origin. */
export const CORE_EXTENT = 360;
export const CORE_VIEW_BOX = `${-CORE_EXTENT / 2} ${-CORE_EXTENT / 2} ${CORE_EXTENT} ${CORE_EXTENT}`;
export const MOON_RADIUS = 92;
export const RING_RADIUS = 134;

const OUTLINE_POINT_COUNT = 140;

export function formatPolarPoint(angle: number, radius: number): string {
	return `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`;
}

/** A closed outline whose radius varies by `depth`, as a fraction, in `lobeCount` smooth lobes. */
export function buildScallopPath(radius: number, lobeCount: number, depth: number): string {
	const points = Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => {
		const angle = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
		return formatPolarPoint(angle, radius * (1 + depth * Math.cos(lobeCount * angle)));
	});
	return `M${points.join('L')}Z`;
}
