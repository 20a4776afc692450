import { makeFirearm, makeSession, makeTarget } from '@/core/records/testing/makeRecords';
import { openDatabase } from './database';
import { targetsOfPhoto } from './liveTargets';
import { OWNER_KEY, writeLocalValue } from './localValues';
import { deleteRecords, restoreRecords, saveRecords, storeRecords } from './records';
import { findRecord, listRecords } from './rows';
import { openStore, store, transact } from './store';
import { memoryConnection } from './testing/memoryConnection';

beforeEach(async () => openStore(await memoryConnection()));

test('a failed save leaves nothing, and takes no other write with it', async () => {
  const session = makeSession();
  const failing = transact(async (trx) => {
    await saveRecords(trx, [makeFirearm()]);
    await new Promise((resume) => setTimeout(resume, 10));
    throw new Error('disk is full');
  });
  const other = transact((trx) => saveRecords(trx, [session]));
  await expect(failing).rejects.toThrow('disk is full');
  await other;
  expect(await listRecords(store(), 'firearm')).toEqual([]);
  expect(await findRecord(store(), 'session', session.id)).not.toBeNull();
});

test('an edit is stamped later than a version from a fast clock, and is pending once the store has an owner', async () => {
  const session = makeSession({ updatedAt: '2999-01-01T00:00:00.000Z' });
  await transact(async (trx) => {
    await writeLocalValue(trx, OWNER_KEY, 'owner');
    await storeRecords(trx, [session]);
    await saveRecords(trx, [{ ...session, notes: "'); drop table records; --" }]);
  });
  expect(await findRecord(store(), 'session', session.id)).toMatchObject({
    updatedAt: '2999-01-01T00:00:00.001Z',
    syncState: 'pending',
    notes: "'); drop table records; --",
  });
});

test('a deleted target leaves the lists, and comes back whole', async () => {
  const target = makeTarget();
  await transact((trx) => saveRecords(trx, [target]));
  await transact((trx) => deleteRecords(trx, [target.id]));
  expect(await targetsOfPhoto(store(), target.id)).toEqual([]);
  await transact((trx) => restoreRecords(trx, [target.id]));
  expect((await targetsOfPhoto(store(), target.id))[0].shots).toEqual(target.shots);
});

test('a migration that is cut short runs again from the start', async () => {
  const connection = await memoryConnection();
  const dying = {
    ...connection,
    all: (query, parameters) =>
      query.includes('localValues') ? Promise.reject(new Error('closed')) : connection.all(query, parameters),
  };
  await expect(openDatabase(dying)).rejects.toThrow('closed');
  expect(await listRecords(await openDatabase(connection), 'firearm')).toEqual([]);
});

test('a store from a newer release is refused untouched', async () => {
  const connection = await memoryConnection();
  await connection.all('pragma user_version = 999', []);
  await expect(openDatabase(connection)).rejects.toThrow('newer version');
});
