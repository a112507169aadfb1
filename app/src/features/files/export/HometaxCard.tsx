import { hometaxBlockers, writeHometaxRows } from '@seohak/importers';
import { taxYears } from '@seohak/ledger';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { pickFile } from '../../../platform/files';
import { taxBookAtom } from '../../../state/ledger';
import { Button, Card, Notice, Row, Text, toast } from '../../../ui';
import { YearPicker } from '../../../widgets';
import { counted } from '../counted';
import { handedFileAtom } from '../handed-file';
import { ExportButton } from './ExportButton';

export function HometaxCard({ offered }: { offered: number }): ReactElement {
  const t = useMessages('exporting').hometax;
  const { loadFailed } = useMessages('common');
  const navigation = useAppNavigation();
  const hand = useSetAtom(handedFileAtom);
  const book = useAtomValue(taxBookAtom);
  const years = taxYears(book).reverse();
  const [chosen, setChosen] = useState(offered);
  const year = years.includes(chosen) ? chosen : years[0];
  const lines = book.linesByYear.get(year ?? 0) ?? [];
  const blockers = hometaxBlockers(lines);

  async function loadRates(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    hand(file);
    navigation.navigate('Import');
  }

  return (
    <Card title={t.title}>
      <Text tone="muted">{year === undefined ? t.noSales : t.about}</Text>
      {year !== undefined && (
        <>
          <Row>
            <YearPicker years={years} value={year} onChange={setChosen} />
          </Row>
          {blockers.map((blocker) => (
            <Notice
              key={blocker}
              tone="warning"
              message={t.blockers[blocker]}
              testID={`hometax-${blocker}`}
            />
          ))}
          {blockers.some((blocker) => blocker !== 'oversold') && (
            <>
              <Text variant="caption" tone="muted">
                {t.ratesHint}
              </Text>
              <Button
                label={t.loadRates}
                testID="export-load-rates"
                onPress={() => void loadRates().catch(() => toast.error(loadFailed))}
              />
            </>
          )}
          {lines.some(({ doubts }) => doubts.includes('openingPosition')) && (
            <Notice message={t.estimated} />
          )}
          {lines.some(({ doubts }) => doubts.includes('assumedMethod')) && (
            <Notice message={t.assumedMethod} />
          )}
          <ExportButton
            label={t.button(counted(lines.length))}
            disabled={blockers.length > 0}
            testID="export-hometax"
            write={async () => ({
              name: `seohak-hometax-${year}`,
              extension: 'xlsx',
              bytes: await writeHometaxRows(lines),
            })}
          />
        </>
      )}
    </Card>
  );
}
