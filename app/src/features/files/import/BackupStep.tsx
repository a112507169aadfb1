import { WATCHLIST_SYMBOLS } from '@seohak/contract';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { useUserDataActions, watchlistAtom } from '../../../state/user-data';
import { Button, Card, FigureRow, Notice, toast } from '../../../ui';
import { counted } from '../counted';
import type { Step } from './steps';
import { StepScreen } from './StepScreen';
import { useCommit } from './useCommit';
import type { ImportFlow } from './useImportFlow';

export function BackupStep({
  flow,
  restoration,
}: Extract<Step, { name: 'backup' }> & { flow: ImportFlow }): ReactElement {
  const t = useMessages('importing');
  const { saveFailed } = useMessages('common');
  const commit = useCommit(flow);
  const { addSymbol } = useUserDataActions();
  const { entries, documents, alreadyThere } = restoration;
  const room = Math.max(WATCHLIST_SYMBOLS - useAtomValue(watchlistAtom).length, 0);
  const symbols = restoration.watchlist.slice(0, room);
  const leftOver = restoration.watchlist.slice(room);
  const isEmpty = documents.length === 0;

  async function watch(): Promise<void> {
    try {
      for (const symbol of symbols) await addSymbol(symbol);
    } catch {
      toast.error(saveFailed);
    }
  }

  return (
    <StepScreen
      flow={flow}
      overline={t.layouts.backup}
      heading={isEmpty ? t.preview.nothingNew : t.backup.heading}
      lead={t.backup.lead}
      footer={
        <Button
          label={t.backup.confirm}
          disabled={isEmpty}
          testID="import-confirm"
          onPress={() => commit({ entries, documents }, watch)}
        />
      }
    >
      <Card>
        <FigureRow
          label={t.preview.added}
          value={t.entryCount(counted(entries.length))}
          testID="tally-added"
        />
        <FigureRow label={t.preview.duplicates} value={t.entryCount(counted(alreadyThere))} />
        <FigureRow label={t.backup.watchlist} value={t.backup.count(counted(symbols.length))} />
        <FigureRow
          label={t.backup.settings}
          value={t.backup.count(counted(restoration.settingCount))}
        />
      </Card>
      {leftOver.length > 0 && (
        <Notice tone="warning" message={t.backup.watchlistFull(leftOver.join(', '))} />
      )}
    </StepScreen>
  );
}
