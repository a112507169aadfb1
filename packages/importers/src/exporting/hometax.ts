import { bundledSymbols } from '@seohak/contract/symbols';
import { type Decimal, divide, type TaxLine, toPlain, truncate } from '@seohak/ledger';

// prettier-ignore
const HEADER = [
  '주식 종목명', '사업자등록번호', '국내/국외 구분', '취득유형별 양도주식 수', '세율구분', '주식등 종류', '양도물건 종류', '취득유형',
  '양도일자', '주당양도가액', '양도가액', '취득일자', '주당취득가액', '취득가액', '필요경비', '비과세 양도소득금액', '감면종류', '감면율',
  '감면소득금액', '과세이연여부', '국제증권식별번호 (ISIN코드, 종목코드)', '국외자산국가코드', '국외자산내용',
];
/** Hometax's codes: a foreign asset; its tax rate, kind of share and kind of asset; acquired by purchase. */
const FOREIGN = '2';
const CLASSIFICATION = ['61', '61', '10', '01'];

const BLOCKERS = [
  'oversold',
  'missingRate',
  'sampleRate',
  'estimatedRate',
  'provisionalRate',
] as const;
export type HometaxBlocker = (typeof BLOCKERS)[number];

/** Why these lines cannot go into a return. Only official, broker-given and typed rates may. */
export function hometaxBlockers(lines: readonly TaxLine[]): HometaxBlocker[] {
  return BLOCKERS.filter((blocker) => lines.some(({ doubts }) => doubts.includes(blocker)));
}

/** A cell holds a float, which is exact for whole won and six-decimal quantities. */
function cell(value: Decimal | null): number | null {
  return value === null ? null : Number(toPlain(value, 6));
}

function rowOf(
  line: TaxLine,
  listing: { name_ko: string; isin: string | null } | undefined,
): (string | number | null)[] {
  const perShare = (won: Decimal | null): number | null =>
    cell(won && truncate(divide(won, line.quantity), 0));
  return [
    listing?.name_ko ?? line.symbol,
    null,
    FOREIGN,
    cell(line.quantity),
    ...CLASSIFICATION,
    line.settledOn,
    perShare(line.proceedsKrw),
    cell(line.proceedsKrw),
    // An average has no one purchase date.
    line.acquiredOn ?? `${line.settledOn.slice(0, 4)}-01-01`,
    perShare(line.costKrw),
    cell(line.costKrw),
    cell(line.expensesKrw),
    ...Array<null>(5).fill(null),
    listing?.isin ?? line.symbol,
    'US',
    null,
  ];
}

/** A year's tax lines as an xlsx workbook, in the column order of Hometax's 주식 양도소득 명세. */
export async function writeHometaxRows(lines: readonly TaxLine[]): Promise<Uint8Array> {
  const [blocker] = hometaxBlockers(lines);
  if (blocker) throw new RangeError(`These lines are not fit for a return: ${blocker}`);
  const listings = new Map(bundledSymbols.map((listing) => [listing.symbol, listing]));
  const { writeWorkbook } = await import('../files/workbook');
  return writeWorkbook('자료', [
    HEADER,
    ...lines.map((line) => rowOf(line, listings.get(line.symbol))),
  ]);
}
