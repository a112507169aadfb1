import type { questions as ko } from '../ko/import-questions';

const shares = (quantity: string, name: string): string =>
  `${quantity} ${name} ${quantity === '1' ? 'share' : 'shares'}`;

export const questions: typeof ko = {
  position: (index, total) => `Question ${index} of ${total}`,
  previous: 'Previous',
  skip: 'Skip',
  skipAll: 'Skip all',
  security: (name) => ({
    heading: 'Which security is this?',
    lead: `The file calls it “${name}”. Your answer is remembered. Skip it if it is not a US stock.`,
  }),
  opening: (name, date, quantity) => ({
    heading: `What did ${shares(quantity, name)} cost?`,
    lead: `You already held them on ${date}. Importing the earlier period first gives a more exact tax.`,
  }),
  'shares-in': (name, date, quantity) => ({
    heading: `Where did ${shares(quantity, name)} come from?`,
    lead: `They arrived on ${date} without a purchase. Shares from your own account keep their cost.`,
  }),
  'shares-out': (name, date, quantity) => ({
    heading: `Where did ${shares(quantity, name)} go?`,
    lead: `They left on ${date} without a sale. If you skip this, they stay in this account.`,
  }),
  ratio: (name, date) => ({
    heading: `What was ${name}'s split ratio?`,
    lead: `The number of shares changed on ${date}, and the file does not show the ratio.`,
  }),
  split: (name, date, before, after) => ({
    heading: `Do your ${name} lots already count the split?`,
    lead: `On ${date}, the shares split ${after} for ${before}. How does the file list the earlier trades?`,
  }),
  asTraded: { title: 'As they were traded', subtitle: 'The split is applied to them' },
  restated: { title: 'Already restated', subtitle: 'Quantities are taken as written' },
  searchSymbol: 'Search',
  ticker: 'Or type the ticker',
  tickerHint: 'A delisted one is fine.',
  tickerError: 'Type it like AAPL or BRK.B.',
  price: 'Average price, as of that day',
  priceError: 'Enter a price in dollars.',
  rate: 'Average exchange rate (optional)',
  rateHint: "If empty, that day's base rate is used.",
  rateError: 'Enter the won paid for a dollar, such as 1,350.',
  sharesBefore: 'Shares before',
  sharesAfter: 'Shares after',
  ratioHint: 'If one share became ten, enter 1 and 10.',
  termError: 'Enter a whole number of 1 or more.',
  fromAccount: 'From account',
  toAccount: 'To account',
  orCost: 'Or enter their cost',
};
