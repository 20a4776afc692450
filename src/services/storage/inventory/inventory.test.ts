import { randomUUID } from 'node:crypto';
import { ammunitionForm } from '@/core/inventory/forms/ammunitionForm';
import { purchaseForm } from '@/core/inventory/forms/purchaseForm';
import { formatMoney } from '@/core/inventory/money';
import { blankEntry, blankTask } from '@/core/records/blanks';
import { makeAmmunition, makeFirearm, makeTarget } from '@/core/records/testing/makeRecords';
import { recordSchema } from '@/types/record.types';
import { openDatabase } from '../database';
import { saveRecords, storeRecords } from '../records';
import { findRecord, listRecords } from '../rows';
import { memoryConnection } from '../testing/memoryConnection';
import { readCostReport } from './costs';
import { deleteWithTargets } from './deleteGear';
import { saveEntry } from './saveEntry';
import { saveAmmunition } from './saveGear';
import { shortfallOf } from './shortfall';
import { stampNow } from './stampNow';
import { targetCostText } from './targetCost';
import { markDone, readTaskStatuses, saveTask } from './tasks';

let db;
beforeEach(async () => {
  db = await openDatabase(await memoryConnection());
});

const fresh = (record) => findRecord(db, record.kind, record.id);
const onDay = (day) => new Date(2026, 4, day, 10).toISOString();
const shot = (ammo, day, shotsFired, firearmId = null) =>
  makeTarget({ ammoId: ammo.id, capturedAt: onDay(day), shotsFired, firearmId });
const bought = (ammo, day, rounds, amount, currency = 'USD') => ({
  ...blankEntry(randomUUID(), 'purchase', onDay(day)),
  ammoId: ammo.id,
  rounds,
  price: { amount, rounds, currency },
});

async function editAmmunition(ammo, typed) {
  const { initial, schemaFor } = ammunitionForm((await fresh(ammo)) ?? ammo, { metric: true, mils: false });
  const values = { ...initial, ...typed };
  const all = schemaFor(values).parse(values);
  await saveAmmunition(db, ammo, {
    all,
    changed: Object.fromEntries(Object.keys(typed).map((name) => [name, all[name]])),
  });
}

test('gear with only the fields of the wire keeps its stated counts, however often it is recounted', async () => {
  const { opening, stockKnown, ...ammo } = makeAmmunition({ quantityOnHand: 50 });
  const { openingRounds, ...firearm } = makeFirearm({ totalRounds: 1000 });
  const { startRounds, ...task } = {
    ...blankTask(randomUUID(), firearm.id, onDay(1)),
    intervalRounds: 200,
    lastDoneRoundCount: 810,
  };
  for (const record of [task, firearm, ammo]) await storeRecords(db, [recordSchema.parse(record)]);
  expect(await readTaskStatuses(db)).toMatchObject([{ rounds: 190, due: false }]);
  for (const day of [2, 3]) await saveRecords(db, [shot(ammo, day, 5, firearm.id)]);
  expect((await fresh(ammo)).quantityOnHand).toBe(40);
  expect(await readTaskStatuses(db)).toMatchObject([
    { rounds: 200, due: true, firearm: { totalRounds: 1010 } },
  ]);
});

test('a shortfall is the same before and after the save, and nil for stock that was never entered', async () => {
  const [ammo, untracked] = [makeAmmunition({ quantityOnHand: 8 }), makeAmmunition()];
  const [first, second] = [shot(ammo, 2, 5), shot(ammo, 3, 5)];
  await saveRecords(db, [ammo, untracked, first]);
  expect(await shortfallOf(db, second)).toBe(2);
  expect(await shortfallOf(db, shot(ammo, 1, 4))).toBe(1);
  await saveRecords(db, [second]);
  expect([await shortfallOf(db, first), await shortfallOf(db, second)]).toEqual([0, 2]);
  expect(await shortfallOf(db, shot(untracked, 2, 5))).toBe(0);
});

test('a target is costed from the oldest rounds, and currencies stay apart', async () => {
  const ammo = makeAmmunition({ quantityOnHand: 3, costPerBox: 20 });
  const target = shot(ammo, 3, 5);
  await saveRecords(db, [ammo, bought(ammo, 2, 20, 30, 'EUR')]);
  expect(await targetCostText(db, target)).toBe('€3.00 + $3.00');
  await saveRecords(db, [target, bought(ammo, 4, 20, 99)]);
  expect(await targetCostText(db, target)).toBe('€3.00 + $3.00');
  const { months, calibres } = await readCostReport(db);
  expect(formatMoney(months.at(-1).bought)).toBe('€30.00 + $99.00');
  expect([calibres[0].rounds, formatMoney(calibres[0].cost)]).toEqual([38, '€27.00 + $99.00']);
});

