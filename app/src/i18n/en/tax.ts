import type { tax as ko } from '../ko/tax';

const RIA_OUTSIDE_HELP =
  'Purchases less sales, by settlement date, of Korea-listed ETFs and ETNs on foreign indices, foreign equity funds, and foreign shares not recorded here.';

function shares(quantity: string): string {
  return quantity === '1' ? '1 share' : `${quantity} shares`;
}

export const tax: typeof ko = {
  title: 'Capital gains tax',
  shortTitle: 'Tax',
  defaultAccount: 'Default account',
  unnamedAccount: 'Unnamed account',
  chooseYear: 'Choose a year',
  year: (year) => String(year),
  methods: { fifo: 'FIFO', average: 'Moving average' },
  doubts: {
    missingRate: {
      badge: 'No rate',
      message:
        'A trade has no base rate for its settlement date. Type it on the trade, or load a file of rates.',
    },
    oversold: {
      badge: 'No purchase',
      message: 'A sale is larger than what was held. Record the missing purchase or split.',
    },
    sampleRate: {
      badge: 'Sample rate',
      message: 'Trades without a base rate of their own use sample rates. Do not file with them.',
    },
    estimatedRate: {
      badge: 'Estimated rate',
      message: 'Some base rates are estimated from European Central Bank (ECB) rates.',
    },
    provisionalRate: {
      badge: 'Provisional rate',
      message: 'A settlement day’s rate is not out yet, so the latest one stands in.',
    },
    openingPosition: {
      badge: 'Opening position',
      message:
        'Some cost is estimated from an opening position’s average price and rate, or the rate of its date.',
    },
    holidaySettlement: {
      badge: 'Estimated date',
      message: 'A holiday makes a settlement date uncertain. Correct it if your broker’s differs.',
    },
    assumedMethod: {
      badge: 'FIFO assumed',
      message: 'FIFO is assumed for an account whose method is unknown.',
    },
    sameDayRepurchase: {
      badge: 'Same-day repurchase',
      message: 'Shares were bought back on the day of a sale. Some brokers average them in first.',
    },
    unconfirmedRules: {
      badge: 'Rules unconfirmed',
      message: 'This year’s rules are not confirmed. The current rate and allowance are assumed.',
    },
  },
  typed: {
    otherGain: {
      title: 'Gain at other brokers',
      help: 'Add up the taxable gains on the statements of brokers that are not recorded here, before the allowance.',
    },
    hedgeDeduction: {
      title: 'Currency hedge deduction',
      help: 'The deduction that your broker reports for dollars sold forward. Up to ₩5,000,000 counts.',
    },
    riaOutside1: { title: 'Other net purchases, Jan–May', help: RIA_OUTSIDE_HELP },
    riaOutside2: { title: 'Other net purchases, Jun–Jul', help: RIA_OUTSIDE_HELP },
    riaOutside3: { title: 'Other net purchases, Aug–Dec', help: RIA_OUTSIDE_HELP },
    otherIncome: {
      title: 'Other interest and dividends',
      help: 'Income that is not recorded here, such as bank interest and Korean dividends, before tax.',
    },
  },

  estimate: 'Estimated tax, with local tax',
  basis: (filedIn) => `Filed in May ${filedIn} · Settlement-day rates`,
  gain: 'Taxable gain',
  otherGainIncluded: (amount) => `Includes ${amount} at other brokers`,
  allowance: 'Allowance',
  riaDeduction: 'RIA deduction',
  base: 'Tax base',
  national: (rate) => `National tax, ${rate}`,
  local: (rate) => `Local tax, ${rate}`,
  dueBy: (date) => `Due ${date}`,
  deferrable: (amount) => `Up to ${amount} of it may be paid two months later`,
  allowanceLeft: 'Allowance left',
  allowanceUsed: 'Share of the allowance used',
  lossIncluded: 'Includes the year’s net loss, which does not carry over.',
  noTaxDue: 'No tax due. The duty to file remains in a year with sales.',
  cannotCompute: 'The tax cannot be worked out',
  showLines: 'See the sales',
  loadRates: 'Load a file of rates',
  ratesFailed: 'Base rates could not be fetched.',
  provisional: 'Provisional inputs',
  disclaimer: 'This is an estimate. Compare it with your broker’s tax statement before you file.',
  exportForFiling: 'Export for filing',

  askBroker: (account) => `Which broker holds “${account}”?`,
  askBrokerWhy: 'Brokers work out cost in different ways. FIFO is assumed for now.',
  chooseBroker: 'Choose the broker',
  chooseMethod: 'Choose the method',
  methodHelp: (year) => `Choose the one on your broker’s tax statement. It applies from ${year}.`,
  methodDetails: {
    fifo: 'The oldest shares are sold first',
    average: 'Shares cost the average won paid for them',
  },
  byAccount: 'Gain by account',

  typedTitle: 'Amounts you type',
  notTyped: 'None',
  amount: 'Amount',
  sign: 'Sign',
  signs: { gain: 'Gain', loss: 'Loss', bought: 'Net bought', sold: 'Net sold' },
  emptyClears: 'Leave it empty to clear the amount.',
  notWholeWon: 'Enter a whole number of won.',
  negative: 'It cannot be below zero.',
  tooLarge: 'That amount is too large.',
  riaTitle: 'Reshoring account (RIA)',
  riaSetUp: 'If you sold through one, mark that account as an RIA',
  riaGain: 'RIA gain, weighted',
  riaProceeds: 'RIA proceeds, weighted',
  riaOutside: 'Net purchases elsewhere, weighted',
  riaNote: 'Claim it with your return. Withdrawing principal within a year repays the tax.',

  lineCount: (count) => (count === '1' ? '1 sale' : `${count} sales`),
  linesOf: (year) => `Sales of ${year}`,
  linesHeading: 'By settlement date, cut to whole won',
  noLines: 'No sale settled in this year',
  noLinesHelp: 'Record a sale to compare it with your broker’s statement line by line.',
  recordSale: 'Record sale',
  allAccounts: 'All',
  proceeds: 'Proceeds',
  cost: 'Cost',
  expenses: 'Expenses',
  notRealized: 'It differs from realised P/L, as it counts settlement-day rates and fees.',
  shares,
  soldOn: (date, rate) => `Sold ${date} · Rate ${rate}`,
  acquiredOn: (date) => `Acquired ${date}`,

  whatIf: 'What if I sell?',
  whatIfHolding: 'See how a sale would change your tax',
  countsIn: (year) => `A sale now counts in ${year}`,
  lastTradeDate: (date, year) => `Sell by ${date}, US time, for it to count in ${year}`,
  checkNotice: 'Check your broker’s notice for the last trading date.',
  realizesLoss: (amount) => `Realises a ${amount} loss`,
  taxChangeOf: (amount) => `Tax ${amount}`,
  noLosses: 'No sale would lower your tax right now.',
  eachAlone: 'Each is worked out on its own.',
  tryQuantity: 'Try any holding and quantity',
  holding: 'Holding',
  account: 'Account',
  quantity: 'Quantity',
  price: 'Price (USD)',
  held: (quantity) => `${shares(quantity)} held`,
  allShares: 'All',
  fitsAllowance: (quantity) => `${quantity} within the allowance`,
  savesMost: (quantity) => `${quantity} for the largest saving`,
  noneFit: 'No shares fit in the allowance.',
  badQuantity: 'Enter a number above zero.',
  moreThanHeld: 'That is more than you hold.',
  currentPrice: 'Empty uses the current price.',
  noPrice: 'There is no current price. Enter one.',
  noRate: 'The current exchange rate has not arrived. Check your connection.',
  taxChange: (year) => `Change in ${year} tax`,
  saleGain: 'Taxable gain on this sale',
  taxNow: 'Estimated tax now',
  taxAfter: 'After the sale',
  settlesOn: 'Settles on',
  whatIfBasis: (rate) =>
    `An estimate that takes the current rate, ${rate}, for the settlement day’s, and leaves out the sale’s commission.`,
  repurchaseWarning:
    'This account uses moving average. At some brokers, buying back the same day shrinks the loss.',
  nothingHeld: 'You hold nothing to sell',
  recordPurchase: 'Record purchase',
};
