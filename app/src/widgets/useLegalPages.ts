import type { Schemas } from '@seohak/contract';
import { openBrowserAsync } from 'expo-web-browser';
import { useLanguage } from '../i18n';
import { serverUrl } from '../state/api';

/** Opens one of the server's pages in the in-app browser, in the app's language. */
export function useLegalPages(): (page: Schemas['LegalPage']) => void {
  const language = useLanguage();
  return (page) => void openBrowserAsync(`${serverUrl}/legal/${page}?lang=${language}`);
}
