import { randomBytes } from 'node:crypto';
import { CFB, read, write } from '@e965/xlsx';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { Device, fixture, imported } from './testing/device';
import { FILE_LIMITS, FileError, openFile } from './index';

const bytes = (text: string) => new TextEncoder().encode(text);
const half = (name: string) =>
  fixture(`brokers/${name}`).subarray(0, fixture(`brokers/${name}`).length / 2);
const SHEET = 'xl/worksheets/sheet1.xml';
const BINARY = 'a binary workbook';
const HEADER = 'date,type,symbol,quantity,price,amount';

/** A small archive whose directory says that its one entry unpacks to more than the limit. */
function oversizedWorkbook() {
  const archive = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(300_000) }));
  archive.writeUInt32LE(FILE_LIMITS.unpackedBytes + 1, archive.indexOf('PK\x01\x02') + 24);
  return archive;
}

function binaryWorkbook(bookType: 'biff5' | 'biff8' = 'biff8') {
  const book = read(fixture('brokers/samsung-history.xlsx'));
  return Buffer.from(write(book, { type: 'array', bookType, bookSST: true }));
}

/** The record after the 20 bytes of the first becomes the one that announces a password. */
function lockedBinaryWorkbook() {
  const book = binaryWorkbook();
  book.writeUInt16LE(0x2f, book.indexOf('0908100000060500', 0, 'hex') + 20);
  return book;
}

it.each<[string, string, () => Uint8Array]>([
  ['no bytes', 'empty', () => bytes('')],
  ['only separators', 'empty', () => bytes(',,,\r\n,,,\r\n')],
  ['only a header', 'no-rows', () => bytes(`${HEADER}\n`)],
  [
    'half a row',
    'cut-off',
    () => bytes(`${HEADER}\n2025-01-02,buy,ZZZ,1,50,\n2025-01-03,buy,ZZZ,1,5`),
  ],
  ['an open quote', 'cut-off', () => bytes(`${HEADER}\n2025-01-02,buy,ZZZ,1,"1,0\n`)],
  ['half a workbook', 'cut-off', () => half('samsung-history.xlsx')],
  ['half a page', 'cut-off', () => half('namuh-overseas-html-cp949.xls')],
  ['half a PDF', 'cut-off', () => half('toss-statement.pdf')],
  ['half of JSON', 'cut-off', () => bytes('{"activities":[{"type":"BUY"')],
  ['a locked workbook', 'encrypted', () => fixture('locked/history.xlsx')],
  ['a locked PDF', 'encrypted', () => fixture('locked/statement.pdf')],
  ['a workbook of Excel 95', 'old-office', () => binaryWorkbook('biff5')],
  ['a locked binary workbook', 'encrypted', lockedBinaryWorkbook],
  ['a letter', 'unrelated', () => bytes('Dear all,\nthe meeting moves to 3 pm.\n')],
  [
    'a picture',
    'unrelated',
    () => Buffer.from('89504e470d0a1a0a0000000d49484452000000010000000108060000001f15c489', 'hex'),
  ],
  ['another archive', 'unrelated', () => zipSync({ 'word/document.xml': bytes('<w/>') })],
  ['other JSON', 'unrelated', () => bytes('{"name":"x"}')],
  ["Hometax's sheet", 'tax-statement', () => fixture('brokers/hometax-upload.xlsx')],
  [
    "KB's domestic history",
    'domestic-only',
    () => fixture('brokers/kb-history-domestic-layout.xlsx'),
  ],
  ['too many bytes', 'too-large', () => new Uint8Array(FILE_LIMITS.bytes + 1)],
  ['too many unpacked bytes', 'too-large-unpacked', oversizedWorkbook],
  [
    'too many rows',
    'too-many-rows',
    () => bytes(`${HEADER}\n${'2025-01-02,buy,Z,1,5,\n'.repeat(FILE_LIMITS.records + 1)}`),
  ],
  [
    "a later release's backup",
    'newer-backup',
    () => bytes('{"format":"seohak-backup","version":2}'),
  ],
  [
    'a backup without entries',
    'damaged-backup',
    () => bytes('{"format":"seohak-backup","version":1}'),
  ],
])('refuses %s as %s', async (_, fault, content) => {
  await expect(new Device().plan(content())).rejects.toMatchObject({ fault });
});

