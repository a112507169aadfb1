import { answerOf, MAX_HISTORY_SYMBOLS } from '@seohak/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { atomFamily } from 'jotai-family';
import { useEffect } from 'react';
import { api } from '../api';
import { Demand, inBatches } from './demand';

/** The day so far, in floats: it is only ever drawn. */
export interface Sparkline {
  /** How many candles the whole day has. */
  slots: number;
  candles: { open: number; high: number; low: number; close: number }[];
}

const RETRY_MS = 2000;
const RETRIES = 5;

const store = getDefaultStore();

export const sparklinesAtom = atom<Partial<Record<string, Sparkline>>>({});

const sparklineAtom = atomFamily((symbol: string) => atom((get) => get(sparklinesAtom)[symbol]));

async function loadBatch(symbols: string[], retries: number): Promise<void> {
  const query = { symbols: symbols.join(',') };
  const { items, pending } = await answerOf(api.GET('/sparklines', { params: { query } }));
  const received = items.map(({ symbol, slots, candles }): [string, Sparkline] => [
    symbol,
    {
      slots,
      candles: candles.map(([open, high, low, close]) => ({
        open: Number(open),
        high: Number(high),
        low: Number(low),
        close: Number(close),
      })),
    },
  ]);
  store.set(sparklinesAtom, (held) =>
    replaceEqualDeep(held, { ...held, ...Object.fromEntries(received) }),
  );
  if (retries > 0) {
    sparklineDemand.retry(pending, RETRY_MS, (rest) => void loadSparklines(rest, retries - 1));
  }
}

/** Never rejects: a sparkline that fails to load stays as it was. */
export async function loadSparklines(symbols: string[], retries = RETRIES): Promise<void> {
  await Promise.allSettled(
    inBatches(symbols, MAX_HISTORY_SYMBOLS).map((batch) => loadBatch(batch, retries)),
  );
}

export const sparklineDemand = new Demand((symbols) => void loadSparklines(symbols));

export function useSparkline(symbol: string): Sparkline | undefined {
  useEffect(() => sparklineDemand.add([symbol]), [symbol]);
  return useAtomValue(sparklineAtom(symbol));
}
