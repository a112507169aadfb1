import { createContext, use } from 'react';
import * as en from './en';
import * as ko from './ko';
import type { Language } from './language';

export type Messages = typeof ko;

const catalogs: Record<Language, Messages> = { ko, en };

export const LanguageContext = createContext<Language>('ko');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useMessages<Area extends keyof Messages>(area: Area): Messages[Area] {
  return catalogs[useLanguage()][area];
}
