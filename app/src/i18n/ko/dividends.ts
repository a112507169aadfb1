import type { RateDoubt } from '@seohak/ledger';

const rateDoubts: Record<RateDoubt, string> = {
  provisional: '받은 날의 환율이 아직 나오지 않아 가장 최근 환율을 썼어요.',
  estimated: '원화 금액은 유럽중앙은행(ECB) 환율로 추정했어요.',
  sample: '원화 금액은 샘플 환율로 계산했어요.',
};

export const dividends = {
  title: '배당금',
  waiting: (count: string): string => `확인할 배당 ${count}건`,
  received: (year: number): string => `${year}년에 받은 배당 (세후)`,
  gross: '세전 배당',
  withheld: '현지 원천징수',
  koreanTax: '국내 원천징수 예상',
  month: (month: number): string => `${month}월`,
  chart: (months: string): string => `월별 세후 배당: ${months}`,
  history: '월별 내역',
  withheldOf: (amount: string): string => `세금 ${amount}`,
  record: '배당 기록',
  empty: '이 해에 받은 배당이 없어요',
  emptyHelp: '배당을 기록하거나 증권사 거래내역을 가져오면 월별로 모아 드려요.',

  threshold: '금융소득 종합과세 기준',
  outOf: (threshold: string): string => `/ ${threshold}`,
  roomLeft: (amount: string): string => `기준까지 ${amount} 남았어요. 세전 금액 기준이에요.`,
  passed: (amount: string): string =>
    `기준을 ${amount} 넘었어요. 다음 해 5월에 종합소득세를 신고해야 해요.`,
  paidAbroad: '해외 증권사에서 받은 배당은 금액과 상관없이 신고 대상일 수 있어요.',
  missingRate: '받은 날의 기준환율을 모르는 배당이 있어요. 그 배당에 기준환율을 입력해 주세요.',
  rateDoubts,

  proposalsHelp: '15%를 뗀 금액으로 배당락일에 기록해요. 입금일과 금액은 나중에 고칠 수 있어요.',
  proposal: (exDate: string, quantity: string, perShare: string): string =>
    `배당락 ${exDate}\n${quantity}주 × ${perShare}`,
  confirm: '기록',
  dismissOne: (symbol: string, exDate: string): string => `${symbol} ${exDate} 배당 건너뛰기`,
  confirmAll: '모두 기록',
  confirmAllQuestion: (count: string): string => `배당 ${count}건을 모두 기록할까요?`,
  decemberLeftOut: '12월 배당은 입금된 해를 하나씩 골라야 해서 남겨 둘게요.',
  arrivalQuestion: '언제 입금됐나요?',
  arrivalHelp:
    '12월 배당은 1월에 들어오기도 하고, 입금된 해의 소득이 돼요. 아직이라면 입금된 뒤에 기록해 주세요.',
  inDecember: (year: number): string => `${year}년 12월`,
  inJanuary: (year: number): string => `${year}년 1월 이후`,
  showMore: '더 보기',
  recorded: '배당을 기록했어요',
  dismissed: '배당을 건너뛰었어요',
  undo: '되돌리기',
  sampleNote: '샘플 데이터에서는 배당을 자동으로 제안하지 않아요.',
  fetchFailed: '새 배당 정보를 받아 오지 못했어요.',
};
