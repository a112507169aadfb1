import { randomUUID } from 'node:crypto';
import { answerOf } from '@seohak/contract';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { newLot } from '../support/lots';
import { operations } from '../support/operations';
import { startServer, type TestServer } from '../support/server';
import { signIn, type TestUser } from '../support/sign-in';

const secured = operations.filter(({ security }) => security?.length);
const open = operations.filter(({ security }) => !security?.length);

let server: TestServer;
let users = 0;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const lot = (id: string, note: string) => ({
  ...newLot(),
  id,
  note,
  updated_at: new Date().toISOString(),
});

function documentPush(value: string) {
  const record = { key: 'tax/notes', value, deleted: false, updated_at: new Date().toISOString() };
  return { changes: [{ operation_id: randomUUID(), based_on: [], record }] };
}

async function post({ api }: TestUser) {
  const { id, author_id } = await answerOf(
    api.POST('/chat/messages', { body: { body: '안녕하세요' } }),
  );
  return { messageId: id, authorId: author_id! };
}

/** A user with something in every table, and the strings that nobody else may ever be shown. */
async function newOwner() {
  const [user, neighbour] = [
    await signIn(server, { nickname: `주인${++users}호` }),
    await signIn(server),
  ];
  const [lotId, note, symbol] = [randomUUID(), randomUUID(), 'PLTR'];
  const theirs = await post(neighbour);
  await answerOf(user.api.POST('/lots', { body: lot(lotId, note) }));
  await answerOf(user.api.POST('/sync', { body: documentPush(note) }));
  const { rev } = await answerOf(user.api.GET('/watchlist'));
  await answerOf(user.api.PUT('/watchlist', { body: { base_rev: rev, symbols: [symbol] } }));
  await answerOf(user.api.POST('/reports', { body: { message_id: theirs.messageId } }));
  await answerOf(
    user.api.PUT('/chat/blocks/{author_id}', { params: { path: { author_id: theirs.authorId } } }),
  );
  const secrets = [user.profile.id, user.email, note, symbol, theirs.authorId];
  return { ...user, ...(await post(user)), lotId, secrets };
}

type Owner = Awaited<ReturnType<typeof newOwner>>;

/** Each route that takes a body, with a valid one that names the owner's records where it can. */
const bodies: Record<string, (owner: Owner) => unknown> = {
  'PATCH /me': (owner) => ({
    id: owner.profile.id,
    nickname: `손님${++users}호`,
    default_currency: 'KRW',
  }),
  'PUT /watchlist': () => ({ base_rev: 0, symbols: ['TSLA'] }),
  'POST /lots': (owner) => lot(owner.lotId, 'overwritten'),
  'PATCH /lots/{id}': (owner) => lot(owner.lotId, 'overwritten'),
  'POST /sync': () => documentPush('overwritten'),
  'POST /chat/messages': (owner) => ({ id: owner.messageId, body: 'overwritten' }),
  'POST /reports': (owner) => ({ message_id: owner.messageId }),
  'PUT /chat/moderation/mutes/{author_id}': () => ({ minutes: 60 }),
};

async function call(route: string, owner: Owner, token?: string) {
  const [method, template] = route.split(' ') as [string, string];
  const path = template
    .replace('/lots/{id}', `/lots/${owner.lotId}`)
    .replace('/messages/{id}', `/messages/${owner.messageId}`)
    .replace('{author_id}', owner.authorId);
  const response = await fetch(server.url + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(bodies[route]?.(owner)),
    redirect: 'manual',
  });
  return { status: response.status, text: await response.text() };
}

