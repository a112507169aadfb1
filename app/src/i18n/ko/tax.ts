import type { CostMethod, TaxDoubt, TypedAmount } from '@seohak/ledger';

const methods: Record<CostMethod, string> = { fifo: '선입선출', average: '이동평균' };

const doubts: Record<TaxDoubt, { badge: string; message: string }> = {
  missingRate: {
    badge: '환율 없음',
    message:
      '결제일 기준환율을 모르는 거래가 있어요. 거래에 기준환율을 입력하거나 환율 파일을 불러와 주세요.',
  },
  oversold: {
    badge: '매수 기록 없음',
    message: '보유 수량보다 많이 판 기록이 있어요. 빠진 매수나 분할을 기록해 주세요.',
  },
  sampleRate: {
    badge: '샘플 환율',
    message: '기준환율을 입력하지 않은 거래에 샘플 환율을 썼어요. 신고에 쓰면 안 돼요.',
  },
  estimatedRate: {
    badge: '추정 환율',
    message: '기준환율 대신 유럽중앙은행(ECB) 환율로 추정한 거래가 있어요.',
  },
  provisionalRate: {
    badge: '잠정 환율',
    message: '결제일 환율이 아직 나오지 않아 가장 최근 환율을 쓴 거래가 있어요.',
  },
  openingPosition: {
    badge: '기존 보유',
    message:
      '빠르게 입력한 종목은 평균단가와 평균 환율(없으면 기준일 환율)로 취득가액을 추정했어요.',
  },
  holidaySettlement: {
    badge: '결제일 추정',
    message: '휴일이 끼어 결제일을 추정한 거래가 있어요. 증권사 내역과 다르면 고쳐 주세요.',
  },
  assumedMethod: {
    badge: '선입선출 가정',
    message: '계산 방식을 모르는 계좌는 선입선출로 계산했어요.',
  },
  sameDayRepurchase: {
    badge: '당일 재매수',
    message: '판 날 다시 산 종목이 있어요. 재매수를 평균에 먼저 넣는 증권사라면 손익이 달라져요.',
  },
  unconfirmedRules: {
    badge: '세법 미확인',
    message: '이 해의 세법은 아직 확인하지 못해 지금의 세율과 공제를 그대로 적용했어요.',
  },
};

const RIA_OUTSIDE_HELP =
  '국내 상장 해외 ETF·ETN, 해외 주식형 펀드, 여기 기록하지 않은 해외주식을 이 기간에 산 금액에서 판 금액을 뺀 값이에요. 결제일 기준이에요.';

const typed: Record<TypedAmount, { title: string; help: string }> = {
  otherGain: {
    title: '다른 증권사 손익',
    help: '여기 기록하지 않은 증권사의 양도소득세 계산내역에 적힌 양도차익을 모두 더해 입력해 주세요. 기본공제를 빼기 전 금액이에요.',
  },
  hedgeDeduction: {
    title: '환헤지 공제',
    help: '증권사가 알려 준 개인용 선물환 소득공제액을 입력해 주세요. 500만 원까지 공제돼요.',
  },
  riaOutside1: { title: '1~5월 그 밖의 순매수', help: RIA_OUTSIDE_HELP },
  riaOutside2: { title: '6~7월 그 밖의 순매수', help: RIA_OUTSIDE_HELP },
  riaOutside3: { title: '8~12월 그 밖의 순매수', help: RIA_OUTSIDE_HELP },
  otherIncome: {
    title: '그 밖의 이자·배당',
    help: '예금 이자, 국내 주식 배당처럼 여기 기록하지 않은 금융소득을 세금을 떼기 전 금액으로 입력해 주세요.',
  },
};

