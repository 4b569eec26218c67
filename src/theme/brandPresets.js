import { DEFAULT_BRAND_COLOR } from './colors';

/** The colours that the branding form offers, keyed by the name in `branding.colors.<name>`. */
export const BRAND_PRESETS = {
  navy: DEFAULT_BRAND_COLOR,
  blue: '#1559B7',
  teal: '#0B5F66',
  green: '#1F5C45',
  olive: '#55591F',
  yellow: '#FFD400',
  sand: '#D9BE94',
  red: '#B3261E',
  burgundy: '#6E1E34',
  purple: '#4E2F86',
  brown: '#5A3B27',
  black: '#22252A',
};
