import type { dividends as ko } from '../ko/dividends';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export const dividends: typeof ko = {
  title: 'Dividends',
  waiting: (count) => `${count} to confirm`,
  received: (year) => `Received in ${year}, after tax`,
  gross: 'Before tax',
  withheld: 'Withheld abroad',
  koreanTax: 'Korean withholding, estimated',
  month: (month) => MONTHS[month - 1] ?? '',
  chart: (months) => `Dividends by month, after tax: ${months}`,
  history: 'By month',
  withheldOf: (amount) => `Tax ${amount}`,
  record: 'Record dividend',
  empty: 'No dividends in this year',
  emptyHelp: 'Record a dividend or import your broker’s history to see them by month.',

  threshold: 'Financial income threshold',
  outOf: (threshold) => `of ${threshold}`,
  roomLeft: (amount) => `${amount} to go. Income counts before tax.`,
  passed: (amount) => `${amount} over. It joins your income tax return next May.`,
  paidAbroad: 'Dividends paid into a foreign broker may be reportable at any size.',
  missingRate: 'A dividend has no base rate for the day it arrived. Type it on that dividend.',
  rateDoubts: {
    provisional: 'The rate of a payment day is not out yet, so the latest one stands in.',
    estimated: 'Won amounts are estimated from European Central Bank (ECB) rates.',
    sample: 'Won amounts use sample rates.',
  },

  proposalsHelp:
    'Each is recorded on its ex-date with 15% withheld. You can correct the date and amount later.',
  proposal: (exDate, quantity, perShare) => `Ex-date ${exDate}\n${quantity} × ${perShare}`,
  confirm: 'Record',
  dismissOne: (symbol, exDate) => `Skip the ${symbol} dividend of ${exDate}`,
  confirmAll: 'Record all',
  confirmAllQuestion: (count) => `Record ${count} dividends?`,
  decemberLeftOut: 'Those of December stay, for you to say in which year each arrived.',
  arrivalQuestion: 'When did it arrive?',
  arrivalHelp:
    'A December dividend may be paid in January, and counts in the year it arrives. If it has not arrived, record it later.',
  inDecember: (year) => `December ${year}`,
  inJanuary: (year) => `January ${year} or later`,
  showMore: 'Show more',
  recorded: 'Recorded',
  dismissed: 'Skipped',
  undo: 'Undo',
  sampleNote: 'Dividends are not proposed from sample data.',
  fetchFailed: 'New dividends could not be fetched.',
};
