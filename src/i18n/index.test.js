import { matchLanguage } from './index';

describe('plurals without a native Intl.PluralRules, as on Hermes', () => {
  const NativePluralRules = Intl.PluralRules;
  let createI18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    jest.isolateModules(() => {
      ({ createI18n } = require('./index'));
    });
  });

  afterAll(() => {
    Intl.PluralRules = NativePluralRules;
  });

  it('installs the polyfill', () => {
    expect(Intl.PluralRules.polyfill).toBe(true);
  });

  it.each([
    ['en', 0, '0 suppliers'],
    ['de', 1, '1 Lieferant'],
    ['fr', 0, '0 fournisseur'],
    ['fr', 2, '2 fournisseurs'],
    ['fr', 1_000_000, '1000000 fournisseurs'],
    ['es', 1, '1 proveedor'],
    ['es', 1_000_000, '1000000 proveedores'],
    ['it', 0, '0 fornitori'],
    ['it', 2_000_000, '2000000 fornitori'],
  ])('selects the %s form for %d', (language, count, expected) => {
    expect(createI18n(language).t('counts.suppliers', { count })).toBe(expected);
  });
});

describe('matchLanguage', () => {
  it('returns the first device language that the app has', () => {
    expect(matchLanguage(['ca', 'es', 'en'])).toBe('es');
  });

  it('returns English when the app has none of them', () => {
    expect(matchLanguage(['pl', null])).toBe('en');
  });
});
