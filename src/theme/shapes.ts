export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADII = { control: 16, card: 24, sheet: 28, full: 999 } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_SIZE = 48;
export const PRESSED_OPACITY = 0.7;
