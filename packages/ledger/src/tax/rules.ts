import { tradeDateOfSettlement, usSettlementDate } from '@seohak/contract';
import { koreanBankDayFrom } from '../market/settlement';
import { decimal, type Decimal } from '../numbers/decimal';

/** 국내시장복귀계좌: 조세특례제한법 §91의26. */
export interface RiaRules {
  /** Only shares held on this date qualify. */
  heldOn: string;
  proceedsCap: Decimal;
  /** By settlement date, in order. */
  periods: readonly { through: string; weight: Decimal }[];
}

export interface TaxRules {
  /** 소득세법 §103. */
  allowance: Decimal;
  /** 소득세법 §104. */
  nationalRate: Decimal;
  /** 지방세법 §103의3. */
  localRate: Decimal;
  /** National tax above this may be paid in two parts: 소득세법 §112. */
  instalmentThreshold: Decimal;
  /** Interest and dividends above this join the income tax return: 소득세법 §14. */
  financialIncomeThreshold: Decimal;
  ria: RiaRules | null;
  /** The most that the currency hedge deduction can be: 조세특례제한법 §91의27. */
  hedgeCap: Decimal | null;
}

const STANDARD: TaxRules = {
  allowance: decimal(2_500_000),
  nationalRate: decimal('0.2'),
  localRate: decimal('0.02'),
  instalmentThreshold: decimal(10_000_000),
  financialIncomeThreshold: decimal(20_000_000),
  ria: null,
  hedgeCap: null,
};

/** Newest first. Each row holds from its year until the next row's. */
const RULES: readonly (TaxRules & { from: number })[] = [
  { ...STANDARD, from: 2027 },
  {
    ...STANDARD,
    from: 2026,
    ria: {
      heldOn: '2025-12-23',
      proceedsCap: decimal(50_000_000),
      periods: [
        { through: '2026-05-31', weight: decimal(1) },
        { through: '2026-07-31', weight: decimal('0.8') },
        { through: '2026-12-31', weight: decimal('0.5') },
      ],
    },
    hedgeCap: decimal(5_000_000),
  },
];

/** Later years assume that the law stays as it is. */
export const LAST_CONFIRMED_YEAR = 2026;

export function taxRules(year: number): TaxRules {
  return RULES.find(({ from }) => from <= year) ?? STANDARD;
}

export function dueDates(year: number): { national: string; local: string } {
  return {
    national: koreanBankDayFrom(`${year + 1}-05-31`),
    local: koreanBankDayFrom(`${year + 1}-07-31`),
  };
}

/** The last US trade date that settles within the year. */
export function lastTradeDate(year: number, isForeign = false): string {
  return tradeDateOfSettlement(`${year}-12-31`, isForeign ? usSettlementDate : undefined);
}
