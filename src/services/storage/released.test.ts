import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { loadWorksheet } from '@/services/analysis/worksheetStorage';
import { recordSchema } from '@/types/record.types';
import { openDatabase } from './database';
import { targetCostText } from './inventory/targetCost';
import { selectTargets } from './liveTargets';
import { fromRow, listRecords } from './rows';
import { memoryConnection } from './testing/memoryConnection';

// What release 1 stored: a record of each kind, a draft, and a sheet of two bulls with an unsaved change.
const FIXTURE = 'fixtures/app/4';

test('the database of release 1 opens whole', async () => {
  const db = await openDatabase(
    await memoryConnection(gunzipSync(readFileSync(`${FIXTURE}/database.sqlite.gz`))),
  );
  const records = (await db.selectFrom('records').selectAll().orderBy('id').execute()).map(fromRow);
  expect(records).toMatchObject(JSON.parse(readFileSync(`${FIXTURE}/records.json`, 'utf8')));
  // Stored records are not parsed when read, so they must already hold every field that the code expects.
  expect(records.map((record) => recordSchema.parse(record))).toEqual(records);

  expect(await listRecords(db, 'firearm')).toMatchObject([{ totalRounds: 111 }]);
  expect(await listRecords(db, 'ammunition')).toMatchObject([{ quantityOnHand: 59, costPerBox: 34 }]);
  const targets = await selectTargets(db, (query) => query);
  expect(targets.map(({ status }) => status).sort()).toEqual(['analyzed', 'analyzed', 'analyzed', 'draft']);

  const bull = targets.find(({ format }) => format === 'app_5spot');
  expect(await targetCostText(db, bull)).toBe('€4.50');
  const { sheet, unsaved } = await loadWorksheet(db, bull.photoId);
  expect(recordSchema.parse(sheet)).toEqual(sheet);
  expect([unsaved, sheet.shots.filter(({ flyer }) => flyer).length]).toEqual([true, 1]);
});
