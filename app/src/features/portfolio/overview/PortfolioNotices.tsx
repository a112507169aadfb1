import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { holdingsAtom, portfolioAtom } from '../../../state/ledger';
import { currencyAtom } from '../../../state/preferences';
import { EntryDoubts, OnceRatesArrive, SymbolsNotice } from '../../../widgets';
import { MissingRateNotice } from '../figures/MissingRateNotice';
import { unpricedSymbolsAtom } from './atoms';

/** Why a total is incomplete or may be wrong. */
export function PortfolioNotices(): ReactElement {
  const t = useMessages('portfolio');
  const { missingPreviousClose, missingRate, missingAverageRate } = useAtomValue(portfolioAtom);
  const { open, closed } = useAtomValue(holdingsAtom);
  const unpriced = useAtomValue(unpricedSymbolsAtom);
  const isWon = useAtomValue(currencyAtom) === 'KRW';
  const oversold = [...open, ...closed].flatMap(({ symbol, oversales }) =>
    oversales.length > 0 ? symbol : [],
  );
  return (
    <>
      <SymbolsNotice
        isFixable
        tone="danger"
        symbols={oversold}
        message={t.oversold}
        testID="notice-oversold"
      />
      <EntryDoubts />
      <SymbolsNotice
        tone="warning"
        symbols={unpriced}
        message={t.missingPrice}
        testID="notice-missingPrice"
      />
      <SymbolsNotice symbols={missingPreviousClose} message={t.missingPreviousClose} />
      <MissingRateNotice />
      {isWon && missingRate.length > 0 && (
        <OnceRatesArrive>
          <SymbolsNotice
            isFixable
            symbols={missingRate}
            message={t.missingRate}
            testID="notice-missingRate"
          />
        </OnceRatesArrive>
      )}
      {isWon && (
        <SymbolsNotice
          isFixable
          symbols={missingAverageRate}
          message={t.missingAverageRate}
          testID="notice-missingAverageRate"
        />
      )}
    </>
  );
}
