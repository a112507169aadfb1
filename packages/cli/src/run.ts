import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { usTradeDate } from '@seohak/contract';
import { exDatesOfRecordedSplits, writeLedgerFile } from '@seohak/importers';
import { baseRates, readAccounts, readLoadedRates, replay } from '@seohak/ledger';
import { type Input, readInput, readRateInput, withFile } from './input';
import type { ReportOptions } from './options';
import { buildReport } from './report';
import { Session } from './session';
import { formatReport } from './tables';

/** What the command prints. Paths are relative to `folder`. Rejects with a `Refusal`. */
export async function runReport(
  files: string[],
  options: ReportOptions,
  folder: string,
): Promise<{ output: string; warning: string }> {
  const now = new Date();
  const rates = options.rates ? await readRateInput(options.rates, folder, options) : [];
  const inputs: Input[] = [];
  for (const name of files)
    inputs.push(await readInput(name, folder, options, usTradeDate(now.getTime())));
  const session = new Session(options, now.toISOString());
  await session.importAll(inputs);

  const { entries, documents, providerSplits, notices, unreadRows } = session;
  const ledger = replay(entries, {
    accounts: readAccounts(documents),
    rates: baseRates([{ source: 'official', rows: rates }, readLoadedRates(documents)]),
    splits: options.knownSplits ? providerSplits : exDatesOfRecordedSplits(entries),
  });
  const report = buildReport(ledger, documents, options.method, notices);
  const { export: target } = options;
  if (target)
    await withFile(target, () =>
      writeFile(resolve(folder, target), writeLedgerFile(ledger), { flag: 'wx' }),
    );
  return {
    output: options.json ? `${JSON.stringify(report, null, 2)}\n` : formatReport(report),
    warning:
      unreadRows > 0
        ? `warning: the figures leave out ${unreadRows} unreadable row(s); see the notices.\n`
        : '',
  };
}
