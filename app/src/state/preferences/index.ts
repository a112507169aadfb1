import { storedAtom } from './stored-atom';

export type { StoredAtom } from './stored-atom';
export { storedAtom };

export type Currency = 'KRW' | 'USD';

export const currencyAtom = storedAtom<Currency>('currency', 'USD');
export const languageChoiceAtom = storedAtom<'system' | 'ko' | 'en'>('language', 'system');
export const themeChoiceAtom = storedAtom<'system' | 'light' | 'dark'>('theme', 'system');
export const changeColorsAtom = storedAtom<'redUp' | 'greenUp'>('changeColors', 'redUp');
export const hideAmountsAtom = storedAtom('hideAmounts', false);
