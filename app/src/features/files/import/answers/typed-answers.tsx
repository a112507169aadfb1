import { BLANK_ENTRY, checkEntry, type EntryDraft } from '@seohak/contract';
import { type Answer, readRatio, tickerOf } from '@seohak/importers';
import { isWonRate, parseTypedNumber, toPlain, ZERO } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { useMessages } from '../../../../i18n';
import { SymbolPicker } from '../../../../widgets';
import { AnswerForm } from './AnswerForm';

interface AnswerProps {
  onAnswer: (answer: Answer) => void;
}

const AN_OPENING: EntryDraft = {
  ...BLANK_ENTRY,
  id: '',
  kind: 'opening',
  symbol: '',
  purchased_on: '',
  sequence: 0,
};

/** Whether an opening position could hold this price. */
function isPrice(text: string): boolean {
  const price = parseTypedNumber(text);
  return (
    price !== null &&
    checkEntry({ ...AN_OPENING, unit_price_usd: toPlain(price, 4) }, 0).every(
      ({ field }) => field !== 'unit_price_usd',
    )
  );
}

export function CostAnswer({ onAnswer }: AnswerProps): ReactElement {
  const t = useMessages('importing').questions;
  return (
    <AnswerForm
      fields={[
        {
          name: 'price',
          label: t.price,
          prefix: '$',
          inputMode: 'decimal',
          error: t.priceError,
          accepts: isPrice,
        },
        {
          name: 'rate',
          label: t.rate,
          prefix: '₩',
          hint: t.rateHint,
          inputMode: 'decimal',
          error: t.rateError,
          accepts: (text) => text === '' || isWonRate(parseTypedNumber(text) ?? ZERO),
        },
      ]}
      toAnswer={({ price = '', rate = '' }) => ({
        cost: { price: parseTypedNumber(price) ?? ZERO, rate: parseTypedNumber(rate) },
      })}
      onAnswer={onAnswer}
    />
  );
}

export function RatioAnswer({ onAnswer }: AnswerProps): ReactElement {
  const t = useMessages('importing').questions;
  const term = {
    inputMode: 'numeric',
    error: t.termError,
    accepts: (text: string) => /^[1-9]\d{0,5}$/.test(text),
  } as const;
  return (
    <AnswerForm
      fields={[
        { name: 'before', label: t.sharesBefore, ...term },
        { name: 'after', label: t.sharesAfter, hint: t.ratioHint, ...term },
      ]}
      toAnswer={({ before, after }) => ({ ratio: readRatio(`${after}:${before}`) ?? undefined })}
      onAnswer={onAnswer}
    />
  );
}

/** Search finds what is listed; a delisted security's ticker is typed. */
export function SymbolAnswer({ onAnswer }: AnswerProps): ReactElement {
  const t = useMessages('importing').questions;
  return (
    <>
      <SymbolPicker
        label={t.searchSymbol}
        value=""
        testID="answer-search"
        onChange={(symbol) => onAnswer({ symbol })}
      />
      <AnswerForm
        fields={[
          {
            name: 'ticker',
            label: t.ticker,
            hint: t.tickerHint,
            autoCapitalize: 'characters',
            error: t.tickerError,
            accepts: (text) => tickerOf(text) !== null,
          },
        ]}
        toAnswer={({ ticker = '' }) => ({ symbol: tickerOf(ticker.trim()) ?? undefined })}
        onAnswer={onAnswer}
      />
    </>
  );
}
