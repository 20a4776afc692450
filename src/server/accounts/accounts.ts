import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { CallError } from '@/core/sync/CallError';
import type { Credentials, Grant, Reset } from '@/types/api.types';
import type { Db } from '../database/tables';
import { digest, newRecoveryCode, newToken, recoveryDigest } from './secrets';

/** Argon2id, the library's default, with 19 MiB and two passes. */
const hashPassword = (password: string): Promise<string> =>
  hash(password, { memoryCost: 19_456, timeCost: 2 });

const notSignedIn = (): CallError => new CallError(401, 'You are signed out. Sign in again.');

async function grant(trx: Db, accountId: string): Promise<Grant> {
  const token = newToken();
  await trx
    .insertInto('tokens')
    .values({ hash: digest(token), accountId })
    .execute();
  return { token, userId: accountId };
}

export async function signUp(db: Db, { email, password }: Credentials): Promise<Grant> {
  const passwordHash = await hashPassword(password);
  const recoveryCode = newRecoveryCode();
  return db.transaction().execute(async (trx) => {
    const account = await trx
      .insertInto('accounts')
      .values({
        id: randomUUID(),
        email,
        passwordHash,
        recoveryHash: recoveryDigest(recoveryCode),
        lastStamp: 0,
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!account) throw new CallError(409, 'There is already an account with this email. Sign in instead.');
    return { ...(await grant(trx, account.id)), recoveryCode };
  });
}

export async function signIn(db: Db, { email, password }: Credentials): Promise<Grant> {
  const wrong = new CallError(401, 'The email or the password is wrong.');
  const byEmail = (from: Db) =>
    from.selectFrom('accounts').select(['id', 'passwordHash']).where('email', '=', email);
  const account = await byEmail(db).executeTakeFirst();
  // An unknown email takes as long as a wrong password.
  if (!account) await hashPassword(password);
  if (!account || !(await verify(account.passwordHash, password))) throw wrong;
  return db.transaction().execute(async (trx) => {
    // A reset may have landed while the password was being checked.
    const current = await byEmail(trx).forShare().executeTakeFirst();
    if (current?.passwordHash !== account.passwordHash) throw wrong;
    return grant(trx, account.id);
  });
}

/** Uses the code up, and signs every device out. */
export async function resetPassword(db: Db, reset: Reset): Promise<Grant> {
  const passwordHash = await hashPassword(reset.password);
  const recoveryCode = newRecoveryCode();
  return db.transaction().execute(async (trx) => {
    const account = await trx
      .updateTable('accounts')
      .set({ passwordHash, recoveryHash: recoveryDigest(recoveryCode) })
      .where('email', '=', reset.email)
      .where('recoveryHash', '=', recoveryDigest(reset.recoveryCode))
      .returning('id')
      .executeTakeFirst();
    if (!account) throw new CallError(401, 'The email or the recovery code is wrong.');
    await trx.deleteFrom('tokens').where('accountId', '=', account.id).execute();
    return { ...(await grant(trx, account.id)), recoveryCode };
  });
}

export async function accountOfToken(db: Db, token: string): Promise<string> {
  const row = await db
    .selectFrom('tokens')
    .select('accountId')
    .where('hash', '=', digest(token))
    .executeTakeFirstOrThrow(notSignedIn);
  return row.accountId;
}

export async function revokeToken(db: Db, token: string): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', digest(token)).execute();
}

/**
 * Every change to an account's records and photos goes through here. The lock holds across instances, so
 * stamps become visible in order and nothing is written to an account that is being deleted.
 */
export function changeAccount<Result>(
  db: Db,
  accountId: string,
  work: (trx: Db, lastStamp: number) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const { lastStamp } = await trx
      .selectFrom('accounts')
      .select('lastStamp')
      .where('id', '=', accountId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notSignedIn);
    return work(trx, Number(lastStamp));
  });
}
