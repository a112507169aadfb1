export * from './format-number';
export * from './format-time';
export type { Language } from './language';
export { LanguageContext, type Messages, useLanguage, useMessages } from './messages';
