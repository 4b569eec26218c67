import { colord } from 'colord';

import { createColors } from './colors';

const BRAND_COLORS = [
  '#173B6C',
  '#FFD400',
  '#FFFFFF',
  '#000000',
  '#777777',
  '#E4002B',
  '#00B5E2',
  '#1F5C45',
  '#00FF00',
];
const TONES = ['primary', 'secondary', 'accent', 'success', 'warning', 'danger', 'info'];
const TEXT_PAIRS = [
  ...TONES.flatMap((tone) => [`${tone}Soft`, 'surface', 'background'].map((surface) => [tone, surface])),
  ...['onBrand', 'onBrandMuted', 'onBrandAccent'].map((text) => [text, 'brand']),
  ['onBrand', 'brandControl'],
  ['onPrimary', 'primary'],
  ['onAction', 'action'],
  ['secondary', 'track'],
  ['secondary', 'primarySoft'],
];

describe.each([false, true])('dark: %s', (isDark) => {
  it.each(BRAND_COLORS)('keeps 4.5:1 text contrast for the brand colour %s', (brandColor) => {
    const colors = createColors(brandColor, isDark);

    expect(
      TEXT_PAIRS.filter(([text, surface]) => colord(colors[text]).contrast(colors[surface]) < 4.5),
    ).toEqual([]);
  });
});
