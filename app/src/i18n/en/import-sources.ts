import type * as ko from '../ko/import-sources';

export const layouts: typeof ko.layouts = {
  ledger: 'Seohak ledger file',
  backup: 'Seohak backup',
  kiwoom: 'Kiwoom history',
  'mirae-history': 'Mirae Asset history',
  'mirae-journal': 'Mirae Asset trade journal',
  namuh: 'NH Namuh history',
  meritz: 'Meritz history',
  shinhan: 'Shinhan orders',
  samsung: 'Samsung Securities history',
  kis: 'Korea Investment statement',
  toss: 'Toss Securities statement',
  yahoo: 'Yahoo Finance',
  'ibkr-trades': 'IBKR trades',
  'ibkr-cash': 'IBKR dividends',
  'ibkr-statement': 'IBKR Activity Statement',
  schwab: 'Charles Schwab history',
  ghostfolio: 'Ghostfolio',
  wealthfolio: 'Wealthfolio',
  'wealthfolio-holdings': 'List of holdings',
  mapped: 'Mapped table',
};

export const guides: typeof ko.guides = {
  toss: {
    name: 'Toss',
    where:
      'In the Toss app, issue a 거래내역서 under 설정 → 계좌관리 → 증명서 발급하기. In a browser, choose the PDF. On a phone, copy all its text and paste it.',
  },
  kiwoom: {
    name: 'Kiwoom',
    where: 'Save the overseas 거래내역 as CSV. It has the columns 적요명 and 거래단가/환율.',
  },
  mirae: {
    name: 'Mirae Asset',
    where:
      'Save the 거래내역 as CSV or Excel. The 매매일지 is read too, but lacks dividends and splits.',
  },
  namuh: { name: 'Namuh', where: 'Save the 해외주식거래내역 as Excel. Each trade takes two rows.' },
  meritz: {
    name: 'Meritz',
    where: 'Save the 거래내역 as CSV. It has the columns 주문일자 and 기준환율.',
  },
  shinhan: {
    name: 'Shinhan',
    where: 'Save the 해외주식 기간별 주문체결 as CSV. It lists no dividends.',
  },
  samsung: { name: 'Samsung', where: 'Download the 거래내역 as Excel from the desktop site.' },
  kis: { name: 'KIS', where: 'Save the 거래내역서 as Excel. Each trade takes two rows.' },
  ibkr: {
    name: 'IBKR',
    where:
      'Download an Activity Statement, or a Flex Query of Trades or Cash Transactions, as CSV.',
  },
  schwab: { name: 'Schwab', where: "Export Transactions as CSV from the account's History." },
  trackers: {
    name: 'Other apps',
    where:
      "Yahoo Finance's portfolio CSV, Ghostfolio's JSON and CSV, and Wealthfolio's CSV are read as they are.",
  },
  other: {
    name: 'Any table',
    where: 'Any table with a security, a quantity and a price will do. You match its columns once.',
  },
};
