import type { exporting as ko } from '../ko/export';

export const exporting: typeof ko = {
  title: 'Export',
  failed: 'The file could not be made. Please try again.',
  ledger: {
    title: 'Ledger file',
    about: 'Every entry, as a CSV that opens in Excel. Importing it gives the same figures.',
    empty: 'There are no entries to export yet.',
    button: 'Export CSV',
  },
  backup: {
    title: 'Full backup',
    about:
      'Entries, watchlist, accounts and tax settings in one file. It needs no sign-in, and Import restores it.',
    button: 'Make a backup',
  },
  hometax: {
    title: 'Tax lines for Hometax',
    about:
      "In the column order of Hometax's 주식 양도소득 명세. Paste the rows into the official template, and check the codes and amounts against your broker's statement.",
    noSales: "Once you have a sale, this makes the rows to paste into Hometax's template.",
    button: (lines) => `Export xlsx (${lines} ${lines === '1' ? 'row' : 'rows'})`,
    loadRates: 'Load a base rate file',
    ratesHint:
      "Load a file with the columns date and rate, holding each settlement day's 매매기준율, or type the base rate into each entry.",
    estimated:
      'Dates and costs that come from an opening position are estimates. Replace them with the real ones.',
    assumedMethod: 'Accounts whose method is unknown are counted first in, first out.',
    blockers: {
      oversold: 'A sale is larger than the holding. Record the missing purchase first.',
      missingRate: 'Some trades have no base rate.',
      sampleRate: 'Some trades use sample rates, which cannot go into a return.',
      estimatedRate: 'Some trades use European Central Bank rates, which cannot go into a return.',
      provisionalRate: "Some trades still lack their settlement day's base rate.",
    },
  },
};
