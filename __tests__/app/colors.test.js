import { DARK, LIGHT } from '../../constants/colors';

const MIN_CONTRAST_RATIO = 4.5;

/** The WCAG relative luminance of a `#RRGGBB` colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ LIGHT, DARK }))('the %s palette', (_, { page, tones }) => {
  it.each(Object.entries(tones))('has enough contrast within the %s tone', (_, { ink, fill }) => {
    expect(getContrastRatio(ink, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(['plain', 'muted', 'warning', 'danger'])(
    'has enough contrast for %s text on the page, a card and an invalid field',
    (toneName) => {
      for (const background of [page, tones.plain.fill, tones.danger.fill]) {
        const ratio = getContrastRatio(tones[toneName].ink, background);
        expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
      }
    },
  );
});
