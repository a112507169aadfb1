import { useAtomValue } from 'jotai';
import { currentYearAtom } from '../../state/ledger';

/** The year in a link, or the current one where the link names none that can be read. */
export function useYearParam(text: string): number {
  const currentYear = useAtomValue(currentYearAtom);
  return /^(19|20)\d\d$/.test(text) ? Number(text) : currentYear;
}
