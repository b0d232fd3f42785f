/**
 * The light and dark palettes. A tone is a fill, a border and an ink that belong together, and each
 * ink has a contrast of at least 4.5:1 on its fill.
 */
const CHARCOAL = '#23231F';
const LIME = '#C9F04B';
const PAPER = '#F4F2EC';

const BRAND_TONES = {
  lime: { fill: LIME, border: LIME, ink: CHARCOAL },
  charcoal: { fill: CHARCOAL, border: CHARCOAL, ink: LIME },
};

export const LIGHT = {
  page: PAPER,
  backdrop: 'rgba(20, 20, 18, 0.45)',
  shadow: '0 4px 16px rgba(35, 35, 31, 0.06)',
  deepShadow: '0 8px 32px rgba(35, 35, 31, 0.28)',
  tones: {
    ...BRAND_TONES,
    filled: BRAND_TONES.charcoal,
    selected: { fill: LIME, border: CHARCOAL, ink: CHARCOAL },
    plain: { fill: '#FFFFFF', border: '#E3E0D6', ink: CHARCOAL },
    tinted: { fill: '#E8E4D8', border: '#E8E4D8', ink: CHARCOAL },
    muted: { fill: PAPER, border: '#D6D2C5', ink: '#605E55' },
    warning: { fill: '#FFF1D6', border: '#EFD49C', ink: '#7A4A00' },
    danger: { fill: '#FDEAE5', border: '#F3C3B8', ink: '#A82A12' },
  },
};

export const DARK = {
  page: '#141412',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: undefined,
  deepShadow: '0 8px 32px rgba(0, 0, 0, 0.8)',
  tones: {
    ...BRAND_TONES,
    charcoal: { ...BRAND_TONES.charcoal, border: LIME },
    filled: BRAND_TONES.lime,
    selected: BRAND_TONES.lime,
    plain: { fill: '#21211E', border: '#35352F', ink: PAPER },
    tinted: { fill: '#34342E', border: '#34342E', ink: PAPER },
    muted: { fill: '#2A2A26', border: '#4A4A43', ink: '#B0AEA3' },
    warning: { fill: '#382A10', border: '#5A4319', ink: '#F5C56B' },
    danger: { fill: '#3B1D17', border: '#612E24', ink: '#FF9F8A' },
  },
};
