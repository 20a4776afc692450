import { makeFirearm } from '@/core/records/testing/makeRecords';
import { withProgress } from '@/core/worksheet/newWorksheet';
import { removeShot } from '@/core/worksheet/shots';
import { fiveSpot } from '@/core/worksheet/testing/makeWorksheet';
import { targetsOfPhoto } from '@/services/storage/liveTargets';
import { saveRecords } from '@/services/storage/records';
import { findRecord, listRecords } from '@/services/storage/rows';
import { openStore, store, transact } from '@/services/storage/store';
import { memoryConnection } from '@/services/storage/testing/memoryConnection';
import { describeError } from '@/utils/errors';
import { discardEdit, keepWorksheet, loadWorksheet, saveWorksheet } from './worksheetStorage';

const firearm = makeFirearm();
let connection;
let draft;
const rounds = async () => (await findRecord(store(), 'firearm', firearm.id)).totalRounds;
const reopened = () => loadWorksheet(store(), draft.photoId);

beforeEach(async () => {
  connection = await memoryConnection();
  await openStore(connection);
  draft = fiveSpot([3, 3, 0, 3], { firearmId: firearm.id });
  await transact((trx) => saveRecords(trx, [firearm, draft]));
});

test('a draft counts for nothing, and saving it twice counts its rounds once, in one session', async () => {
  expect(await rounds()).toBe(0);
  await Promise.all([1, 2].map(() => transact((trx) => saveWorksheet(trx, draft))));
  expect(await targetsOfPhoto(store(), draft.photoId)).toHaveLength(3);
  expect(await rounds()).toBe(9);
  expect(await listRecords(store(), 'session')).toHaveLength(1);
});

test('combining saved bulls leaves one target and the same rounds', async () => {
  await transact((trx) => saveWorksheet(trx, draft));
  const { sheet } = await reopened();
  await transact((trx) => saveWorksheet(trx, withProgress(sheet, { combine: true })));
  expect(await targetsOfPhoto(store(), draft.photoId)).toMatchObject([{ shotsFired: 9 }]);
  expect(await rounds()).toBe(9);
});

test('a change to a saved sheet outlasts a restart without touching its targets, until it is discarded', async () => {
  await transact((trx) => saveWorksheet(trx, draft));
  const before = await targetsOfPhoto(store(), draft.photoId);
  const { sheet } = await reopened();
  await transact((trx) => keepWorksheet(trx, removeShot(sheet, 0)));
  expect(await targetsOfPhoto(store(), draft.photoId)).toEqual(before);
  expect(await reopened()).toMatchObject({ unsaved: true, sheet: { shots: { length: 8 } } });
  await transact((trx) => discardEdit(trx, draft.photoId));
  expect(await reopened()).toMatchObject({ unsaved: false, sheet: { shots: { length: 9 } } });
});

test('a full disk fails the save, says so, and keeps the draft', async () => {
  await connection.all('pragma max_page_count = 1', []);
  const large = fiveSpot([40, 40, 40, 40, 40], { firearmId: firearm.id });
  const failure = await transact((trx) => saveWorksheet(trx, { ...draft, shots: large.shots })).catch(
    describeError,
  );
  expect(failure).toContain('out of storage');
  expect(await reopened()).toMatchObject({ sheet: { status: 'draft', shots: { length: 9 } } });
  expect(await rounds()).toBe(0);
});
