import { themes } from './theme';

const MIN_CONTRAST = 4.5;

/** The relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('the $scheme theme', ({ colors, accents }) => {
  it.each([
    ['text', 'background'],
    ['mutedText', 'background'],
    ['mutedText', 'surface'],
    ['mutedText', 'track'],
    ['primary', 'background'],
    ['onPrimary', 'primary'],
    ['onPrimaryTint', 'primaryTint'],
    ['onHero', 'hero'],
    ['danger', 'background'],
    ['toastAction', 'toast'],
  ] as const)('keeps %s readable on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  it.each(Object.entries(accents))('keeps the %s accent readable', (_name, { color, tint }) => {
    for (const background of [tint, colors.surface, colors.onPrimary]) {
      expect(getContrast(color, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    }
  });
});