// Past 7 MB, the header no longer lists all of the container's table.
it.each([0, 7_500_000])('refuses a cut binary workbook with %i more bytes', async (padding) => {
  const container = CFB.read(binaryWorkbook(), { type: 'buffer' });
  CFB.utils.cfb_add(container, 'Pictures and more', Buffer.alloc(padding));
  const book = CFB.write(container, { type: 'buffer' });
  expect(await openFile(book)).toHaveProperty('layout.id', 'samsung');
  for (const end of [100, 1024, book.length / 2, book.length - 1024]) {
    await expect(openFile(book.subarray(0, end))).rejects.toMatchObject({ fault: 'cut-off' });
  }
});

it('says so where there is no PDF reader', async () => {
  await expect(openFile(fixture('brokers/toss-statement.pdf'))).rejects.toMatchObject({
    fault: 'pdf-unavailable',
  });
});

it.each([
  ['2025-01-03,swap,ZZZ,1,50,', { reason: 'unknown-type', column: 'type', value: 'swap' }],
  ['2025-02-30,buy,ZZZ,1,50,', { reason: 'bad-date', value: '2025-02-30' }],
  ['2099-01-02,buy,ZZZ,1,50,', { reason: 'future-date' }],
  ['2025-01-03,buy,ZZZ,NaN,50,', { reason: 'bad-number', column: 'quantity' }],
  ['2025-01-03,buy,ZZZ,1,"1,10",', { reason: 'bad-number', column: 'price' }],
  ['2025-01-03,buy,ZZZ,-1,50,', { reason: 'negative' }],
  ['2025-01-03,buy,ZZZ,1,,', { reason: 'missing-value', column: 'price' }],
  ['2025-01-03,buy,ZZZ,2000000,50,', { reason: 'out-of-range' }],
  ['2025-01-03,buy,ZZZ,1,1,100,', { reason: 'shifted' }],
  ['2025-01-03,split,ZZZ,,,', { reason: 'missing-value' }],
  ['2025-01-03,buy,ZZZ,1,50,72500', { reason: 'amount-mismatch' }],
  ['2025-01-03;buy;ZZZ;1;50', { reason: 'missing-value' }],
])('lists the row %s and imports the rest', async (row, problem) => {
  const { device, plan } = await imported(`${HEADER}\n2025-01-02,buy,ZZZ,1,50.25,\n${row}\n`);
  expect(plan.problems).toMatchObject([{ row: 3, ...problem }]);
  expect(device.shares).toEqual({ ZZZ: '1' });
});

it.each([
  ['2025-01-03,buy,ZZZ,1,50,2024-01-07,,', { reason: 'out-of-range', column: 'settled' }],
  ['2025-01-03,rename,ZZZ,,,,메타,', { column: 'to_symbol', value: '메타' }],
])('names the cell at fault in %s', async (row, problem) => {
  const { plan } = await imported(
    `date,type,symbol,quantity,price,settled,to_symbol,note\n${row}\n`,
  );
  expect(plan.problems).toMatchObject([problem]);
});

it('counts a fee once where the amount includes it', async () => {
  const { plan } = await imported(`${HEADER},fee\n2025-01-02,buy,ZZZ,10,100,1005,5\n`);
  expect(plan.entries).toMatchObject([{ amount_usd: null, fee_usd: '5' }]);
});

