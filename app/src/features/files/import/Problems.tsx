import type { Problem } from '@seohak/importers';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { ListRow } from '../../../ui';
import { counted } from '../counted';
import { ListCard } from './ListCard';

/** Each row that was not understood, and why. */
export function Problems({ problems }: { problems: readonly Problem[] }): ReactElement {
  const t = useMessages('importing');
  return (
    <ListCard
      title={t.problemsTitle(counted(problems.length))}
      items={problems}
      testID="import-problems"
      renderItem={({ row, reason, column, value }, index) => (
        <ListRow
          key={index}
          title={t.problems[reason]}
          subtitle={[t.row(counted(row)), column, value && `“${value}”`]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
    />
  );
}
