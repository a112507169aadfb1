import { readFileSync } from 'node:fs';
import type { Entry } from '@seohak/contract';
import {
  baseRates,
  type CostMethod,
  type DatedValue,
  holdingsOf,
  type KnownSplit,
  type Ledger,
  readAccounts,
  replay,
  taxBook,
  taxYear,
  taxYears,
  toFixed,
  toPlain,
} from '@seohak/ledger';
import { pdfText } from '../files/pdf-text';
import {
  type AccountChoice,
  type AnswerSource,
  guessMapping,
  mappedLayout,
  openFile,
  type OpenQuestions,
  type Plan,
  planImport,
  type Planned,
  readStatement,
  type SpellingAnswers,
  type SpellingQuestion,
  type StoredDocument,
  suggestAccount,
} from '../index';

export const NOW = '2027-01-06T00:00:00.000Z';
/** The base rates of the days on which the fixtures' story settles. */
export const STORY_RATES: DatedValue[] = [
  ['2024-03-07', '1335.70'],
  ['2024-05-31', '1376.50'],
  ['2024-07-01', '1382.40'],
  ['2024-12-05', '1413.00'],
];

export function fixture(path: string): Buffer {
  return readFileSync(new URL(`../../fixtures/${path}`, import.meta.url));
}

export function fixtureText(path: string): string {
  return new TextDecoder(path.includes('cp949') ? 'euc-kr' : 'utf-8').decode(fixture(path));
}

interface Choices extends SpellingAnswers {
  account?: AccountChoice;
  answers?: AnswerSource;
}

/** One user's data, driven through the package's public interface as the app drives it. */
export class Device {
  entries: Entry[] = [];
  documents = new Map<string, unknown>();
  splits = new Map<string, KnownSplit[]>();
  rates = STORY_RATES;
  private sequence = 0;

  async plan(
    content: Uint8Array | string,
    choices: Choices = {},
  ): Promise<Planned | SpellingQuestion> {
    const file = await openFile(content, pdfText);
    if (file.type !== 'history') throw new TypeError(`Expected a history, not ${file.type}`);
    const layout = file.layout ?? mappedLayout(guessMapping(file.table.header));
    const statement = await readStatement(file.table, layout, {
      ...choices,
      today: NOW.slice(0, 10),
    });
    if ('kind' in statement) return statement;
    this.sequence += 1_000_000;
    return planImport(statement, {
      entries: this.entries,
      documents: this.documents,
      providerSplits: () => this.splits,
      account:
        choices.account ??
        (layout.broker ? suggestAccount(this.documents, layout.broker, 'ko') : { id: 'default' }),
      answers: choices.answers ?? (() => undefined),
      importId: crypto.randomUUID(),
      firstSequence: this.sequence,
      now: NOW,
    });
  }

  async questions(
    content: Uint8Array | string,
    choices?: Choices,
  ): Promise<OpenQuestions['questions']> {
    const planned = await this.plan(content, choices);
    return 'questions' in planned ? planned.questions : [];
  }

  async import(content: Uint8Array | string, choices?: Choices): Promise<Plan> {
    const planned = await this.plan(content, choices);
    if (!('plan' in planned))
      throw new Error(
        JSON.stringify(planned, (_, value: unknown) =>
          typeof value === 'bigint' ? String(value) : value,
        ),
      );
    this.save(planned.plan);
    return planned.plan;
  }

  save({
    entries,
    documents,
  }: {
    entries: readonly Entry[];
    documents: readonly StoredDocument[];
  }): void {
    this.entries = this.entries.concat(entries);
    for (const { key, value } of documents) this.documents.set(key, value);
  }

  get ledger(): Ledger {
    const rates = baseRates([{ source: 'official', rows: this.rates }]);
    return replay(this.entries, {
      accounts: readAccounts(this.documents),
      rates,
      splits: this.splits,
    });
  }

  get shares(): Record<string, string> {
    return Object.fromEntries(
      holdingsOf(this.ledger).open.map(({ symbol, quantity }) => [symbol, toPlain(quantity, 6)]),
    );
  }

  /** Every figure that an import must get right, as text. */
  figures(method?: CostMethod): Record<string, unknown> {
    const { ledger } = this;
    const { open, realized, dividends, withheld, fees } = holdingsOf(ledger);
    const book = taxBook(ledger, method);
    const won = (value: Parameters<typeof toFixed>[0] | null = null): string | null =>
      value === null ? null : toFixed(value, 0);
    return {
      holdings: open.map(({ symbol, quantity, cost, paidKrw }) => [
        symbol,
        toPlain(quantity, 6),
        toFixed(cost, 2),
        won(paidKrw),
      ]),
      realized: toFixed(realized, 2),
      dividends: toFixed(dividends, 2),
      withheld: toFixed(withheld, 2),
      fees: toFixed(fees, 2),
      tax: taxYears(book).map((year) => {
        const { gain, assessment } = taxYear(book, year);
        return [year, won(gain), won(assessment?.national), won(assessment?.local)];
      }),
    };
  }
}

export async function imported(
  content: Uint8Array | string,
  choices?: Choices,
): Promise<{ device: Device; plan: Plan }> {
  const device = new Device();
  return { device, plan: await device.import(content, choices) };
}
