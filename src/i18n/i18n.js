// The i18next instance. Hermes has no Intl.PluralRules, so the polyfill loads first.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as de from './de';
import * as en from './en';

export const resources = { en: { ...en }, de: { ...de } };
export const LANGUAGES = Object.keys(resources);
const DEFAULT_LANGUAGE = 'en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  ns: Object.keys(resources.en),
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as O'Neill.
  interpolation: { escapeValue: false },
});

/** Returns the supported language for a tag such as `de-AT` or `de_DE`, else English. */
export const resolveLanguage = languageTag =>
  LANGUAGES.find(language => language === languageTag?.split(/[-_]/)[0]) ?? DEFAULT_LANGUAGE;
