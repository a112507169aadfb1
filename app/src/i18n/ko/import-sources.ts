import type { LayoutId } from '@seohak/importers';

export const layouts = {
  ledger: '서학 거래내역 파일',
  backup: '서학 백업',
  kiwoom: '키움증권 거래내역',
  'mirae-history': '미래에셋증권 거래내역',
  'mirae-journal': '미래에셋증권 매매일지',
  namuh: '나무증권 거래내역',
  meritz: '메리츠증권 거래내역',
  shinhan: '신한투자증권 주문체결',
  samsung: '삼성증권 거래내역',
  kis: '한국투자증권 거래내역서',
  toss: '토스증권 거래내역서',
  yahoo: 'Yahoo Finance',
  'ibkr-trades': 'IBKR 거래',
  'ibkr-cash': 'IBKR 배당',
  'ibkr-statement': 'IBKR Activity Statement',
  schwab: '찰스 슈왑 거래내역',
  ghostfolio: 'Ghostfolio',
  wealthfolio: 'Wealthfolio',
  'wealthfolio-holdings': '보유 종목 목록',
  mapped: '직접 연결한 표',
} satisfies Record<LayoutId | 'backup', string>;

export const guides = {
  toss: {
    name: '토스',
    where:
      '앱의 설정 → 계좌관리 → 증명서 발급하기에서 거래내역서를 받으세요. 웹에서는 PDF를 그대로 고르고, 앱에서는 PDF의 글자를 모두 복사해 붙여넣으세요.',
  },
  kiwoom: {
    name: '키움',
    where:
      '해외주식 거래내역을 조회해 CSV로 저장하세요. 적요명과 거래단가/환율 열이 있는 파일이에요.',
  },
  mirae: {
    name: '미래에셋',
    where: '거래내역을 CSV나 엑셀로 저장하세요. 매매일지도 읽지만 배당과 분할이 빠져 있어요.',
  },
  namuh: {
    name: '나무',
    where: '해외주식거래내역을 엑셀로 저장하세요. 한 거래가 두 줄로 적힌 파일이에요.',
  },
  meritz: {
    name: '메리츠',
    where: '거래내역을 CSV로 저장하세요. 주문일자와 기준환율 열이 있는 파일이에요.',
  },
  shinhan: {
    name: '신한',
    where: '해외주식 기간별 주문체결을 CSV로 저장하세요. 배당은 들어 있지 않아요.',
  },
  samsung: { name: '삼성', where: 'PC 홈페이지에서 거래내역을 엑셀로 내려받으세요.' },
  kis: {
    name: '한국투자',
    where: '거래내역서를 엑셀로 저장하세요. 한 거래가 두 줄로 적힌 파일이에요.',
  },
  ibkr: {
    name: 'IBKR',
    where: 'Activity Statement나 Flex Query(Trades, Cash Transactions)를 CSV로 받으세요.',
  },
  schwab: { name: '슈왑', where: '계좌의 History에서 Transactions를 CSV로 내보내세요.' },
  trackers: {
    name: '다른 앱',
    where:
      'Yahoo Finance 포트폴리오 CSV, Ghostfolio의 JSON과 CSV, Wealthfolio CSV를 그대로 읽어요.',
  },
  other: {
    name: '그 밖의 표',
    where: '종목, 수량, 단가가 있는 표라면 무엇이든 돼요. 열을 한 번 연결하면 기억해요.',
  },
};
