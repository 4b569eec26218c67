// Hermes has no Intl.PluralRules, and i18next would silently fall back to English plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES } from './languages';

/**
 * Copies each `_other` text to `_many`. French, Spanish and Italian select `many` for whole millions, and
 * i18next falls back to English when that form is missing. After digits, the wording equals that of `other`.
 */
function addManyForms(texts) {
  const result = {};
  for (const [key, value] of Object.entries(texts)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] ??= value;
  }
  return result;
}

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
    const hasManyForm = new Intl.PluralRules(code).resolvedOptions().pluralCategories.includes('many');
    for (const bundle of bundles) {
      i18n.addResourceBundle(code, 'translation', hasManyForm ? addManyForms(bundle) : bundle, true);
    }
  }
  return i18n;
}

/** Returns the first of the device's languages that the app has, or English. */
export function matchLanguage(deviceLanguages) {
  return deviceLanguages.find((code) => Object.hasOwn(LANGUAGES, code)) ?? 'en';
}