it("keeps a ledger file's impossible rate, and names its row", async () => {
  const { device, plan } = await imported(
    `${HEADER},rate,base_rate\n2025-01-02,buy,ZZZ,1,50,,1400,1350\n2025-01-03,buy,ZZZ,1,50,,,1.35\n`,
  );
  expect(plan.entries.map(({ base_rate }) => base_rate)).toEqual(['1350', '1.35']);
  expect(device.figures().holdings).toEqual([['ZZZ', '2', '100.00', null]]);
  expect(plan.impossibleRates).toEqual([{ row: 3, value: '1.35' }]);
});

describe('what a file leaves open', () => {
  it("is asked for a tracker's ticker that ends in .V, which in the ledger file is a class", async () => {
    expect((await imported(`${HEADER}\n2025-01-02,buy,MKC.V,1,50,\n`)).device.shares).toEqual({
      'MKC.V': '1',
    });
    const typed = '날짜,티커,수량,단가\n2025-01-02,MKC.V,1,50\n';
    expect(await new Device().questions(typed)).toMatchObject([{ security: { symbol: 'MKC.V' } }]);
  });

  it('is asked for the order of a date', async () => {
    const file = `${HEADER}\n03/04/2025,buy,ZZZ,1,50,\n`;
    expect(await new Device().plan(file)).toEqual({
      kind: 'date-order',
      example: '03/04/2025',
      readings: [
        { order: 'mdy', date: '2025-03-04' },
        { order: 'dmy', date: '2025-04-03' },
      ],
    });
    expect((await imported(file, { dateOrder: 'dmy' })).plan.entries[0]?.purchased_on).toBe(
      '2025-04-03',
    );
  });

  it('is asked for a two-digit year', async () => {
    expect(await new Device().plan(`${HEADER}\n25.03.14,buy,ZZZ,1,50,\n`)).toMatchObject({
      kind: 'date-order',
    });
  });

  it('is asked for a decimal mark', async () => {
    const file = 'date;type;symbol;quantity;price\n2025-01-02;buy;ZZZ;1.234;50\n';
    expect(await new Device().plan(file)).toEqual({ kind: 'decimal-mark', example: '1.234' });
    expect((await imported(file, { decimalMark: 'comma' })).device.shares).toEqual({ ZZZ: '1234' });
  });
});

it.each([
  'kiwoom-history-cp949.csv',
  'mirae-history-cp949.csv',
  'meritz-history-cp949.csv',
  'shinhan-orders-cp949.csv',
  'namuh-overseas-html-cp949.xls',
  'kis-history-html.xls',
  'samsung-history.xlsx',
  'toss-statement-pdf-text.txt',
  'yahoo-portfolio.csv',
  'ibkr-activity-statement.csv',
  '../release-1/ledger.csv',
  SHEET,
  BINARY,
])('never crashes on a mutation of %s', async (name) => {
  // A change to compressed bytes seldom gets past the archive, so the sheet inside is mutated too.
  const parts = unzipSync(fixture('brokers/samsung-history.xlsx'));
  const original = [
    ...(name === BINARY ? binaryWorkbook() : (parts[name] ?? fixture(`brokers/${name}`))),
  ];
  const packed = (content: Uint8Array) =>
    name === SHEET ? zipSync({ ...parts, [SHEET]: content }) : content;
  const insertion = fc.oneof(
    fc
      .constantFrom(
        '',
        ',',
        '"',
        '\n',
        '-',
        '0',
        '.',
        '9999999999999999999999',
        '1e19',
        '<tr>',
        '</table>',
        '\0',
      )
      .map((text) => [...bytes(text)]),
    fc.array(fc.nat(255), { maxLength: 4 }),
  );
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat(original.length)), fc.nat(12), insertion), {
    minLength: 1,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(edits, async (changes) => {
      const mutated = [...original];
      for (const [at, removed, inserted] of changes) mutated.splice(at, removed, ...inserted);
      const outcome: unknown = await new Device()
        .plan(packed(new Uint8Array(mutated)), { answers: () => ({}) })
        .catch((error: unknown) => error);
      if (outcome instanceof Error) expect(outcome).toBeInstanceOf(FileError);
    }),
    { seed: 7, numRuns: 120 },
  );
});
