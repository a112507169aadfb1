import { tradingHours } from '@seohak/contract';
import { type Decimal, restatedTrades } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { holdingAtom } from '../../state/ledger';
import { hideAmountsAtom } from '../../state/preferences';
import type { ChartTrade } from '../../ui/charts';

interface OwnPosition {
  averageCost: Decimal | null;
  trades: ChartTrade[];
}

/** The user's own cost in a stock, in today's shares, and trades. Empty while amounts are hidden. */
export function useOwnPosition(symbol: string): OwnPosition {
  const holding = useAtomValue(holdingAtom(symbol));
  const isHidden = useAtomValue(hideAmountsAtom);
  return useMemo(() => {
    if (!holding || isHidden) return { averageCost: null, trades: [] };
    return {
      averageCost: holding.averageCost,
      trades: restatedTrades(holding).map(({ kind, date }) => ({
        side: kind,
        time: tradingHours(date).close,
      })),
    };
  }, [holding, isHidden]);
}
