/** The minimum window width in layout points. All other values are in canvas pixels. */
export const MIN_BIG_SCREEN_WIDTH = 900;

export const CANVAS_WIDTH = 1920;
export const CANVAS_HEIGHT = 1080;
export const HORIZONTAL_MARGIN = 56;
export const HEADER_HEIGHT = 128;
export const FOOTER_HEIGHT = 112;
export const CONTENT_WIDTH = CANVAS_WIDTH - 2 * HORIZONTAL_MARGIN;
export const CONTENT_HEIGHT = CANVAS_HEIGHT - HEADER_HEIGHT - FOOTER_HEIGHT;
export const COLUMN_GAP = 36;
export const REVEAL_COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
