export function inBatches(symbols: readonly string[]): string[][] {
  const size = 60;
  return Array.from({ length: Math.ceil(symbols.length / size) }, (_, batch) =>
    symbols.slice(batch * size, (batch + 1) * size),
  );
}
