import type { ReactElement, ReactNode } from 'react';
import { useMessages } from '../i18n';
import { useBaseRates } from '../state/ledger';
import { Notice } from '../ui';

/** Holds back a notice about a missing base rate until the server's rates are known to lack it. */
export function OnceRatesArrive({ children }: { children: ReactNode }): ReactElement | null {
  const t = useMessages('tax');
  const common = useMessages('common');
  const { status, retry } = useBaseRates();
  if (status === 'loading') return null;
  return (
    <>
      {status === 'failed' && (
        <Notice message={t.ratesFailed} action={{ label: common.retry, onPress: retry }} />
      )}
      {children}
    </>
  );
}
