export const SCREEN_MARGIN = 20;
export const TOUCH_TARGET_SIZE = 44;
export const FIELD_HEIGHT = 48;
export const FLOATING_BUTTON_SIZE = 56;
/** The gap under a floating button or a toast. */
export const FLOATING_MARGIN = 16;
/** Lets the end of a screen scroll clear of a floating button or a toast. */
export const FLOATING_BUTTON_CLEARANCE = 96;
export const MOTION_MILLISECONDS = 200;

export const RADII = { totals: 12, card: 16, summary: 20, sheet: 24, pill: 28 } as const;

/** The rows that fill a phone's screen under a search field. A search paints these first. */
export const SCREENFUL_ROW_COUNT = 7;
