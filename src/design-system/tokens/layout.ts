export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export type SpacingName = keyof typeof spacing;

export const radius = {
  badge: 8,
  control: 14,
  button: 16,
  card: 20,
  bar: 24,
  sheet: 32,
  full: 999,
} as const;

export const shadows = {
  card: '0px 1px 3px rgba(15, 23, 42, 0.05)',
  floating: '0px 6px 18px rgba(15, 23, 42, 0.09)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 800;
export const MAX_LIST_PANE_WIDTH = 440;
export const INLINE_ROW_MIN_WIDTH = 300;
export const REGULAR_WINDOW_MIN_WIDTH = 350;
export const TWO_PANE_MIN_WIDTH = 720;
/** A phone in landscape is below the first height, and a small phone below the second. */
export const MEDIUM_WINDOW_MIN_HEIGHT = 480;
export const TALL_WINDOW_MIN_HEIGHT = 700;
