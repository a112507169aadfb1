/** By code unit, which orders ISO dates and needs no `Intl`. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
