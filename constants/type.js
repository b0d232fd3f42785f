/** The typeface and the ladder of text styles. */
import { AlbertSans_400Regular } from '@expo-google-fonts/albert-sans/400Regular';
import { AlbertSans_600SemiBold } from '@expo-google-fonts/albert-sans/600SemiBold';
import { AlbertSans_700Bold } from '@expo-google-fonts/albert-sans/700Bold';

export const FONTS = { AlbertSans_400Regular, AlbertSans_600SemiBold, AlbertSans_700Bold };

const REGULAR = 'AlbertSans_400Regular';
const SEMIBOLD = 'AlbertSans_600SemiBold';
const BOLD = 'AlbertSans_700Bold';

export const TYPE = {
  display: { fontFamily: BOLD, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: BOLD, fontSize: 23, lineHeight: 29, letterSpacing: -0.3 },
  heading: { fontFamily: BOLD, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  strong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
};

/**
 * Limits on the system's text size, which reaches 3.5 on iOS. The default is WCAG's 200%. Large
 * variants stop earlier so that a long Dutch word fits on a line, and the header because it is fixed.
 */
export const MAX_FONT_SCALE = { default: 2, title: 1.5, display: 1.3, header: 1.3 };
