export type Move = 'top' | 'up' | 'down' | 'bottom';

/** The moves that are open to a symbol, each with the order that it leads to. */
export function movesOf(symbols: readonly string[], symbol: string): [Move, string[]][] {
  const from = symbols.indexOf(symbol);
  const last = symbols.length - 1;
  const others = symbols.filter((other) => other !== symbol);
  const targets: [Move, number][] = [
    ['top', 0],
    ['up', from - 1],
    ['down', from + 1],
    ['bottom', last],
  ];
  return targets
    .filter(([, to]) => from >= 0 && to !== from && to >= 0 && to <= last)
    .map(([move, to]) => [move, [...others.slice(0, to), symbol, ...others.slice(to)]]);
}
