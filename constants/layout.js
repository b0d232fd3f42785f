/** The ladders for spacing, corners and icons, in points. */

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const CORNER = { sm: 8, md: 14, lg: 20, pill: 999 };

export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 32 };

/** The least that a thumb can hit. */
export const TARGET = 44;

export const HEADER_HEIGHT = TARGET + 2 * SPACE.sm;

/** The margins and rhythm of whatever scrolls. */
export const PAGE_CONTENT = { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm };

/** Keeps lines readable on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 600, alignSelf: 'center' };
