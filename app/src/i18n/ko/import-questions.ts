interface Wording {
  heading: string;
  lead: string;
}

export const questions = {
  position: (index: number, total: number): string => `확인할 것 ${index}/${total}`,
  previous: '이전',
  skip: '건너뛰기',
  skipAll: '모두 건너뛰기',
  security: (name: string): Wording => ({
    heading: '어떤 종목인가요?',
    lead: `파일의 ‘${name}’ 종목을 찾지 못했어요. 한 번 알려 주시면 기억할게요. 미국 주식이 아니면 건너뛰세요.`,
  }),
  opening: (name: string, date: string, quantity: string): Wording => ({
    heading: `${name} ${quantity}주는 얼마에 샀나요?`,
    lead: `${date}에 이미 갖고 있던 주식이에요. 이전 기간의 파일을 먼저 가져오면 세금이 더 정확해요.`,
  }),
  'shares-in': (name: string, date: string, quantity: string): Wording => ({
    heading: `${name} ${quantity}주는 어디서 왔나요?`,
    lead: `${date}에 매수 없이 입고됐어요. 내 계좌에서 옮겼다면 원래 매입가가 그대로 이어져요.`,
  }),
  'shares-out': (name: string, date: string, quantity: string): Wording => ({
    heading: `${name} ${quantity}주는 어디로 갔나요?`,
    lead: `${date}에 매도 없이 출고됐어요. 건너뛰면 이 계좌에 남은 것으로 계산해요.`,
  }),
  ratio: (name: string, date: string): Wording => ({
    heading: `${name} 분할·병합 비율을 알려 주세요`,
    lead: `${date}에 주식 수가 바뀌었는데, 파일만으로는 비율을 알 수 없어요.`,
  }),
  split: (name: string, date: string, before: number, after: number): Wording => ({
    heading: `${name} 수량에 분할을 반영해 두었나요?`,
    lead: `${date}에 ${before}주가 ${after}주로 바뀌었어요. 그 전의 거래가 파일에 어떻게 적혀 있는지 골라 주세요.`,
  }),
  asTraded: { title: '거래한 그대로예요', subtitle: '분할을 반영해서 가져와요' },
  restated: { title: '분할 후 기준으로 고쳐 두었어요', subtitle: '적힌 수량 그대로 가져와요' },
  searchSymbol: '종목 검색',
  ticker: '또는 티커 직접 입력',
  tickerHint: '상장폐지된 종목도 괜찮아요.',
  tickerError: 'AAPL, BRK.B처럼 입력해 주세요.',
  price: '그날 기준 평균단가',
  priceError: '달러 금액을 입력해 주세요.',
  rate: '평균 매입환율 (선택)',
  rateHint: '비워 두면 그날의 기준환율로 계산해요.',
  rateError: '1,350처럼 1달러의 원화 가격을 입력해 주세요.',
  sharesBefore: '바뀌기 전 주식 수',
  sharesAfter: '바뀐 뒤 주식 수',
  ratioHint: '1주가 10주가 됐다면 1과 10이에요.',
  termError: '1 이상의 정수를 입력해 주세요.',
  fromAccount: '보낸 계좌',
  toAccount: '받은 계좌',
  orCost: '또는 매입가 직접 입력',
};
