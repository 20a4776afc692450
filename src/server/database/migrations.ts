import { sql } from 'kysely';
import type { Db } from './tables';

const OWNER = 'account_id uuid not null references accounts on delete cascade';

/** Released migrations never change: append. */
const MIGRATIONS: string[][] = [
  [
    `create table accounts (
      id uuid primary key, email text not null unique, password_hash text not null, recovery_hash text not null,
      last_stamp bigint not null, created_at timestamptz not null default now())`,
    `create table tokens (hash text primary key, ${OWNER}, created_at timestamptz not null default now())`,
    `create index tokens_by_account on tokens (account_id)`,
    `create table records (
      ${OWNER}, id text not null, stamp bigint not null, deleted boolean not null, photo_id text,
      links text[] not null, body text not null, primary key (account_id, id))`,
    `create index records_by_stamp on records (account_id, stamp)`,
    `create index records_by_photo on records (account_id, photo_id)`,
    `create table pushes (
      ${OWNER}, first_stamp bigint not null, last_stamp bigint not null, primary key (account_id, last_stamp))`,
  ],
];

export const migrate = (db: Db): Promise<void> =>
  db.transaction().execute(async (trx) => {
    // Instances that start together take turns.
    await sql`select pg_advisory_xact_lock(hashtext('target-analysis migrations'))`.execute(trx);
    await sql`create table if not exists migrations (version integer primary key)`.execute(trx);
    const { rows: applied } = await sql`select version from migrations`.execute(trx);
    if (applied.length > MIGRATIONS.length)
      throw new Error('The database was written by a newer version. Update the server.');
    for (const [version, statements] of [...MIGRATIONS.entries()].slice(applied.length)) {
      for (const statement of statements) await sql.raw(statement).execute(trx);
      await sql`insert into migrations values (${version + 1})`.execute(trx);
    }
  });
