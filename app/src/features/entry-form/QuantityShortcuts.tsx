import { holdingOf, QUANTITY_PLACES, round, toPlain, ZERO } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { formatQuantity, useMessages } from '../../i18n';
import { ledgerAtom } from '../../state/ledger';
import { Chip, Row } from '../../ui';
import { isTrade } from './model/values';
import type { EntryFormState } from './useEntryForm';

export function QuantityShortcuts({
  form,
  isNew,
}: {
  form: EntryFormState;
  isNew: boolean;
}): ReactElement {
  const t = useMessages('entryForm');
  const { kind, symbol, account_id, byAmount } = form.values;
  const security = useAtomValue(ledgerAtom).securities.get(symbol);
  const givesUp = isNew && (kind === 'sell' || kind === 'transfer');
  const held = (givesUp && security ? holdingOf(security, account_id)?.quantity : null) ?? ZERO;
  return (
    <Row
      wrap
      gap={6}
      justify="flex-end"
      style={{ rowGap: 0, marginBottom: isTrade(kind) ? -16 : 0 }}
    >
      {held > ZERO && (
        <Chip
          label={t.allShares(formatQuantity(held))}
          testID="all-shares"
          onPress={() =>
            form.change({ byAmount: false, quantity: toPlain(round(held, QUANTITY_PLACES)) })
          }
        />
      )}
      {isTrade(kind) && (
        <Chip
          icon={ArrowLeftRight}
          label={byAmount ? t.byQuantity : t.byAmount}
          testID="by-amount"
          onPress={() => form.change({ byAmount: !byAmount })}
        />
      )}
    </Row>
  );
}
