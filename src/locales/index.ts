// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n} from 'i18next';
import {LANGUAGES, type Language} from '../../domain/user';
import {de} from './de';
import {en} from './en';
import {fr} from './fr';

export function resolveLanguage(
  preferredLanguage: Language | null,
  deviceLocale: string,
): Language {
  const [deviceLanguage] = deviceLocale.split('-');
  return (
    preferredLanguage ??
    LANGUAGES.find(language => language === deviceLanguage) ??
    'en'
  );
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: {
      en: {translation: en},
      fr: {translation: fr},
      de: {translation: de},
    } satisfies Record<Language, unknown>,
    initAsync: false,
    // No translation is rendered as HTML.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
