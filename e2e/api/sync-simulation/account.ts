import type { Schemas } from '@seohak/contract';
import type { Transport } from '@seohak/sync';
import pg from 'pg';
import type { TestServer } from '../../support/server';
import { signIn } from '../../support/sign-in';
import { plainHttp } from './plain-http';

const TABLES = ['checkpoints', 'entries', 'documents'];

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** A user whose rows can be backed up and restored alone, so that seeds can share a database. */
export async function openAccount(server: TestServer) {
  const { token, profile } = await signIn(server);
  const call = plainHttp(server.url, token);
  const transport: Transport = {
    pull: (checkpoint, since) =>
      call(`/sync?since=${since}${checkpoint ? `&checkpoint=${checkpoint}` : ''}`),
    push: (checkpoint, changes) => call('/sync', { checkpoint, changes }),
  };
  const database = new pg.Client(server.databaseUrl);
  await database.connect();

  async function restore(backup: string[]) {
    for (const [index, table] of TABLES.entries()) {
      await database.query(`DELETE FROM ${table} WHERE user_id = $1`, [profile.id]);
      if (!backup[index]) continue;
      const rows = `SELECT * FROM jsonb_populate_recordset(NULL::${table}, $1)`;
      await database.query(`INSERT INTO ${table} ${rows}`, [backup[index]]);
    }
  }

  async function backUp() {
    const columns = TABLES.map(
      (table) => `(SELECT jsonb_agg(t)::text FROM ${table} t WHERE user_id = $1)`,
    );
    const text = `SELECT ${columns.join()}`;
    const { rows } = await database.query<string[]>({
      text,
      values: [profile.id],
      rowMode: 'array',
    });
    return rows[0]!;
  }

  return {
    transport,
    watchlist: () => call<Schemas['Watchlist']>('/watchlist'),
    lots: () => call<Schemas['Lots']>('/lots'),
    backUp,
    restore,
    close: () => database.end(),
  };
}