export const tax = {
  title: '양도소득세',
  shortTitle: '양도소득세',
  defaultAccount: '기본 계좌',
  unnamedAccount: '이름 없는 계좌',
  chooseYear: '연도 선택',
  year: (year: number): string => `${year}년`,
  methods,
  doubts,
  typed,

  estimate: '예상 세금 (지방소득세 포함)',
  basis: (filedIn: number): string => `${filedIn}년 5월에 신고 · 결제일 환율`,
  gain: '양도차익',
  otherGainIncluded: (amount: string): string => `다른 증권사 손익 ${amount} 포함`,
  allowance: '기본공제',
  riaDeduction: 'RIA 공제',
  base: '과세표준',
  national: (rate: string): string => `양도소득세 ${rate}`,
  local: (rate: string): string => `지방소득세 ${rate}`,
  dueBy: (date: string): string => `${date}까지`,
  deferrable: (amount: string): string => `이 중 ${amount}까지는 두 달 뒤에 나눠 낼 수 있어요`,
  allowanceLeft: '남은 기본공제',
  allowanceUsed: '기본공제를 쓴 비율',
  lossIncluded: '손실을 더한 금액이에요. 다음 해로 넘어가지 않아요.',
  noTaxDue: '낼 세금은 없어요. 매도가 있었다면 신고 의무는 남아요.',
  cannotCompute: '세금을 계산할 수 없어요',
  showLines: '매도 내역에서 확인하기',
  loadRates: '환율 파일 불러오기',
  ratesFailed: '기준환율을 받아 오지 못했어요.',
  provisional: '확정되지 않은 값',
  disclaimer: '추정치예요. 신고할 때는 증권사의 양도소득세 계산내역과 맞춰 보세요.',
  exportForFiling: '신고용 엑셀 내보내기',

  askBroker: (account: string): string => `‘${account}’의 증권사를 알려 주세요`,
  askBrokerWhy: '증권사마다 취득가액을 구하는 방식이 달라요. 지금은 선입선출로 계산했어요.',
  chooseBroker: '증권사 선택',
  chooseMethod: '계산 방식 선택',
  methodHelp: (year: number): string =>
    `증권사의 양도소득세 계산내역에 적힌 방식을 골라 주세요. ${year}년부터 적용돼요.`,
  methodDetails: {
    fifo: '먼저 산 주식부터 판 것으로 봐요',
    average: '보유 주식의 원화 평균 단가로 계산해요',
  },
  byAccount: '계좌별 양도차익',

  typedTitle: '직접 입력',
  notTyped: '없음',
  amount: '금액',
  sign: '부호',
  signs: { gain: '이익', loss: '손실', bought: '순매수', sold: '순매도' },
  emptyClears: '비워 두면 입력한 금액을 지워요.',
  notWholeWon: '원 단위 숫자로 입력해 주세요.',
  negative: '0보다 작을 수 없어요.',
  tooLarge: '금액이 너무 커요.',
  riaTitle: '국내시장 복귀계좌(RIA)',
  riaSetUp: 'RIA로 판 주식이 있다면 그 계좌를 RIA로 표시해 주세요',
  riaGain: 'RIA 양도차익 (기간 가중)',
  riaProceeds: 'RIA 매도금액 (기간 가중)',
  riaOutside: '다른 계좌 순매수 (기간 가중)',
  riaNote: '신고할 때 신청해야 공제돼요. 1년 안에 원금을 빼면 세금을 다시 내야 해요.',

  lineCount: (count: string): string => `매도 내역 ${count}건`,
  linesOf: (year: number): string => `${year}년 매도 내역`,
  linesHeading: '결제일 순 · 원 미만 버림',
  noLines: '이 해에 결제된 매도가 없어요',
  noLinesHelp: '매도를 기록하면 증권사 내역과 한 줄씩 맞춰 볼 수 있어요.',
  recordSale: '매도 기록',
  allAccounts: '전체',
  proceeds: '양도가액',
  cost: '취득가액',
  expenses: '필요경비',
  notRealized: '결제일 환율과 수수료를 반영해서 실현손익과 달라요.',
  shares: (quantity: string): string => `${quantity}주`,
  soldOn: (date: string, rate: string): string => `양도 ${date} · 환율 ${rate}`,
  acquiredOn: (date: string): string => `취득 ${date}`,

  whatIf: '지금 판다면?',
  whatIfHolding: '세금이 얼마나 달라질지 계산해요',
  countsIn: (year: number): string => `${year}년 손익에 들어가요`,
  lastTradeDate: (date: string, year: number): string =>
    `${date}(미국)까지 팔아야 ${year}년 손익에 들어가요`,
  checkNotice: '마지막 매도일은 증권사 공지를 확인해 주세요.',
  realizesLoss: (amount: string): string => `손실 ${amount} 실현`,
  taxChangeOf: (amount: string): string => `세금 ${amount}`,
  noLosses: '지금 팔아서 세금이 줄어드는 종목은 없어요.',
  eachAlone: '종목마다 따로 계산한 금액이에요.',
  tryQuantity: '종목과 수량을 정해 계산하기',
  holding: '종목',
  account: '계좌',
  quantity: '수량',
  price: '매도 단가 (달러)',
  held: (quantity: string): string => `보유 ${quantity}주`,
  allShares: '전량',
  fitsAllowance: (quantity: string): string => `기본공제 안에서 ${quantity}주`,
  savesMost: (quantity: string): string => `절세 최대 ${quantity}주`,
  noneFit: '기본공제 안에서 팔 수 있는 수량이 없어요.',
  badQuantity: '0보다 큰 숫자로 입력해 주세요.',
  moreThanHeld: '보유 수량보다 많아요.',
  currentPrice: '비워 두면 현재가로 계산해요.',
  noPrice: '현재가가 없어요. 매도 단가를 입력해 주세요.',
  noRate: '현재 환율을 아직 받지 못했어요. 인터넷 연결을 확인해 주세요.',
  taxChange: (year: number): string => `${year}년 세금 변화`,
  saleGain: '이 매도의 양도차익',
  taxNow: '지금 예상 세금',
  taxAfter: '매도 후 예상 세금',
  settlesOn: '결제일',
  whatIfBasis: (rate: string): string =>
    `지금 환율(${rate})로 결제된다고 가정한 추정치예요. 매도 수수료는 빠져 있어요.`,
  repurchaseWarning: '이동평균 계좌예요. 판 날 다시 사면 증권사에 따라 손실이 줄어들 수 있어요.',
  nothingHeld: '보유 중인 종목이 없어요',
  recordPurchase: '매수 기록',
};
