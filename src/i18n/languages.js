import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import germanBundles from './locales/de';
import englishBundles from './locales/en';

/** Each language's own name, its date-fns locale and patterns, and its texts, one bundle per feature. */
export const LANGUAGES = {
  en: {
    name: 'English',
    dateLocale: enGB,
    datePatterns: { short: 'EEE d MMM', medium: 'd MMM', long: 'EEEE d MMMM', dayOfMonth: 'd' },
    bundles: englishBundles,
  },
  de: {
    name: 'Deutsch',
    dateLocale: de,
    datePatterns: { short: 'EEE d. MMM', medium: 'd. MMM', long: 'EEEE, d. MMMM', dayOfMonth: 'd.' },
    bundles: germanBundles,
  },
};
