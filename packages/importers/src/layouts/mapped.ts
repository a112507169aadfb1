import { keyOf } from '../cells/text';
import { KOREAN_WORDS } from './korean-words';
import type { Field, Layout } from './layout';

/** What a user can map, with the headers that suggest each field, likeliest first. */
const USUAL_HEADERS = {
  date: '체결일 체결일자 매매일 매매일자 주문일 주문일자 매수일 매수일자 거래일 거래일자 거래일시 일자 날짜 일시 tradedate transactiondate purchasedate activitydate date datetime',
  settled: '결제일 결제일자 settlementdate settledate settled',
  type: '매매구분 거래구분 거래종류 거래유형 매수/매도 매도매수구분 구분 유형 종류 적요 적요명 거래명 내용 buy/sell side action transactiontype transcode type activity',
  symbol: '티커 종목코드 심볼 종목번호 코드 symbol ticker code isin instrument',
  name: '종목명 종목 상품명 name security stock company description',
  quantity:
    '체결수량 거래수량 수량 주식수 주수 매수수량 보유수량 quantity qty shares units noofshares',
  price:
    '체결단가 체결가 체결가격 거래단가 단가 가격 매수가 매수단가 매입가 매입단가 평균단가 평단가 price unitprice shareprice tradeprice purchaseprice price/share pricepershare averagecost avgcost',
  amount: '체결금액 거래금액 매매금액 거래대금 금액 amount grossamount total',
  fee: '수수료 매매수수료 fee fees commission commissions comm',
  tax: '제세금 세금 제비용 원천징수 tax taxes withholding',
  currency: '통화 통화코드 currency ccy',
  rate: '환율 적용환율 매입환율 rate fxrate exchangerate',
  baseRate: '기준환율 매매기준율 baserate',
  note: '메모 비고 note notes memo comment',
} satisfies Partial<Record<Field, string>>;

export type MappedField = keyof typeof USUAL_HEADERS;
export const MAPPED_FIELDS = Object.keys(USUAL_HEADERS) as MappedField[];

/** The header of each field's column. */
export type ColumnMapping = Partial<Record<MappedField, string>>;

export function guessMapping(header: readonly string[]): ColumnMapping {
  // A price in won is not the price that we want, so only dollar and share units are dropped.
  const keys = header.map((cell) =>
    keyOf(cell).replace(/\((usd|\$|달러|외화?|주|현지)\)$|usd$/, ''),
  );
  const mapping: ColumnMapping = {};
  for (const field of MAPPED_FIELDS) {
    const usual = USUAL_HEADERS[field].split(' ').find((key) => keys.includes(key));
    if (usual) mapping[field] = header[keys.indexOf(usual)];
  }
  return mapping;
}

/** What a mapping still needs before any row can be read. */
export function missingFields(mapping: ColumnMapping): MappedField[] {
  const missing: MappedField[] = [];
  if (!mapping.symbol && !mapping.name) missing.push('symbol');
  if (!mapping.quantity) missing.push('quantity');
  if (!mapping.price && !mapping.amount) missing.push('price');
  return missing;
}

export function mappedLayout(mapping: ColumnMapping): Layout {
  return {
    id: 'mapped',
    signature: [],
    columns: mapping,
    words: {
      ...KOREAN_WORDS,
      dividend: [...KOREAN_WORDS.dividend, '배당', /^(cash|qualified)?div(idends?)?$/],
      buy: [/(매수|구매|매입)(입고|체결)?$/, /^(market|limit|you)?(buy|bought|purchase|bot|b)$/],
      sell: [/(매도|판매)(출고|체결)?$/, /^(market|limit|you)?(sell|sold|sale|sld|s)$/],
      cash: [...KOREAN_WORDS.cash, /deposit|withdraw|interest|^fee$/],
    },
    handKept: true,
    typesOptional: !mapping.type,
    datesOptional: !mapping.date && !mapping.settled,
  };
}
