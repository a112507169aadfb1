export const COST_METHODS = ['fifo', 'average'] as const;
export type CostMethod = (typeof COST_METHODS)[number];

export interface Broker {
  nameKo: string;
  nameEn: string;
  /** How its tax statement matches lots; null where the customer chooses or nothing is published. */
  method: CostMethod | null;
  /** A foreign broker has no Korean booking day and withholds no Korean tax. */
  isForeign: boolean;
}

function korean(nameKo: string, nameEn: string, method: CostMethod | null): Broker {
  return { nameKo, nameEn, method, isForeign: false };
}

export const BROKERS = {
  toss: korean('토스증권', 'Toss Securities', 'average'),
  kiwoom: korean('키움증권', 'Kiwoom', 'fifo'),
  mirae: korean('미래에셋증권', 'Mirae Asset', 'fifo'),
  samsung: korean('삼성증권', 'Samsung Securities', 'average'),
  kis: korean('한국투자증권', 'Korea Investment', 'average'),
  nh: korean('NH투자증권 (나무)', 'NH (Namuh)', null),
  kb: korean('KB증권', 'KB Securities', 'fifo'),
  shinhan: korean('신한투자증권', 'Shinhan Securities', 'fifo'),
  kakaopay: korean('카카오페이증권', 'Kakao Pay Securities', 'fifo'),
  meritz: korean('메리츠증권', 'Meritz', null),
  daishin: korean('대신증권', 'Daishin', 'average'),
  ibkr: { nameKo: 'IBKR', nameEn: 'Interactive Brokers', method: 'fifo', isForeign: true },
  schwab: { nameKo: '찰스 슈왑', nameEn: 'Charles Schwab', method: 'fifo', isForeign: true },
  other: korean('기타', 'Other', null),
} satisfies Record<string, Broker>;

export type BrokerId = keyof typeof BROKERS;
export const BROKER_IDS = Object.keys(BROKERS) as BrokerId[];

export function brokerName(broker: BrokerId, language: 'ko' | 'en'): string {
  return language === 'ko' ? BROKERS[broker].nameKo : BROKERS[broker].nameEn;
}
