import type { Schemas } from '@seohak/contract';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { formatNumber, formatRate, useMessages } from '../../i18n';
import {
  FX_SYMBOL,
  type MarketOverview,
  optionalDecimal,
  sessionNameAtom,
} from '../../state/market';
import { Text } from '../../ui';
import { IndexName } from '../../widgets';
import { LevelCard } from './LevelCard';

export function IndexCard({ index }: { index: MarketOverview['indices'][number] }): ReactElement {
  const isRegular = useAtomValue(sessionNameAtom) === 'REGULAR';
  // Where the session's own quote is missing the other stands in, and the badge says which it is.
  const quote = isRegular ? (index.cash ?? index.futures) : (index.futures ?? index.cash);
  const source = quote?.source ?? (isRegular ? 'INDEX' : 'FUTURES');
  return (
    <LevelCard
      name={<IndexName code={index.code} source={source} />}
      symbol={quote?.symbol}
      level={optionalDecimal(quote?.level)}
      format={(level) => formatNumber(level, 2)}
      movement={quote}
      testID={`index-${index.code}`}
    />
  );
}

export function FxCard({ fx }: { fx: Schemas['FxRate'] | null | undefined }): ReactElement {
  const t = useMessages('market');
  return (
    <LevelCard
      name={<Text variant="row">{t.fx}</Text>}
      symbol={fx ? FX_SYMBOL : undefined}
      level={optionalDecimal(fx?.rate)}
      format={formatRate}
      movement={fx}
      testID="fx"
    />
  );
}
