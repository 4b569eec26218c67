import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const DEFAULT_BRAND_COLOR = '#173B6C';

// Slightly above WCAG's 4.5, so that rounding to 8 bits cannot fall below it.
const MIN_TEXT_CONTRAST = 4.6;
const WHITE = '#FFFFFF';
const INK = '#10233F';

// A tone is a text colour and, with the suffix `Soft`, the surface that goes under it.
const LIGHT_COLORS = {
  background: '#F4F7FB',
  surface: WHITE,
  border: '#E1E8F0',
  borderStrong: '#BCC9D8',
  track: '#E4EAF2',
  text: '#1E293B',
  secondary: '#55657B',
  secondarySoft: '#EEF2F7',
  accent: '#A85400',
  accentSoft: '#FFF0DD',
  success: '#146948',
  successSoft: '#E7F7EF',
  warning: '#7A6118',
  warningSoft: '#FFF8E5',
  danger: '#A03333',
  dangerSoft: '#FDECEC',
  info: '#5440B5',
  infoSoft: '#F2EEFF',
  shadow: 'rgba(23, 59, 108, 0.07)',
  backdrop: 'rgba(16, 35, 63, 0.45)',
};

const DARK_COLORS = {
  background: '#0D1522',
  surface: '#172234',
  border: '#26344A',
  borderStrong: '#44566F',
  track: '#26344A',
  text: '#E8EEF6',
  secondary: '#A3B2C6',
  secondarySoft: '#222F44',
  accent: '#FFB667',
  accentSoft: '#3A2A17',
  success: '#72D6A9',
  successSoft: '#14332A',
  warning: '#E9CB6E',
  warningSoft: '#352E17',
  danger: '#FF9D9D',
  dangerSoft: '#3D2026',
  info: '#BBAEFF',
  infoSoft: '#2A2650',
  shadow: 'rgba(0, 0, 0, 0.25)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

const FIXED_COLORS = {
  // The one main action of a screen.
  action: '#F28C28',
  onAction: INK,
  // Paper stays white in both schemes: logos, codes and signatures are made for it.
  paper: WHITE,
  onPaper: INK,
  camera: '#101B2D',
  onCamera: WHITE,
  cameraControl: 'rgba(16, 27, 45, 0.6)',
};

function mixColors(base, other, share) {
  const [from, to] = [colord(base).toRgb(), colord(other).toRgb()];
  const mixChannel = (name) => from[name] + (to[name] - from[name]) * share;
  return colord({ r: mixChannel('r'), g: mixChannel('g'), b: mixChannel('b') }).toHex();
}

/** Darkens or lightens `color`, away from `other`, until the two have enough contrast for text. */
function ensureContrast(color, other, minContrast = MIN_TEXT_CONTRAST) {
  const step = colord(other).contrast(WHITE) > colord(other).contrast(INK) ? 0.01 : -0.01;
  let adjusted = colord(color);
  for (let count = 0; count < 100 && adjusted.contrast(other) < minContrast; count += 1) {
    adjusted = adjusted.lighten(step);
  }
  return adjusted.toHex();
}

/** The colours of the large branded surfaces: headers, the tab bar, selected chips. */
function createBrandColors(brandColor, isDark) {
  const isLightBrand = !isDark && colord(brandColor).contrast(INK) > colord(brandColor).contrast(WHITE);
  const onBrand = isLightBrand ? INK : WHITE;
  // Extra contrast leaves room for the muted and accent text, and for controls, on the same surface.
  const brand = ensureContrast(
    isDark ? mixColors(brandColor, DARK_COLORS.border, 0.25) : brandColor,
    onBrand,
    7,
  );
  return {
    brand,
    onBrand,
    onBrandMuted: ensureContrast(mixColors(onBrand, brand, 0.22), brand),
    onBrandAccent: ensureContrast(isLightBrand ? LIGHT_COLORS.accent : DARK_COLORS.accent, brand),
    brandControl: mixColors(brand, onBrand, 0.14),
  };
}

/** Every text colour keeps 4.5:1 on its surfaces, for any `brandColor`. */
export function createColors(brandColor, isDark) {
  const base = isDark ? DARK_COLORS : LIGHT_COLORS;
  const { h: hue, s: saturation } = colord(brandColor).toHsl();
  const createTint = (lightness, maxSaturation) =>
    colord({ h: hue, s: Math.min(saturation, maxSaturation), l: lightness }).toHex();
  const primarySoft = isDark ? createTint(21, 38) : createTint(95, 68);
  const primary = ensureContrast(isDark ? createTint(78, 80) : brandColor, primarySoft, 5.5);
  const chartMuted = isDark ? createTint(34, 30) : createTint(85, 46);
  return {
    ...base,
    ...FIXED_COLORS,
    ...createBrandColors(brandColor, isDark),
    primary,
    primarySoft,
    onPrimary: base.surface,
    chartMuted,
    chartSeries: [primary, FIXED_COLORS.action, '#8B7CF0', '#2FA37A'],
  };
}
