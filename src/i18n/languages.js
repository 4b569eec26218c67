import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';

import germanBundles from './locales/de';
import englishBundles from './locales/en';
import spanishBundles from './locales/es';
import frenchBundles from './locales/fr';
import italianBundles from './locales/it';

/**
 * Each language's own name, its date-fns locale and patterns, and its texts, one bundle per feature.
 * A `<style>WithYear` pattern is needed only where the year does not simply follow the date.
 */
export const LANGUAGES = {
  en: {
    name: 'English',
    dateLocale: enGB,
    datePatterns: { short: 'EEE d MMM', medium: 'd MMM', long: 'EEEE d MMMM' },
    bundles: englishBundles,
  },
  de: {
    name: 'Deutsch',
    dateLocale: de,
    datePatterns: { short: 'EEE d. MMM', medium: 'd. MMM', long: 'EEEE, d. MMMM' },
    bundles: germanBundles,
  },
  fr: {
    name: 'Français',
    dateLocale: fr,
    // Before a month name, the French locale's `do` is an ordinal only on the first day: 1er mars, 2 mars.
    datePatterns: { short: 'EEE do MMM', medium: 'do MMM', long: 'EEEE do MMMM' },
    bundles: frenchBundles,
  },
  es: {
    name: 'Español',
    dateLocale: es,
    datePatterns: {
      short: 'EEE d MMM',
      medium: 'd MMM',
      long: "EEEE, d 'de' MMMM",
      longWithYear: "EEEE, d 'de' MMMM 'de' yyyy",
    },
    bundles: spanishBundles,
  },
  it: {
    name: 'Italiano',
    dateLocale: it,
    datePatterns: { short: 'EEE d MMM', medium: 'd MMM', long: 'EEEE d MMMM' },
    bundles: italianBundles,
  },
};
