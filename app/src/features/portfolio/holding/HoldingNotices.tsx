import { type Holding, ZERO } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { formatDate, useLanguage, useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { priceAtom } from '../../../state/ledger';
import { quoteLoadingAtom } from '../../../state/market';
import { currencyAtom } from '../../../state/preferences';
import { Notice } from '../../../ui';
import { OnceRatesArrive } from '../../../widgets';
import { MissingRateNotice } from '../figures/MissingRateNotice';

function AverageRateNotice({ holding }: { holding: Holding }): ReactElement {
  const t = useMessages('portfolio');
  const navigation = useAppNavigation();
  const openings = holding.security.entries.filter(
    ({ kind, paidRate }) => kind === 'opening' && !paidRate,
  );
  const entryId = openings[openings.length - 1]?.entry.id;
  return (
    <Notice
      message={t.missingAverageRate(holding.symbol)}
      action={{
        label: t.addAverageRate,
        testID: 'add-average-rate',
        onPress: () => navigation.navigate('EntryForm', { entryId }),
      }}
    />
  );
}

function MissingFigures({ holding }: { holding: Holding }): ReactElement {
  const t = useMessages('portfolio');
  const { symbol } = holding;
  const price = useAtomValue(priceAtom(symbol));
  const isLoading = useAtomValue(quoteLoadingAtom(symbol));
  const isWon = useAtomValue(currencyAtom) === 'KRW';
  return (
    <>
      {!price && !isLoading && <Notice tone="warning" message={t.missingPrice(symbol)} />}
      {price?.previousClose === null && <Notice message={t.missingPreviousClose(symbol)} />}
      <MissingRateNotice />
      {isWon && holding.paidKrw === null && (
        <OnceRatesArrive>
          <Notice message={t.missingRate(symbol)} />
        </OnceRatesArrive>
      )}
      {isWon && holding.rateDoubt === 'opening' && <AverageRateNotice holding={holding} />}
    </>
  );
}

/** Why a figure is unknown or rough, and the splits that were applied unasked. */
export function HoldingNotices({ holding }: { holding: Holding }): ReactElement {
  const t = useMessages('portfolio');
  const language = useLanguage();
  return (
    <>
      {holding.quantity > ZERO && <MissingFigures holding={holding} />}
      {holding.splits
        .filter(({ entryIds }) => entryIds.length === 0)
        .map(({ date, ratio_old, ratio_new }) => (
          <Notice
            key={date}
            testID="split-applied"
            message={t.splitApplied(formatDate(date, language), t.ratio(ratio_old, ratio_new))}
          />
        ))}
    </>
  );
}