test('what happens now comes after an entry from a fast clock', async () => {
  const ammo = makeAmmunition();
  await saveRecords(db, [
    ammo,
    { ...blankEntry(randomUUID(), 'count', '2999-01-01T00:00:00.000Z'), ammoId: ammo.id, rounds: 10 },
  ]);
  await saveRecords(db, [makeTarget({ ammoId: ammo.id, capturedAt: await stampNow(db) })]);
  expect((await fresh(ammo)).quantityOnHand).toBe(5);
});

test('on an earlier day, a purchase comes before the shooting and a count after it', async () => {
  const ammo = makeAmmunition({ costPerBox: 24.99 });
  await saveRecords(db, [ammo, shot(ammo, 2, 5), shot(ammo, 3, 5)]);
  const entry = { ...blankEntry(randomUUID(), 'purchase', onDay(9)), ammoId: ammo.id };
  const { initial, schemaFor } = purchaseForm(entry, ammo);
  await saveEntry(db, entry, schemaFor(initial).parse({ ...initial, boxes: '2', day: '2026-05-02' }));
  expect((await fresh(ammo)).quantityOnHand).toBe(30);
  await saveEntry(
    db,
    { ...blankEntry(randomUUID(), 'count', onDay(9)), ammoId: ammo.id },
    { day: '2026-05-03', rounds: 28 },
  );
  expect((await fresh(ammo)).quantityOnHand).toBe(28);
});

test('an edit writes a count only for a typed quantity, corrects only the latest price, and rounds nothing else', async () => {
  const ammo = makeAmmunition({ quantityOnHand: 20, costPerBox: 20, bulletDiameterIn: 0.308 });
  const target = shot(ammo, 1, 5);
  await saveRecords(db, [ammo, target, bought(ammo, 2, 20, 300)]);
  await editAmmunition(ammo, { name: 'Renamed', costPerBox: '$30' });
  expect(await fresh(ammo)).toMatchObject({
    name: 'Renamed',
    costPerBox: 30,
    quantityOnHand: 35,
    bulletDiameterIn: 0.308,
  });
  expect(await targetCostText(db, target)).toBe('$5.00');
  expect(await listRecords(db, 'ledgerEntry')).toHaveLength(1);
  await editAmmunition(ammo, { quantityOnHand: '1,000' });
  expect((await fresh(ammo)).quantityOnHand).toBe(1000);
  expect(await listRecords(db, 'ledgerEntry')).toHaveLength(2);
});

test.each(['ammunition', 'firearm'])(
  'deleting the %s with its targets leaves the other side as it was',
  async (kind) => {
    const gear = { ammunition: makeAmmunition({ quantityOnHand: 50 }), firearm: makeFirearm() };
    const logged = {
      ...blankEntry(randomUUID(), 'fired', onDay(1)),
      ammoId: gear.ammunition.id,
      firearmId: gear.firearm.id,
      rounds: 7,
    };
    const task = blankTask(randomUUID(), gear.firearm.id, onDay(2));
    await saveRecords(db, [
      ...Object.values(gear),
      task,
      logged,
      shot(gear.ammunition, 3, 5, gear.firearm.id),
    ]);
    const [other, last] = kind === 'firearm' ? [gear.ammunition, 0] : [gear.firearm, 1];
    const before = await fresh(other);
    await deleteWithTargets(db, gear[kind]);
    expect(await fresh(other)).toEqual(before);
    expect(await listRecords(db, 'target')).toEqual([]);
    expect((await readTaskStatuses(db)).map(({ rounds }) => rounds)).toEqual(Array(last).fill(5));
    await deleteWithTargets(db, other);
    expect(await listRecords(db, 'ledgerEntry')).toEqual([]);
  },
);

test('a task counts from a typed start, and a photo from before the cleaning does not dirty the barrel', async () => {
  const [ammo, firearm] = [makeAmmunition(), makeFirearm()];
  const task = blankTask(randomUUID(), firearm.id, onDay(9));
  await saveRecords(db, [ammo, firearm, shot(ammo, 5, 10, firearm.id)]);
  const all = {
    title: 'Clean',
    cleaning: true,
    intervalRounds: 200,
    intervalDays: null,
    day: '2026-05-01',
    roundsSince: 190,
  };
  await saveTask(db, task, { all, changed: {} });
  await saveRecords(db, [shot(ammo, 6, 10, firearm.id)]);
  await saveTask(db, task, { all, changed: { title: 'Clean bore' } });
  expect(await readTaskStatuses(db)).toMatchObject([{ rounds: 200, due: true }]);
  await markDone(db, task);
  await saveRecords(db, [shot(ammo, 7, 10, firearm.id)]);
  expect(await readTaskStatuses(db)).toMatchObject([{ rounds: 0, due: false, firearm: { totalRounds: 30 } }]);
});
