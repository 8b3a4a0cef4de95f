export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { chip: 8, control: 10, card: 12, sheet: 20, pill: 999 } as const;

export type Spacing = keyof typeof spacing;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
const MAX_CONTENT_WIDTH = 760;
export const SIDE_RAIL_BREAKPOINT = 900;
export const LARGE_TEXT_SCALE = 1.4;

/** Centers content and keeps it readable on wide screens. */
export const contentColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;
