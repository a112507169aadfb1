import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { holdingsAtom, isDemoAtom, ledgerAtom } from '../../state/ledger';
import { Chip, Row, Stack } from '../../ui';
import { SymbolPicker } from '../../widgets';
import { soleHolder } from './model/changes';
import type { EntryFormState } from './useEntryForm';

const MOST_OFFERED = 8;

/** Search, and for anything but new shares, the largest holdings in one tap. */
export function SymbolField({
  form,
  isNew,
}: {
  form: EntryFormState;
  isNew: boolean;
}): ReactElement {
  const t = useMessages('entryForm');
  const ledger = useAtomValue(ledgerAtom);
  const { open } = useAtomValue(holdingsAtom);
  const isDemo = useAtomValue(isDemoAtom);
  const { kind, symbol, account_id } = form.values;
  const isAboutHeld = isNew && kind !== 'buy' && kind !== 'opening';
  const choose = (chosen: string): void =>
    form.change({
      symbol: chosen,
      account_id: (isAboutHeld ? soleHolder(ledger, chosen) : undefined) ?? account_id,
    });
  return (
    <Stack gap={2}>
      <SymbolPicker
        label={t.fields.symbol}
        value={symbol}
        error={form.errors.symbol}
        testID="entry-symbol"
        onChange={choose}
      />
      {isAboutHeld && symbol === '' && !isDemo && (
        <Row wrap gap={6} style={{ rowGap: 0 }}>
          {[...open]
            .sort((a, b) => (a.cost < b.cost ? 1 : -1))
            .slice(0, MOST_OFFERED)
            .map((held) => (
              <Chip key={held.symbol} label={held.symbol} onPress={() => choose(held.symbol)} />
            ))}
        </Row>
      )}
    </Stack>
  );
}
