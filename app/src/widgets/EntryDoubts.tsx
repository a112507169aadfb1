import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../i18n';
import { ledgerAtom, restatementQuestionsAtom } from '../state/ledger';
import { Notice } from '../ui';
import { SymbolsNotice } from './SymbolsNotice';

/** Entries that may make any figure wrong, the portfolio's and the tax alike. */
export function EntryDoubts(): ReactElement {
  const t = useMessages('portfolio');
  const { unreadable } = useAtomValue(ledgerAtom);
  const restated = new Set(useAtomValue(restatementQuestionsAtom).map(({ symbol }) => symbol));
  return (
    <>
      {unreadable.length > 0 && (
        <Notice
          tone="danger"
          message={t.unreadable(unreadable.length)}
          testID="notice-unreadable"
        />
      )}
      <SymbolsNotice
        isFixable
        tone="warning"
        symbols={[...restated]}
        message={t.restated}
        testID="notice-restated"
      />
    </>
  );
}
