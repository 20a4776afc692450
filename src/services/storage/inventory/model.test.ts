import fc from 'fast-check';
import { replay } from '@/core/inventory/replay';
import { summarize } from '@/core/inventory/summary';
import { blankEntry, blankTask } from '@/core/records/blanks';
import { makeAmmunition, makeFirearm, makeTarget } from '@/core/records/testing/makeRecords';
import { openDatabase } from '../database';
import { deleteRecords, saveRecords, storeRecords } from '../records';
import { findRecord, recordsById } from '../rows';
import { memoryConnection } from '../testing/memoryConnection';
import { historyOf } from './history';

const idOf = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const timeOf = (day) => new Date(Date.UTC(2026, 0, 1 + day)).toISOString();
const AMMO = [idOf(100), idOf(101)];
const FIREARMS = [idOf(200), idOf(201)];
const CLEANED_ON = 3;

// Few slots and days, so that edits, deletions and ties are common. A slot is one record.
const event = fc.record({
  slot: fc.nat(11),
  deleted: fc.oneof({ weight: 4, arbitrary: fc.constant(false) }, fc.constant(true)),
  day: fc.nat(6),
  rounds: fc.integer({ min: 1, max: 30 }),
  cents: fc.nat(300),
  ammo: fc.constantFrom(...AMMO),
  firearm: fc.constantFrom(...FIREARMS, null),
  draft: fc.boolean(),
});
const KINDS = [
  'target',
  'purchase',
  'target',
  'fired',
  'target',
  'count',
  'target',
  'purchase',
  'target',
  'recount',
  'target',
  'fired',
];

function recordOf({ slot, day, rounds, cents, ammo, firearm, draft }) {
  const kind = KINDS[slot];
  const entry = (type, fields) => ({ ...blankEntry(idOf(slot), type, timeOf(day)), rounds, ...fields });
  if (kind === 'purchase')
    return entry(kind, { ammoId: ammo, price: { amount: cents / 100, rounds: 1, currency: 'USD' } });
  if (kind === 'fired') return entry(kind, { ammoId: ammo, firearmId: firearm });
  if (kind === 'count') return entry(kind, { ammoId: ammo });
  if (kind === 'recount') return entry('count', { firearmId: firearm });
  const status = draft && slot % 4 === 0 ? 'draft' : 'analyzed';
  return makeTarget({
    id: idOf(slot),
    capturedAt: timeOf(day),
    shotsFired: rounds,
    ammoId: ammo,
    firearmId: firearm,
    status,
  });
}

/** Handles one cartridge at a time, each with its price on it. */
function model(events, opening) {
  const boxes = Object.fromEntries(
    AMMO.map((id) => [id, { shelf: Array(opening).fill(50), latest: 50, firedCents: 0 }]),
  );
  const barrels = Object.fromEntries(FIREARMS.map((id) => [id, { total: 7, sinceCleaning: 2 }]));
  const standing = [...new Map(events.map((e) => [e.slot, e])).values()].filter(
    (e) => !e.deleted && recordOf(e).status !== 'draft',
  );
  for (const e of standing.sort((a, b) => a.day - b.day || a.slot - b.slot)) {
    const box = boxes[e.ammo];
    const barrel = barrels[e.firearm] ?? {};
    const kind = KINDS[e.slot];
    if (kind === 'recount') barrel.total = e.rounds;
    else if (kind === 'purchase') box.shelf.push(...Array(e.rounds).fill((box.latest = e.cents)));
    else if (kind === 'count') {
      while (box.shelf.length > e.rounds) box.shelf.shift();
      while (box.shelf.length < e.rounds) box.shelf.push(box.latest);
    } else {
      for (let shot = 0; shot < e.rounds; shot++) {
        box.firedCents += box.shelf.shift() ?? box.latest;
        barrel.total++;
        if (e.day > CLEANED_ON) barrel.sinceCleaning++;
      }
    }
  }
  return {
    ammo: Object.values(boxes).map(({ shelf, latest, firedCents }) => ({
      stock: shelf.length,
      costPerBox: (latest * 20) / 100,
      firedCents,
      valueCents: shelf.reduce((sum, cents) => sum + cents, 0),
    })),
    firearms: Object.values(barrels),
  };
}

async function observed(db) {
  const ammo = [];
  for (const id of AMMO) {
    const record = await findRecord(db, 'ammunition', id);
    const { firedCost, valueOnHand } = summarize(
      record,
      replay(record.opening, await historyOf(db, 'ammoId', id)),
      new Date(),
    );
    ammo.push({
      stock: record.quantityOnHand,
      costPerBox: record.costPerBox,
      firedCents: firedCost.get('USD') ?? 0,
      valueCents: valueOnHand.get('USD') ?? 0,
    });
  }
  const firearms = [];
  for (const [index, id] of FIREARMS.entries()) {
    const { totalRounds } = await findRecord(db, 'firearm', id);
    const task = await findRecord(db, 'maintenanceTask', idOf(300 + index));
    firearms.push({ total: totalRounds, sinceCleaning: totalRounds - task.lastDoneRoundCount });
  }
  return { ammo, firearms };
}

test('random buys, counts, saves, edits and deletes agree with a cartridge-by-cartridge model, on both devices', async () => {
  const order = fc.array(fc.nat(), { minLength: 18, maxLength: 18 });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(40),
      fc.array(event, { maxLength: 25, size: 'max' }),
      order,
      async (opening, events, places) => {
        const db = await openDatabase(await memoryConnection());
        const gear = [
          ...AMMO.map((id) => makeAmmunition({ id, quantityOnHand: opening, costPerBox: 10 })),
          ...FIREARMS.map((id) => makeFirearm({ id, totalRounds: 7 })),
          ...FIREARMS.map((id, index) => ({
            ...blankTask(idOf(300 + index), id, timeOf(CLEANED_ON)),
            startRounds: 2,
          })),
        ];
        await saveRecords(db, gear);
        const ids = gear.map(({ id }) => id);
        const stamps = async () =>
          [...(await recordsById(db, ids)).values()].map(({ updatedAt }) => updatedAt).sort();
        const firstStamps = await stamps();
        for (const [done, e] of events.entries()) {
          await (e.deleted ? deleteRecords(db, [idOf(e.slot)]) : saveRecords(db, [recordOf(e)]));
          expect(await observed(db)).toEqual(model(events.slice(0, done + 1), opening));
        }
        expect(await stamps()).toEqual(firstStamps);

        const other = await openDatabase(await memoryConnection());
        const pulled = [...(await recordsById(db, [...ids, ...KINDS.map((_, slot) => idOf(slot))])).values()];
        for (const batch of [0, 1, 2, 3])
          await storeRecords(
            other,
            pulled.filter((_, index) => places[index] % 4 === batch),
          );
        expect(await observed(other)).toEqual(model(events, opening));
        await Promise.all([db.destroy(), other.destroy()]);
      },
    ),
    { seed: 5, numRuns: 40 },
  );
});
