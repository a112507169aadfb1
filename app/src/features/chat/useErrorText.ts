import { ApiError, type Schemas } from '@seohak/contract';
import { useMessages } from '../../i18n';

/** Says why a chat request failed, in the user's language. */
export function useErrorText(): (error: unknown) => string {
  const common = useMessages('common');
  const texts: Record<Schemas['ChatErrorCode'], string> & Partial<Record<string, string>> =
    useMessages('chat').errors;
  return (error) =>
    error instanceof ApiError ? (texts[error.code] ?? common.serverError) : common.offlineError;
}
