import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import {
  holdingsAtom,
  portfolioAtom,
  restatementQuestionsAtom,
  shownLedgerAtom,
} from '../../../state/ledger';
import { currencyAtom } from '../../../state/preferences';
import { Notice } from '../../../ui';
import { useSymbolList } from '../../../widgets/useSymbolList';
import { MissingRateNotice } from '../figures/MissingRateNotice';
import { unpricedSymbolsAtom } from './atoms';

type Subject =
  | 'missingPrice'
  | 'missingPreviousClose'
  | 'missingRate'
  | 'missingAverageRate'
  | 'oversold'
  | 'restated';

interface SymbolsNoticeProps {
  subject: Subject;
  symbols: readonly string[];
  tone: 'info' | 'warning' | 'danger';
  /** The user can put it right in the holding. */
  isFixable?: boolean;
}

function SymbolsNotice({
  subject,
  symbols,
  tone,
  isFixable,
}: SymbolsNoticeProps): ReactElement | null {
  const t = useMessages('portfolio');
  const navigation = useAppNavigation();
  const list = useSymbolList();
  const [symbol] = symbols;
  if (symbol === undefined) return null;
  const review = {
    label: t.review,
    onPress: () => navigation.navigate('HoldingDetail', { symbol }),
  };
  return (
    <Notice
      tone={tone}
      testID={`notice-${subject}`}
      message={t[subject](list(symbols))}
      action={isFixable ? review : undefined}
    />
  );
}

/** Why a total is incomplete or may be wrong. */
export function PortfolioNotices(): ReactElement {
  const t = useMessages('portfolio');
  const { missingPreviousClose, missingRate, missingAverageRate } = useAtomValue(portfolioAtom);
  const { open, closed } = useAtomValue(holdingsAtom);
  const { unreadable } = useAtomValue(shownLedgerAtom);
  const unpriced = useAtomValue(unpricedSymbolsAtom);
  const questions = useAtomValue(restatementQuestionsAtom);
  const isWon = useAtomValue(currencyAtom) === 'KRW';
  const oversold = [...open, ...closed].filter(({ oversales }) => oversales.length > 0);
  return (
    <>
      <SymbolsNotice
        isFixable
        subject="oversold"
        tone="danger"
        symbols={oversold.map(({ symbol }) => symbol)}
      />
      {unreadable.length > 0 && <Notice tone="danger" message={t.unreadable(unreadable.length)} />}
      <SymbolsNotice
        isFixable
        subject="restated"
        tone="warning"
        symbols={[...new Set(questions.map(({ symbol }) => symbol))]}
      />
      <SymbolsNotice subject="missingPrice" tone="warning" symbols={unpriced} />
      <SymbolsNotice subject="missingPreviousClose" tone="info" symbols={missingPreviousClose} />
      <MissingRateNotice />
      {isWon && <SymbolsNotice isFixable subject="missingRate" tone="info" symbols={missingRate} />}
      {isWon && (
        <SymbolsNotice
          isFixable
          subject="missingAverageRate"
          tone="info"
          symbols={missingAverageRate}
        />
      )}
    </>
  );
}
