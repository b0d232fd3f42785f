/** The ladders for spacing, corners and icons, in points. */

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const CORNER = { sm: 8, md: 14, lg: 20, pill: 999 };

export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 48 };

/** The least that a thumb can hit. */
export const TARGET = 44;

/** Keeps lines readable on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 600, alignSelf: 'center' };
