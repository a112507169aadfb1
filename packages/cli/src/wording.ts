import {
  type ColumnMapping,
  FILE_LIMITS,
  type FileFault,
  type Plan,
  type Problem,
  type ProblemReason,
  type Question,
  type SkipReason,
  type SpellingQuestion,
} from '@seohak/importers';
import { toPlain } from '@seohak/ledger';

const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

export const FILE_FAULTS: Record<FileFault, string> = {
  empty: 'the file is empty.',
  'no-rows': 'the file has a header but no rows of data.',
  'cut-off': 'the file is cut off or damaged. Download it again.',
  encrypted: 'the file is encrypted. Open it with its password and save a copy without one.',
  'old-office':
    'this is an Office file, but no workbook of Excel 97 or later. Save it as xlsx or CSV.',
  unrelated: 'the format is not recognised: the file holds no table of trades.',
  'too-large': `the file is too large: the limit is ${megabytes(FILE_LIMITS.bytes)}.`,
  'too-large-unpacked': `the workbook is too large once unpacked: the limit is ${megabytes(FILE_LIMITS.unpackedBytes)}.`,
  'too-many-rows': `the file has too many rows: the limit is ${FILE_LIMITS.records}. Export shorter periods.`,
  'pdf-unavailable': 'a PDF cannot be read here.',
  'tax-statement': 'this is a list of tax lines for Hometax, not a history of trades.',
  'domestic-only':
    "this is a history of Korean shares, with no US trade. Export the broker's overseas history.",
  'damaged-backup': 'the backup is damaged.',
  'newer-backup': 'the backup is from a newer version. Update Seohak.',
};

const PROBLEMS: Record<ProblemReason, string> = {
  'unknown-type': 'is an unknown word',
  'bad-date': 'is not a date',
  'future-date': 'is in the future',
  'bad-number': 'is not a number',
  'bad-ratio': 'is not a ratio such as 10:1',
  'missing-value': 'is missing',
  negative: 'is negative',
  shifted: 'it has more cells than the header; a value with a separator in it may need quotes',
  'amount-mismatch': 'does not match quantity × price',
  unpaired: 'the other half of this split is not in the file',
  'no-dividend': 'this tax belongs to no dividend in the file',
  'no-fraction': 'this cash is for a fraction of a share that is not held',
  'out-of-range': 'is out of range',
};

const SKIPS: Record<SkipReason, string> = {
  cash: 'cash',
  foreign: 'non-US',
  unfilled: 'unfilled order',
  'not-shares': 'option or other asset',
  'no-holding': 'watch-only',
  'older-snapshot': 'older snapshot',
  'left-out': 'left out',
};

export const UNREAD_ROWS =
  'the figures would be wrong without these rows. Correct them, or pass --leave-out.';

export function describeProblem({ row, reason, column, value }: Problem): string {
  const subject = [column, value && JSON.stringify(value)].filter(Boolean).join(' ');
  return `row ${row} was not imported: ${`${subject} ${PROBLEMS[reason]}`.trim()}.`;
}

export function describeMapping(header: string[], guess: ColumnMapping): string[] {
  const pairs = Object.entries(guess).map(([field, name]) => `${field}=${name}`);
  return [
    `the layout is not recognised. Its columns are ${header.map((name) => JSON.stringify(name)).join(', ')}.`,
    pairs.length > 0
      ? `accept the guess with --map auto, or correct it: --map ${JSON.stringify(pairs.join(','))}`
      : 'name them with --map "date=…,type=…,symbol=…,quantity=…,price=…"',
  ];
}

export function describeQuestion(question: Question | SpellingQuestion): string {
  switch (question.kind) {
    case 'date-order': {
      const choices = question.readings.map(({ order, date }) => `--date-order ${order} (${date})`);
      return `the date ${JSON.stringify(question.example)} is ambiguous. Pass ${choices.join(' or ')}.`;
    }
    case 'decimal-mark':
      return `the number ${JSON.stringify(question.example)} is ambiguous. Pass --decimal-mark point or --decimal-mark comma.`;
    case 'security': {
      const { symbol, isin, name } = question.security;
      return `which security is this? Pass --symbol ${JSON.stringify(`${isin || symbol || name}=TICKER`)}${(isin || symbol) && name ? ` for ${JSON.stringify(name)}` : ''}, or --leave-out.`;
    }
    case 'opening':
      return `the history starts midway: ${toPlain(question.quantity)} ${question.symbol} were already held on ${question.date}, unless a split is missing. Add the earlier file, pass their opening cost with --opening ${question.symbol}=PRICE[@RATE], or --leave-out.`;
    case 'shares-in':
      return `${toPlain(question.quantity)} ${question.symbol} came in on ${question.date} without a purchase. Pass --transfer ${question.symbol}=ACCOUNT, --opening ${question.symbol}=PRICE[@RATE], or --leave-out.`;
    case 'shares-out':
      return `${toPlain(question.quantity)} ${question.symbol} went out on ${question.date} without a sale. Pass --transfer ${question.symbol}=ACCOUNT, or --leave-out.`;
    case 'ratio':
      return `the ratio of ${question.symbol}'s split on ${question.date} is unclear. Pass --split ${question.symbol}=NEW:OLD, or --leave-out.`;
    case 'restated':
      return `${question.symbol} split ${question.ratio.ratio_new}:${question.ratio.ratio_old} on ${question.date}. Do the older lots already count that split? Pass --restated ${question.symbol}=yes or --restated ${question.symbol}=no.`;
  }
}

/** What the app's preview would show, apart from the holdings. */
export function describePlan(plan: Plan): string[] {
  const skipped = Object.entries(SKIPS).flatMap(([reason, word]) => {
    const count = plan.skipped[reason as SkipReason];
    return count ? [`${count} ${word}`] : [];
  });
  return [
    ...plan.problems.map(describeProblem),
    ...(skipped.length > 0 ? [`rows skipped: ${skipped.join(', ')}.`] : []),
    ...(plan.duplicates.length > 0 ? [`entries already there: ${plan.duplicates.length}.`] : []),
    ...plan.addedSplits.map(
      ({ symbol, ratio_new, ratio_old, purchased_on }) =>
        `${symbol}'s known ${ratio_new}:${ratio_old} split of ${purchased_on} was applied, though the file does not list it.`,
    ),
    ...plan.balances
      .filter(({ agrees }) => !agrees)
      .map(
        ({ symbol, date, stated, counted }) =>
          `the file's balance of ${symbol} on ${date} is ${toPlain(stated)}, but its rows come to ${toPlain(counted, 6)}.`,
      ),
    ...plan.impossibleRates.map(
      ({ row, value }) =>
        `row ${row}: ${value} cannot be a dollar's price in won, so it is not counted.`,
    ),
    ...plan.overlappedOpenings.map(
      (symbol) => `${symbol} has an opening position that may count these shares a second time.`,
    ),
  ];
}
