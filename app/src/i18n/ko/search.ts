export const search = {
  title: '종목 검색',
  placeholder: '종목명, 티커, 초성',
  choose: '종목을 선택해 주세요',
  popular: '많이 찾는 종목',
  noResults: '찾는 종목이 없어요',
  noResultsHint: '엔비디아, NVDA, ㅌㅅㄹ처럼 검색해 보세요.',
  partial: '서버에 연결하지 못해 기기에 저장된 종목에서만 찾았어요.',
  add: (symbol: string): string => `${symbol} 관심종목에 추가`,
  added: (symbol: string): string => `${symbol} 관심종목에 있음`,
};
