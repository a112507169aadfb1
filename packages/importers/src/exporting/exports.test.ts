import { read, utils } from '@e965/xlsx';
import { addDays, BLANK_ENTRY, type Entry } from '@seohak/contract';
import {
  accountKey,
  baseRates,
  blankAccount,
  type RateTable,
  replay,
  taxBook,
  taxYear,
} from '@seohak/ledger';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  hometaxBlockers,
  openFile,
  planRestore,
  writeBackup,
  writeHometaxRows,
  writeLedgerFile,
} from '../index';
import { Device, fixture, imported, NOW, STORY_RATES } from '../testing/device';

const STAMP = { created_at: NOW, updated_at: NOW, deleted: false };
const ACCOUNTS = [
  null,
  '00000000-0000-4000-8000-000000000001',
  '00000000-0000-4000-8000-000000000002',
];
const digits = (max: number, places: number) =>
  fc
    .integer({ min: 1, max })
    .map((units) => String(Number((units / 10 ** places).toFixed(places))));
const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 2 });
const words = fc.oneof(
  fc.constantFrom(
    '=SUM(A1)',
    "'=x",
    '+82',
    '-',
    '@me',
    '한글, "따옴표"\n둘째 줄',
    'a, "b"',
    '🤓;|\t.',
  ),
  fc.stringMatching(/^[!-~][ -~]{0,9}[!-~]$/),
);

const trade = {
  quantity: digits(99_000_000, 6),
  unit_price_usd: digits(9_000_000, 4),
  hasTotal: fc.boolean(),
  fee_usd: maybe(digits(999, 2)),
  rate: maybe(digits(150_000, 2)),
  base_rate: maybe(digits(150_000, 2)),
};
const entryFields = fc.oneof(
  {
    weight: 6,
    arbitrary: fc
      .record({ kind: fc.constantFrom('buy', 'buy', 'sell', 'opening'), ...trade })
      .map(({ hasTotal, ...fields }) => ({
        ...fields,
        amount_usd: hasTotal
          ? String(Math.ceil(Number(fields.quantity) * Number(fields.unit_price_usd) * 100) / 100)
          : null,
      })),
  },
  fc.record({
    kind: fc.constant('dividend'),
    amount_usd: digits(99_999, 2),
    tax_usd: maybe(digits(999, 2)),
  }),
  fc.record({
    kind: fc.constant('split'),
    ratio_new: fc.constantFrom(1, 3, 7),
    ratio_old: fc.constantFrom(2, 10),
  }),
  fc.record({ kind: fc.constant('transfer'), quantity: digits(9_000_000, 6) }),
  fc.record({ kind: fc.constant('rename'), to_symbol: fc.constant('NEW') }),
);
const common = fc.record({
  symbol: fc.constantFrom('ZZZ', 'BRK.B', 'NVDA'),
  day: fc.nat(60),
  account: fc.nat(2),
  note: maybe(words),
});
const account = fc.record({
  name: words,
  broker: fc.constantFrom(null, 'toss', 'kiwoom', 'schwab'),
  methods: fc.constantFrom({}, { 2024: 'average' }, { 2025: 'average', 2026: 'fifo' }),
});

const devices = fc
  .tuple(fc.array(fc.tuple(entryFields, common), { minLength: 1, maxLength: 30 }), account, account)
  .map(([rows, ...accounts]) => {
    const device = new Device();
    device.rates = Array.from({ length: 800 }, (_, day) => [
      addDays('2024-11-01', day),
      String(1300 + day),
    ]);
    device.splits.set('ZZZ', [{ date: '2025-06-02', ratio_new: 4, ratio_old: 1 }]);
    accounts.forEach((settings, index) =>
      device.documents.set(accountKey(ACCOUNTS[index + 1]!), { ...blankAccount(''), ...settings }),
    );
    device.entries = rows.map(([fields, { symbol, day, account: index, note }], sequence) => ({
      ...BLANK_ENTRY,
      ...STAMP,
      ...fields,
      id: `00000000-0000-4000-8000-${String(sequence).padStart(12, '0')}`,
      symbol,
      purchased_on: addDays('2024-11-04', day * 9),
      sequence,
      account_id: ACCOUNTS[index]!,
      to_account_id: fields.kind === 'transfer' ? ACCOUNTS[(index + 1) % 3]! : null,
      note,
    }));
    return device;
  });