/** Every row of every table that holds one of `marks`, as `table (row)`. */
async function rowsHolding(marks: string[]) {
  const tables = await server.sql(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const selects = tables.map(
    ({ tablename }) => `SELECT '${tablename} ' || t::text AS row FROM "${tablename}" t`,
  );
  const patterns = marks.map((mark) => `%${mark}%`);
  const found = await server.sql(
    `SELECT row FROM (${selects.join(' UNION ALL ')}) rows WHERE row LIKE ANY($1) ORDER BY row`,
    [patterns],
  );
  return found.map(({ row }) => row as string);
}

const marksOf = (owner: Owner) => [
  owner.profile.id,
  owner.email,
  owner.profile.nickname,
  owner.authorId,
];

describe('with somebody to take from', () => {
  let owner: Owner;
  let ownersRows: string[];
  let deadTokens: Record<string, string | undefined>;

  beforeAll(async () => {
    owner = await newOwner();
    const [signedOut, deleted] = [
      await signIn(server, { email: owner.email }),
      await signIn(server),
    ];
    await answerOf(signedOut.api.POST('/auth/sign-out'));
    await answerOf(deleted.api.DELETE('/me'));
    const claims = decodeJwt(owner.token);
    deadTokens = {
      none: undefined,
      signedOut: signedOut.token,
      deleted: deleted.token,
      unsigned: new UnsecuredJWT(claims).encode(),
      forged: await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32)),
    };
    ownersRows = await rowsHolding(marksOf(owner));
  });

  /** Others may point at the owner's public author id, as a block does, but add nothing to the account. */
  async function expectOwnerUntouched() {
    const rows = await rowsHolding(marksOf(owner));
    expect(
      rows.filter((row) => ownersRows.includes(row) || row.includes(owner.profile.id)),
    ).toEqual(ownersRows);
  }

  test.each(secured)('$route refuses a dead token and changes nothing', async ({ route }) => {
    for (const [kind, token] of Object.entries(deadTokens)) {
      const { status, text } = await call(route, owner, token);
      const code = kind === 'deleted' ? 'account_deleted' : 'unauthorized';
      expect([kind, status, JSON.parse(text).code]).toEqual([kind, 401, code]);
    }
    await expectOwnerUntouched();
  });

  test.each(secured)(
    "$route lets another user's token read and change nothing",
    async ({ route, requestBody }) => {
      expect(route in bodies, 'a route with a body needs one in `bodies`').toBe(
        requestBody !== undefined,
      );
      const { status, text } = await call(route, owner, (await signIn(server)).token);
      // A request that was refused as malformed would prove nothing.
      expect([200, 204, 403, 404, 409], text).toContain(status);
      if (route.includes('/moderation/')) expect(status).toBe(403);
      expect(owner.secrets.filter((secret) => text.includes(secret))).toEqual([]);
      await expectOwnerUntouched();
    },
  );

  test('the owner does see those secrets, so the search for them can fail', async () => {
    const reads = secured.filter(({ route }) => route.startsWith('GET '));
    const answers = await Promise.all(reads.map(({ route }) => call(route, owner, owner.token)));
    expect(
      owner.secrets.filter((secret) => !answers.some(({ text }) => text.includes(secret))),
    ).toEqual([]);
  });

  test.each(open)(
    '$route needs no token, as documented, and shows no account',
    async ({ route }) => {
      const { text } = await call(route, owner);
      expect(text).not.toContain('"unauthorized"');
      expect([owner.profile.id, owner.email].filter((secret) => text.includes(secret))).toEqual([]);
    },
  );
});

test("after deletion no row of any table holds the user's id, address or nickname", async () => {
  const [owner, bystander] = [await newOwner(), await newOwner()];
  await server.command('moderator', 'grant', owner.profile.id);
  expect(
    (await call('PUT /chat/moderation/mutes/{author_id}', bystander, owner.token)).status,
  ).toBe(204);
  const tablesWith = async (user: Owner) => [
    ...new Set((await rowsHolding(marksOf(user))).map((row) => row.split(' ')[0])),
  ];
  const bystandersTables = await tablesWith(bystander);
  expect(await tablesWith(owner)).toEqual(
    expect.arrayContaining([
      'profiles',
      'identities',
      'sessions',
      'sign_in_codes',
      'entries',
      'documents',
      'chat_messages',
      'chat_reports',
      'chat_blocks',
      'chat_audit_log',
    ]),
  );

  await answerOf(owner.api.DELETE('/me'));
  expect(await rowsHolding([...marksOf(owner), owner.lotId])).toEqual([]);
  expect(await tablesWith(bystander)).toEqual(bystandersTables);
  const { items } = await answerOf(server.api.GET('/chat/messages'));
  expect(items.find(({ id }) => id === owner.messageId)).toMatchObject({
    nickname: 'Deleted user',
    author_id: null,
  });
});
