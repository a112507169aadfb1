import type { Entry, EntryKind } from '@seohak/contract';
import type { BalanceCheck } from '@seohak/importers';
import { decimal, entryAmount, type Holding, ZERO } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { formatDate, formatQuantity, useLanguage, useMessages } from '../../../i18n';
import { useSymbolName } from '../../../state/market';
import { useMoney } from '../../../state/money';
import { ListRow, Stack, Text } from '../../../ui';

function Figures({
  main,
  note,
  testID,
}: {
  main: string;
  note?: string;
  testID?: string;
}): ReactElement {
  return (
    <Stack gap={0} align="flex-end" style={{ maxWidth: '55%' }}>
      <Text variant="row" align="right" testID={testID}>
        {main}
      </Text>
      {note !== undefined && (
        <Text variant="caption" tone="muted" align="right">
          {note}
        </Text>
      )}
    </Stack>
  );
}

export function EntryRow({ entry }: { entry: Entry }): ReactElement {
  const t = useMessages('importing').preview;
  const { kinds } = useMessages('entryForm');
  const money = useMoney();
  const amount = entryAmount(entry);
  const shares =
    entry.quantity === null ? undefined : t.shares(formatQuantity(decimal(entry.quantity)));
  const change =
    entry.to_symbol ??
    (entry.ratio_new === null ? shares : `${entry.ratio_new}:${entry.ratio_old}`);
  return (
    <ListRow
      title={`${useSymbolName(entry.symbol)} ${kinds[entry.kind as EntryKind]}`}
      subtitle={formatDate(entry.purchased_on, useLanguage())}
      trailing={
        amount === null ? (
          <Figures main={change ?? ''} />
        ) : (
          <Figures main={money.usd(amount)} note={shares} />
        )
      }
    />
  );
}

export function HoldingRow({
  holding,
  check,
}: {
  holding: Holding;
  check: BalanceCheck | undefined;
}): ReactElement {
  const t = useMessages('importing').preview;
  const money = useMoney();
  const language = useLanguage();
  const { symbol, quantity, cost, oversales } = holding;
  const differs =
    check &&
    !check.agrees &&
    t.balanceDiffers(
      formatDate(check.date, language),
      formatQuantity(check.stated),
      formatQuantity(check.counted),
    );
  const warning = oversales.length > 0 ? t.oversold : differs;
  return (
    <Stack gap={0}>
      <ListRow
        title={useSymbolName(symbol)}
        subtitle={
          quantity === ZERO ? `${symbol} · ${t.closed}` : `${symbol} · ${t.cost(money.usd(cost))}`
        }
        trailing={
          <Figures main={t.shares(formatQuantity(quantity))} testID={`preview-${symbol}`} />
        }
      />
      {(!!warning || check?.agrees) && (
        <Text variant="caption" tone={warning ? 'warning' : 'success'}>
          {warning || t.balanceAgrees}
        </Text>
      )}
    </Stack>
  );
}
