import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { Button, Card, EmptyState, ListRow, Screen } from '../../../ui';
import { counted } from '../counted';
import type { Step } from './steps';
import type { ImportFlow } from './useImportFlow';
import { useUndoImport } from './useUndoImport';

export function DoneStep({
  flow,
  batch,
}: Extract<Step, { name: 'done' }> & { flow: ImportFlow }): ReactElement {
  const t = useMessages('importing');
  const navigation = useAppNavigation();
  const undo = useUndoImport();
  return (
    <Screen
      title={t.title}
      testID="import-done"
      footer={
        <Button
          label={t.done.portfolio}
          testID="import-to-portfolio"
          onPress={() => navigation.navigate('Tabs', { screen: 'Portfolio' }, { pop: true })}
        />
      }
    >
      <Card>
        <EmptyState
          icon={CircleCheck}
          title={
            batch.layout === 'backup'
              ? t.backup.restored
              : t.done.heading(counted(batch.entryCount))
          }
          message={t.done.lead}
        />
      </Card>
      <Card>
        <ListRow
          title={t.done.tax}
          testID="import-to-tax"
          onPress={() => navigation.navigate('Tax')}
        />
        <ListRow
          title={t.another}
          testID="import-another"
          onPress={() => flow.show({ name: 'start' })}
        />
        <ListRow
          title={t.done.undo}
          tone="danger"
          trailing={null}
          testID="import-undo"
          onPress={() => flow.commit(async () => ((await undo(batch)) ? { name: 'start' } : null))}
        />
      </Card>
    </Screen>
  );
}
