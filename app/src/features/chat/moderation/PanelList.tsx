import { Fragment, type ReactElement } from 'react';
import { Divider, EmptyState, ErrorState, SkeletonRows } from '../../../ui';
import { useErrorText } from '../useErrorText';
import type { Decision } from './requests';

export interface PanelProps {
  decide: (decision: Decision, then?: { onSuccess: () => void }) => void;
  isBusy: boolean;
}

interface PanelListProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
  emptyTitle: string;
  /** Keyed rows, or undefined until they have loaded. */
  children: ReactElement[] | undefined;
}

export function PanelList({ query, emptyTitle, children }: PanelListProps): ReactElement {
  const errorText = useErrorText();
  if (!children) {
    return query.error ? (
      <ErrorState message={errorText(query.error)} onRetry={() => void query.refetch()} />
    ) : (
      <SkeletonRows count={3} />
    );
  }
  if (children.length === 0) return <EmptyState title={emptyTitle} />;
  return (
    <>
      {children.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </>
  );
}
