import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import * as limits from '@seohak/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { megabytes } from '../../bench/src/process-usage';
import { signInModerator } from '../support/chat';
import { newLot } from '../support/lots';
import { operations } from '../support/operations';
import { startServer } from '../support/server';

const MEMORY_CAP_MB = 150;
const TIME_CAP_MS = 20_000;

let server, token;
beforeAll(async () => {
  server = await startServer();
  ({ token } = await signInModerator(server));
});
afterAll(() => server.stop());

/** With `ends` false the body is left unfinished, so only a refusal on the way can answer. */
async function refusalOf(method, path, body?, headers = {}, ends = true) {
  const options = { method, agent: false, signal: AbortSignal.timeout(TIME_CAP_MS) };
  const sent = request(server.url + path, {
    ...options,
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
  sent.on('error', () => {})[ends ? 'end' : 'write'](body);
  const [response] = await once(sent, 'response');
  const { code } = JSON.parse(await text(response));
  sent.destroy();
  if (process.platform === 'linux')
    expect(megabytes(server.pid, 'VmHWM')).toBeLessThan(MEMORY_CAP_MB);
  return `${response.statusCode} ${code}`;
}

const withBodies = operations
  .filter(({ requestBody }) => requestBody)
  .map(({ method, path }) => [method, path.replace(/\{\w+\}/, randomUUID())]);
const bomb = gzipSync(Buffer.alloc(200 * 1024 * 1024, ' '));

test.each(withBodies)(
  '%s %s refuses a body that is huge, endless, inflating or deep',
  async (method, path) => {
    const tooLarge = '413 too_large';
    expect(await refusalOf(method, path, '{', { 'content-length': 10 ** 12 }, false)).toBe(
      tooLarge,
    );
    expect(await refusalOf(method, path, ' '.repeat(limits.PUSH_BYTES + 1), {}, false)).toBe(
      tooLarge,
    );
    expect(await refusalOf(method, path, bomb, { 'content-encoding': 'gzip' })).toBe(tooLarge);
    expect(await refusalOf(method, path, `{"changes":${'['.repeat(20_000)}`)).toBe(
      '400 invalid_request',
    );
  },
);

const symbols = (count) => Array.from({ length: count }, (_, n) => `S${n}`);
const lot = newLot();

test.each([
  ['GET', '/quotes', `?symbols=${symbols(limits.MAX_QUOTE_SYMBOLS + 1)}`],
  ['GET', '/symbols/lookup', `?symbols=${symbols(limits.MAX_QUOTE_SYMBOLS + 1)}`],
  ['GET', '/sparklines', `?symbols=${symbols(limits.MAX_HISTORY_SYMBOLS + 1)}`],
  ['GET', '/history/closes', `?symbols=${symbols(limits.MAX_HISTORY_SYMBOLS + 1)}`],
  ['GET', '/history/actions', `?symbols=${symbols(limits.MAX_HISTORY_SYMBOLS + 1)}`],
  ['GET', '/news', `?symbols=${symbols(limits.MAX_NEWS_SYMBOLS + 1)}`],
  ['GET', '/symbols', `?q=${'a'.repeat(limits.MAX_SEARCH_CHARS + 1)}`],
  ['PUT', '/watchlist', { base_rev: 0, symbols: symbols(limits.WATCHLIST_SYMBOLS + 1) }],
  ['POST', '/lots', { ...lot, note: '가'.repeat(limits.NOTE_CHARACTERS + 1) }],
  ['POST', '/lots', { ...lot, quantity: '1000001' }],
  ['POST', '/chat/messages', { body: '가'.repeat(limits.CHAT_MESSAGE_CHARS + 1) }],
  ['PATCH', '/me', { nickname: '가'.repeat(limits.NICKNAME_MAX_CHARS + 1) }],
])('%s %s refuses one more than its limit', async (method, path, input) => {
  const refusal =
    typeof input === 'string'
      ? refusalOf(method, path + input)
      : refusalOf(method, path, JSON.stringify(input));
  expect(await refusal).toMatch(/^4(00|09|22) \w+$/);
});

test('a push that would have one large record sent back many times is refused', async () => {
  const change = (value, updated_at) => ({
    operation_id: randomUUID(),
    based_on: [],
    record: { key: 'notes/large', value, updated_at, deleted: false },
  });
  const changes = [
    change('x'.repeat(limits.DOCUMENT_BYTES - 2), '2024-03-05T00:00:00Z'),
    ...Array.from({ length: limits.CHANGES_PER_PUSH - 1 }, () => change('', lot.updated_at)),
  ];
  expect(await refusalOf('POST', '/sync', JSON.stringify({ changes }))).toBe('413 too_large');
});

test('an unknown path or method is refused in the usual shape', async () => {
  expect(await refusalOf('GET', '/nothing')).toBe('404 not_found');
  expect(await refusalOf('DELETE', '/quotes')).toMatch(/^40[45] \w+$/);
});
