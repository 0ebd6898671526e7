export const SCREEN_MARGIN = 20;
export const TOUCH_TARGET_SIZE = 44;
export const FIELD_HEIGHT = 48;
/** Lets the last row of a list scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;
export const MOTION_MILLISECONDS = 200;

export const RADII = { totals: 12, card: 16, summary: 20, sheet: 24, pill: 28 } as const;
