export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { pill: 5, card: 8, dialog: 10 } as const;
export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 720;
