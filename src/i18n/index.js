export * from './formatAmount';
export * from './formatters';
export { i18n, LANGUAGES, resolveLanguage } from './i18n';
export { translateError } from './translateError';
