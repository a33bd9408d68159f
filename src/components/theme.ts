export const colors = {
  ground: '#071411',
  panel: '#0F231E',
  key: '#1A352E',
  text: '#F3ECDC',
  quiet: '#A5BAB0',
  mine: '#FFBE45',
  room: '#6FE3C1',
  twelve: '#FF8CC6',
  danger: '#FF8873',
  outline: '#668A7E',
  rule: '#1A352E',
  scrim: 'rgba(2, 8, 6, 0.76)',
} as const;

export type ColorName = keyof typeof colors;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const radius = { s: 4, m: 10, l: 16, xl: 24, round: 999 } as const;

export const fonts = {
  display: 'Unbounded-Bold',
  regular: 'FiraSans-Regular',
  strong: 'FiraSans-SemiBold',
} as const;

export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 640;

/** The largest system font scale that text in scrolling content follows. */
export const MAX_FONT_SCALE = 2;

/** How far system text may grow inside rows and keys whose height is fixed. */
export const MAX_FIXED_FONT_SCALE = 1.4;

/** The limit in headers and in rows whose columns share the width of a 320-point screen. */
export const MAX_DENSE_FONT_SCALE = 1.2;
