import { loadedRateDocuments } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { formatDate, useLanguage, useMessages } from '../../../i18n';
import { useGoBack } from '../../../navigation';
import { documentsAtom } from '../../../state/user-data';
import { Button, Notice, toast } from '../../../ui';
import { useSaveEdits } from '../../../widgets';
import { counted } from '../counted';
import { Problems } from './Problems';
import type { Step } from './steps';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';

export function RatesStep({
  flow,
  file: { rates, problems },
}: Extract<Step, { name: 'rates' }> & { flow: ImportFlow }): ReactElement {
  const t = useMessages('importing').rates;
  const language = useLanguage();
  const documents = useAtomValue(documentsAtom);
  const save = useSaveEdits();
  const goBack = useGoBack();
  const dates = rates.map(([date]) => date).sort();
  const period = [dates[0], dates[dates.length - 1]].flatMap((date) =>
    date ? formatDate(date, language) : [],
  );

  async function load(): Promise<void> {
    if (!(await save({ documents: loadedRateDocuments(documents, rates) }))) return;
    toast(t.saved);
    goBack();
  }

  return (
    <StepScreen
      flow={flow}
      heading={t.heading(counted(rates.length))}
      lead={period.join(' – ')}
      footer={
        <Button
          label={t.confirm}
          disabled={rates.length === 0}
          testID="import-confirm"
          onPress={() => void load()}
        />
      }
    >
      <Notice message={t.use} />
      <Problems problems={problems} />
    </StepScreen>
  );
}
