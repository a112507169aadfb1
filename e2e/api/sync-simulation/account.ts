import pg from 'pg';
import type { TestServer } from '../../support/server';
import { signIn } from '../../support/sign-in';

const TABLES = ['checkpoints', 'entries', 'documents'];

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** A user whose rows can be backed up and restored alone, so that seeds can share a database. */
export async function openAccount(server: TestServer) {
  const { api, profile } = await signIn(server);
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

  return { api, backUp, restore, close: () => database.end() };
}
