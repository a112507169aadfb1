import { answerOf, type Schemas } from '@seohak/contract';
import type { TestServer } from './server';

/** The market routes of one server, each as a call that throws on an error. */
export function marketClient({ api }: TestServer) {
  const query = <T>(values: T) => ({ params: { query: values } });
  return {
    overview: () => answerOf(api.GET('/market')),
    quotes: (symbols: string, since?: number) =>
      answerOf(api.GET('/quotes', query({ symbols, since }))),
    search: async (q: string) => (await answerOf(api.GET('/symbols', query({ q })))).items,
    candles: (symbol: string, range: Schemas['ChartRange'] = '1d') =>
      answerOf(api.GET('/candles', query({ symbol, range }))),
    sparklines: (symbols: string) => answerOf(api.GET('/sparklines', query({ symbols }))),
    closes: (symbols: string, from?: string) =>
      answerOf(api.GET('/history/closes', query({ symbols, from }))),
    actions: (symbols: string) => answerOf(api.GET('/history/actions', query({ symbols }))),
    rates: (from?: string) => answerOf(api.GET('/history/rates', query({ from }))),
  };
}
