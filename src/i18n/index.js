// Hermes has no Intl.PluralRules, and i18next would silently fall back to English plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES } from './languages';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    resources: {},
    // React escapes its output. Code that builds HTML escapes the translated text itself.
    interpolation: { escapeValue: false },
  });
  for (const [code, { bundles }] of Object.entries(LANGUAGES)) {
    bundles.forEach((bundle) => i18n.addResourceBundle(code, 'translation', bundle, true));
  }
  return i18n;
}

/** Returns the first of the device's languages that the app has, or English. */
export function matchLanguage(deviceLanguages) {
  return deviceLanguages.find((code) => Object.hasOwn(LANGUAGES, code)) ?? 'en';
}
