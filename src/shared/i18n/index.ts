export { i18n } from './i18n';
export { LANGUAGE_NAMES } from './languageNames';
