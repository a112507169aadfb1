import fc from 'fast-check';

export type Random = ReturnType<typeof seededRandom>;

export function seededRandom(seed: number) {
  const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 });
  const int = (from: number, to: number) => from + (numbers!.next().value % (to - from + 1));
  const pick = <Item>(items: readonly Item[]) => items[int(0, items.length - 1)]!;
  return {
    int,
    pick,
    chance: (percent: number) => int(1, 100) <= percent,
    shuffled: <Item>(items: readonly Item[]) =>
      items
        .map((item) => ({ item, rank: int(0, 1e9) }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item),
  };
}
