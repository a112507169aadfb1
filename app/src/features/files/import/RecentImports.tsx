import { type Batch, type LayoutId, readBatches } from '@seohak/importers';
import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { formatKoreaDateTime, useLanguage, useMessages } from '../../../i18n';
import { documentsAtom } from '../../../state/user-data';
import { Button, ListRow } from '../../../ui';
import { counted } from '../counted';
import { ListCard } from './ListCard';
import { useUndoImport } from './useUndoImport';

function BatchRow({ batch }: { batch: Batch }): ReactElement {
  const t = useMessages('importing');
  const language = useLanguage();
  const undo = useUndoImport();
  const [isBusy, setBusy] = useState(false);
  const name = batch.layout in t.layouts ? t.layouts[batch.layout as LayoutId] : t.layouts.mapped;
  return (
    <ListRow
      title={name}
      subtitle={`${t.entryCount(counted(batch.entryCount))} · ${formatKoreaDateTime(Date.parse(batch.importedAt), language)}`}
      trailing={
        <Button
          compact
          variant="secondary"
          label={t.undo}
          busy={isBusy}
          testID={`undo-${batch.layout}`}
          onPress={() => {
            setBusy(true);
            void undo(batch).then(() => setBusy(false));
          }}
        />
      }
    />
  );
}

export function RecentImports(): ReactElement {
  const t = useMessages('importing');
  const batches = readBatches(useAtomValue(documentsAtom));
  return (
    <ListCard
      title={t.recent}
      items={batches}
      renderItem={(batch) => <BatchRow key={batch.id} batch={batch} />}
    />
  );
}
