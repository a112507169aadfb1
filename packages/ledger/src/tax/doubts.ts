import { doubtOf } from '../holdings/position';
import type { Movement } from '../holdings/types';
import type { Rate } from '../market/base-rates';
import { settlesAcrossHoliday } from '../market/settlement';

/** Why a tax figure is unknown (the first two) or may differ from the broker's statement. */
export type TaxDoubt =
  | 'missingRate'
  | 'oversold'
  | 'sampleRate'
  | 'estimatedRate'
  | 'provisionalRate'
  | 'openingPosition'
  | 'holidaySettlement'
  | 'assumedMethod'
  | 'sameDayRepurchase'
  | 'unconfirmedRules';

const NONE: readonly TaxDoubt[] = [];

export function mergeDoubts(a: readonly TaxDoubt[], b: readonly TaxDoubt[]): readonly TaxDoubt[] {
  if (a.length === 0) return b;
  return b.every((doubt) => a.includes(doubt)) ? a : [...new Set([...a, ...b])];
}

/** An opening position has no settlement day of its own, so its average rate comes first. */
export function taxRate({ parsed, baseRate }: Movement): Rate | null {
  return parsed.kind === 'opening' ? (parsed.baseRate ?? parsed.paidRate ?? baseRate) : baseRate;
}

export function rateDoubts(rate: Rate | null): readonly TaxDoubt[] {
  if (!rate) return ['missingRate'];
  const doubt = doubtOf(rate);
  if (!doubt) return NONE;
  return mergeDoubts([`${doubt}Rate`], rate.isProvisional ? ['provisionalRate'] : NONE);
}

export function doubtsOf(movement: Movement): readonly TaxDoubt[] {
  const { kind, day, statedSettlement } = movement.parsed;
  const doubts = rateDoubts(taxRate(movement));
  if (kind === 'opening') return [...doubts, 'openingPosition'];
  const isGuessed = statedSettlement === null && settlesAcrossHoliday(day);
  return isGuessed ? [...doubts, 'holidaySettlement'] : doubts;
}