describe('the ledger file', () => {
  it('imports back to the same figures and notes, with no rates or splits at hand', async () => {
    await fc.assert(
      fc.asyncProperty(devices, async (source) => {
        const target = new Device();
        target.rates = [];
        const plan = await target.import(writeLedgerFile(source.ledger));
        expect(plan.problems).toEqual([]);
        expect(target.figures()).toEqual(source.figures());
        const notes = ({ entries }: Device) => entries.flatMap(({ note }) => note ?? []).sort();
        expect(notes(target)).toEqual(notes(source));
        expect((await target.import(writeLedgerFile(target.ledger))).entries).toEqual([]);
      }),
      { seed: 7, numRuns: 150 },
    );
  });

  it('opens in Excel as Korean, with formulas as text', async () => {
    const { device } = await imported(
      'date,type,symbol,quantity,price,account,note\n2025-01-02,buy,ZZZ,1,5,@키움,=1+1',
    );
    const file = Buffer.from(writeLedgerFile(device.ledger));
    expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(file.toString()).toMatch(/,'@키움,.*,'=1\+1,/);
  });

  it.each(['sample', 'estimated'] as const)('holds no %s rate', async (source) => {
    const { device } = await imported(fixture('brokers/kiwoom-history-cp949.csv'));
    const ledger = replay(device.entries, { rates: baseRates([{ source, rows: STORY_RATES }]) });
    expect(Buffer.from(writeLedgerFile(ledger)).toString()).not.toMatch(/1335\.7|1413/);
  });
});

async function restore(bytes: Uint8Array, target: Device, watchlist: string[] = []) {
  const file = await openFile(bytes);
  if (file.type !== 'backup') throw new TypeError(file.type);
  const restoration = planRestore(
    file.backup,
    { watchlist, entries: target.entries, documents: target.documents },
    { importId: crypto.randomUUID(), now: NOW },
  );
  target.save({
    documents: restoration.documents,
    entries: restoration.entries.map((entry): Entry => ({ ...entry, ...STAMP })),
  });
  return restoration;
}

it('a backup restores every entry, document and watched symbol, once', async () => {
  await fc.assert(
    fc.asyncProperty(devices, async ({ entries, documents }) => {
      const bytes = writeBackup({ entries, documents, watchlist: ['TSLA', 'AAPL'] }, NOW);
      const target = new Device();
      expect((await restore(bytes, target, ['AAPL'])).watchlist).toEqual(['TSLA']);
      expect(target.entries.map((entry) => ({ ...entry, import_id: null }))).toEqual(entries);
      expect([...target.documents]).toEqual(expect.arrayContaining([...documents]));
      expect(await restore(bytes, target, ['AAPL', 'TSLA'])).toMatchObject({
        entries: [],
        documents: [],
        alreadyThere: entries.length,
      });
    }),
    { seed: 7, numRuns: 40 },
  );
});

describe("release 1's", () => {
  const FIGURES = {
    holdings: [
      ['AAPL', '0.123456', '27.78', '37014'],
      ['META', '4', '800.00', '960000'],
      ['NVDA', '50', '4250.00', '5676725'],
    ],
    realized: '8250.00',
    dividends: '2.00',
    tax: [[2024, '12525234', '2005040', '200500']],
  };

  it('ledger file still opens, and gives its entries the same ids', async () => {
    const { device } = await imported(fixture('release-1/ledger.csv'));
    expect(device.figures()).toMatchObject(FIGURES);
    const restored = new Device();
    await restore(fixture('release-1/backup.json'), restored);
    expect(device.entries.map(({ id }) => id).sort()).toEqual(
      restored.entries.map(({ id }) => id).sort(),
    );
  });

  it('backup still opens', async () => {
    const device = new Device();
    expect((await restore(fixture('release-1/backup.json'), device)).watchlist).toEqual([
      'NVDA',
      'BRK.B',
    ]);
    expect(device.figures()).toMatchObject(FIGURES);
    expect(device.documents.get('tax/year/2024/otherGain')).toBe('100000');
  });
});

describe('the Hometax rows', () => {
  const sheet = (bytes: Uint8Array) =>
    utils.sheet_to_json(read(bytes).Sheets['자료']!, { header: 1, defval: '' });
  async function linesWith(tables: RateTable[]) {
    const { device } = await imported(fixture('brokers/kiwoom-history-cp949.csv'));
    return taxYear(taxBook(replay(device.entries, { rates: baseRates(tables) })), 2024).lines;
  }

  it('equal the reference sheet, cell for cell', async () => {
    const lines = await linesWith([{ source: 'official', rows: STORY_RATES }]);
    expect(sheet(await writeHometaxRows(lines))).toEqual(
      sheet(fixture('brokers/hometax-upload.xlsx')),
    );
  });

  it.each<[string, RateTable[]]>([
    ['sampleRate', [{ source: 'sample', rows: STORY_RATES }]],
    ['estimatedRate', [{ source: 'estimated', rows: STORY_RATES }]],
    ['missingRate', []],
  ])('are refused for %s', async (blocker, tables) => {
    const lines = await linesWith(tables);
    expect(hometaxBlockers(lines)).toEqual([blocker]);
    await expect(writeHometaxRows(lines)).rejects.toThrow(blocker);
  });
});
