import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { ErrorState } from '../../ui';
import type * as Editing from './EditableList';
import { QuoteRow } from './QuoteRow';

/** The drag library is a tenth of the app's code, so it is kept out of the first screen. */
function useEditingCode(): UseQueryResult<typeof Editing> {
  return useQuery({
    queryKey: ['watchlist-editing'],
    queryFn: () => import('./EditableList'),
    staleTime: 'static',
    structuralSharing: false,
  });
}

type RowsProps = ComponentProps<typeof Editing.EditableList> & { isEditing: boolean };

export function Rows({ isEditing, ...list }: RowsProps): ReactElement {
  const t = useMessages('common');
  const { data: editing, isError, refetch } = useEditingCode();
  if (isEditing && editing) return <editing.EditableList {...list} />;
  if (isEditing && isError) {
    return <ErrorState message={t.offlineError} onRetry={() => void refetch()} />;
  }
  return (
    <>
      {list.symbols.map((symbol) => (
        <QuoteRow key={symbol} symbol={symbol} />
      ))}
    </>
  );
}
