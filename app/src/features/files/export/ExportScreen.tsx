import { writeBackup, writeLedgerFile } from '@seohak/importers';
import { useAtomValue, useStore } from 'jotai';
import type { ReactElement } from 'react';
import { koreaDate, useMessages } from '../../../i18n';
import { ledgerAtom } from '../../../state/ledger';
import { documentsAtom, entriesAtom, watchlistAtom } from '../../../state/user-data';
import { Card, Screen, Text } from '../../../ui';
import { UserDataGate } from '../../../widgets';
import { ExportButton } from './ExportButton';
import { HometaxCard } from './HometaxCard';

function dated(name: string): string {
  return `seohak-${name}-${koreaDate(Date.now())}`;
}

export function ExportScreen({ year }: { year?: string }): ReactElement {
  const t = useMessages('exporting');
  const atoms = useStore();
  const entries = useAtomValue(entriesAtom);
  const hometax = <HometaxCard offered={Number(year)} />;
  const backup = (): Uint8Array =>
    writeBackup(
      { entries, documents: atoms.get(documentsAtom), watchlist: atoms.get(watchlistAtom) },
      new Date().toISOString(),
    );
  return (
    <UserDataGate title={t.title}>
      <Screen title={t.title} testID="export">
        {year !== undefined && hometax}
        <Card title={t.ledger.title}>
          <Text tone="muted">{entries.length > 0 ? t.ledger.about : t.ledger.empty}</Text>
          <ExportButton
            label={t.ledger.button}
            disabled={entries.length === 0}
            testID="export-ledger"
            write={() => ({
              name: dated('ledger'),
              extension: 'csv',
              bytes: writeLedgerFile(atoms.get(ledgerAtom)),
            })}
          />
        </Card>
        <Card title={t.backup.title}>
          <Text tone="muted">{t.backup.about}</Text>
          <ExportButton
            label={t.backup.button}
            testID="export-backup"
            write={() => ({ name: dated('backup'), extension: 'json', bytes: backup() })}
          />
        </Card>
        {year === undefined && hometax}
      </Screen>
    </UserDataGate>
  );
}
