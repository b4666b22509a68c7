export { detectDirection, detectScript, isolateLeftToRight, isolateText } from './bidi';
export type { Script } from './bidi';
export { i18n } from './i18n';
export { DEFAULT_LANGUAGE, isLanguage, LANGUAGE_NAMES, LANGUAGES } from './language';
export type { Language } from './language';
export { useDirection, useLanguage } from './useLanguage';
