import {
  type Answer,
  type ColumnMapping,
  DATE_ORDERS,
  keyOf,
  MAPPED_FIELDS,
  readRatio,
  type SpellingAnswers,
  tickerOf,
} from '@seohak/importers';
import { COST_METHODS, type CostMethod, isWonRate, parseTypedNumber, ZERO } from '@seohak/ledger';
import { Command, InvalidArgumentError, Option } from 'commander';

/** Answers by the `keyOf` of what they are about. */
type Answers = Map<string, Answer>;

export interface ReportOptions extends SpellingAnswers {
  method?: CostMethod;
  rates?: string;
  json?: boolean;
  export?: string;
  knownSplits?: boolean;
  account?: string;
  map?: ColumnMapping;
  symbol?: Answers;
  opening?: Answers;
  transfer?: Answers;
  split?: Answers;
  restated?: Answers;
  leaveOut?: boolean;
}

function answerOption(
  flags: string,
  description: string,
  read: (value: string) => Answer | null,
): Option {
  return new Option(flags, description).argParser((pair: string, earlier: Answers | undefined) => {
    const [, subject, value] = /^(.+)=(.+)$/.exec(pair) ?? [];
    const answer = value ? read(value.trim()) : null;
    if (!subject || !answer)
      throw new InvalidArgumentError(`Write it as ${/<(.*)>/.exec(flags)?.[1]}: ${description}.`);
    return new Map(earlier).set(keyOf(subject), answer);
  });
}

function readCost(text: string): Answer | null {
  const [price = null, rate] = text.split('@').map(parseTypedNumber);
  if (price === null || price < ZERO || rate === null || (rate !== undefined && !isWonRate(rate)))
    return null;
  return { cost: { price, rate: rate ?? null } };
}

function readMapping(text: string, earlier: ColumnMapping | undefined): ColumnMapping {
  const mapping = { ...earlier };
  if (text === 'auto') return mapping;
  for (const pair of text.split(/,(?=\s*\w+=)/)) {
    const [, name = '', header = ''] = /^\s*(\w+)=(.*)$/.exec(pair) ?? [];
    const field = MAPPED_FIELDS.find((known) => keyOf(known) === keyOf(name));
    if (!field) throw new InvalidArgumentError(`The fields are ${MAPPED_FIELDS.join(', ')}.`);
    mapping[field] = header;
  }
  return mapping;
}

const ANSWERS = [
  new Option('--account <name>', 'put every file into this account'),
  new Option(
    '--map <field=header,…>',
    'columns of an unknown table, over the guessed ones; "auto" takes the guess',
  ).argParser(readMapping),
  new Option('--date-order <order>', 'how to read 03/04/2024').choices(DATE_ORDERS),
  new Option('--decimal-mark <mark>', 'how to read 1.234').choices(['point', 'comma']),
  answerOption('--symbol <NAME=TICKER>', 'the ticker for a name or ISIN', (text) => {
    const symbol = tickerOf(text);
    return symbol ? { symbol } : null;
  }),
  answerOption(
    '--opening <TICKER=PRICE[@RATE]>',
    'the average cost of shares bought outside the files, and the won paid for a dollar',
    readCost,
  ),
  answerOption(
    '--transfer <TICKER=ACCOUNT>',
    'your other account, for shares moved in or out',
    (name) => ({ account: { name } }),
  ),
  answerOption('--split <TICKER=NEW:OLD>', 'the ratio of a split', (text) => {
    const ratio = readRatio(text);
    return ratio && { ratio };
  }),
  answerOption(
    '--restated <TICKER=yes|no>',
    'whether old lots already count a later split',
    (text) => (/^(yes|no)$/.test(text) ? { restated: text === 'yes' } : null),
  ),
  new Option('--leave-out', 'go on without unreadable rows and unanswered questions'),
];

export function createCommand(): Command {
  const command = new Command('report')
    .description('Works out holdings and Korean capital gains tax from trade histories.')
    .argument('<files...>', 'ledger files, broker exports or backups')
    .addOption(
      new Option(
        '--method <method>',
        "cost method for tax (default: the broker's, else fifo)",
      ).choices(COST_METHODS),
    )
    .option('--rates <file>', 'base rates, as a CSV of date,rate')
    .option('--json', 'print JSON and nothing else')
    .option('--export <file>', 'also write the result as a ledger file, which must not exist yet')
    .option('--known-splits', 'apply every known split of the bundled symbols, as the app does')
    .optionsGroup("Answers to the app's questions:");
  for (const option of ANSWERS) command.addOption(option);
  return command;
}
