import {LANGUAGES} from '../../domain/user';

// Hermes has no Intl.PluralRules, so the module must load its polyfill.
const nativePluralRules = Intl.PluralRules;
let locales;
let i18n;

beforeAll(async () => {
  delete Intl.PluralRules;
  locales = await import('.');
  i18n = locales.createI18n();
});

afterAll(() => {
  Intl.PluralRules = nativePluralRules;
});

function flattenStrings(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flattenStrings(child, [...path, key]),
      );
}

const listStrings = language =>
  flattenStrings(i18n.getResourceBundle(language, 'translation'));

const listPlaceholders = language =>
  Object.fromEntries(
    listStrings(language).map(([key, text]) => [
      key,
      text.match(/{+[^}]*}+/g)?.sort(),
    ]),
  );

describe('createI18n', () => {
  it.each(['fr', 'de'])('has the English placeholders in %s', language => {
    expect(listPlaceholders(language)).toStrictEqual(listPlaceholders('en'));
  });

  it.each([
    ['en', [1]],
    ['fr', [0, 1]],
    ['de', [1]],
  ])('uses the singular in %s for %j only', (language, singularCounts) => {
    const strings = Object.fromEntries(listStrings(language));
    const pluralKeys = Object.keys(strings).flatMap(
      key => key.match(/^(.*)_one$/)?.[1] ?? [],
    );
    expect(Intl.PluralRules).not.toBe(nativePluralRules);
    expect(pluralKeys).toContain('wearerAlert.countdown.seconds');

    for (const key of pluralKeys) {
      for (const count of [0, 1, 2, 21, 1000]) {
        const form = singularCounts.includes(count) ? 'one' : 'other';
        expect(i18n.t(key, {lng: language, count})).toBe(
          strings[`${key}_${form}`].replace('{{count}}', count),
        );
      }
    }
  });

  // Any other character cuts the capacity of an SMS from 160 characters to 70.
  it.each(LANGUAGES)('writes the SMS in the GSM alphabet in %s', language => {
    const {label, failed, ...bodyParts} = i18n.getResource(
      language,
      'translation',
      'wearerAlert.sms',
    );
    expect(Object.values(bodyParts).join('')).toMatch(/^[\w .,:'{}éèàäöüß]+$/);
  });

  it('never wraps a line before French punctuation', () => {
    expect(
      listStrings('fr').filter(
        ([key, text]) => !key.includes('.sms.') && / [?!:;%»]|« /.test(text),
      ),
    ).toEqual([]);
  });
});

describe('resolveLanguage', () => {
  it.each([
    [null, 'fr-BE', 'fr'],
    [null, 'de', 'de'],
    [null, 'pl-PL', 'en'],
    ['de', 'fr-FR', 'de'],
  ])(
    'resolves %s on a %s device to %s',
    (preference, locale, expectedLanguage) => {
      expect(locales.resolveLanguage(preference, locale)).toBe(
        expectedLanguage,
      );
    },
  );
});
