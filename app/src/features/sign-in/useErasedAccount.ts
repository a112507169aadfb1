import { skipToken, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { deletedAccountAtom } from '../../state/session';
import { eraseCopy } from '../../state/user-data';

/** Erases the copy of a deleted account. Once that is done, gives the number of unsent edits kept. */
export function useErasedAccount(): number | undefined {
  const userId = useAtomValue(deletedAccountAtom);
  return useQuery({
    queryKey: ['erase-deleted-account', userId],
    queryFn: userId === null ? skipToken : () => eraseCopy(userId, 'keep'),
    staleTime: Infinity,
  }).data;
}
