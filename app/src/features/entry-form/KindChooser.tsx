import type { EntryKind } from '@seohak/contract';
import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../i18n';
import { hasAccountsAtom } from '../../state/ledger';
import { ActionMenu, Segmented } from '../../ui';

const TRADES = ['buy', 'sell'] as const;
const COMMON = [...TRADES, 'dividend'] as const;
const RARE = ['opening', 'split', 'rename', 'transfer'] as const;

interface KindChooserProps {
  value: EntryKind;
  /** A saved trade can change sides, but not become something else. */
  tradesOnly: boolean;
  onChange: (kind: EntryKind) => void;
}

export function KindChooser({ value, tradesOnly, onChange }: KindChooserProps): ReactElement {
  const t = useMessages('entryForm');
  const hasAccounts = useAtomValue(hasAccountsAtom);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const segments = tradesOnly ? TRADES : ([...COMMON, 'other'] as const);
  return (
    <>
      <Segmented<(typeof segments)[number]>
        label={t.kind}
        value={COMMON.find((kind) => kind === value) ?? 'other'}
        options={segments.map((kind) => ({
          value: kind,
          label: kind === 'other' ? t.otherKinds : t.kinds[kind],
          testID: `kind-${kind}`,
        }))}
        onChange={(kind) => (kind === 'other' ? setMenuOpen(true) : onChange(kind))}
      />
      <ActionMenu
        visible={isMenuOpen}
        title={t.kind}
        onClose={() => setMenuOpen(false)}
        actions={RARE.filter((kind) => hasAccounts || kind !== 'transfer').map((kind) => ({
          label: t.kinds[kind],
          testID: `kind-${kind}`,
          onPress: () => onChange(kind),
        }))}
      />
    </>
  );
}
