export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const SCREEN_PADDING = SPACING.lg;
export const BORDER_RADIUS = 10;
export const SHEET_RADIUS = 20;
export const MIN_TOUCH_SIZE = 48;
export const FLOATING_SHADOW = "0 2px 8px rgba(12, 32, 36, 0.2)";
