import { costReport } from '@/core/inventory/costReport';
import type { CostReport, Ledger, Tally } from '@/core/inventory/costReport';
import { isFiring, openingOf } from '@/core/inventory/movements';
import { replay, totalCost } from '@/core/inventory/replay';
import type { Ammunition } from '@/types/gear.types';
import { listRecords } from '../rows';
import type { Db } from '../tables';
import { historyOf } from './history';

async function ledgersOf(db: Db, loads: readonly Ammunition[]): Promise<Ledger[]> {
  const ledgers: Ledger[] = [];
  for (const ammo of loads)
    ledgers.push({ ammo, ...replay(openingOf(ammo), await historyOf(db, 'ammoId', ammo.id)) });
  return ledgers;
}

export async function readCostReport(db: Db): Promise<CostReport> {
  const firearmIds = new Set((await listRecords(db, 'firearm')).map(({ id }) => id));
  return costReport(await ledgersOf(db, await listRecords(db, 'ammunition')), firearmIds);
}

/** The rounds of one firearm or session, with or without ammunition, and what those with a price cost. */
export async function readTally(db: Db, link: 'firearmId' | 'sessionId', id: string): Promise<Tally> {
  const used = await db
    .selectFrom('movements')
    .select(({ fn }) => ['ammoId', fn.sum<number>('rounds').as('rounds')])
    .where(link, '=', id)
    .where('type', 'in', ['target', 'fired'])
    .groupBy('ammoId')
    .execute();
  const loads = (await listRecords(db, 'ammunition')).filter((ammo) =>
    used.some(({ ammoId }) => ammoId === ammo.id),
  );
  const steps = (await ledgersOf(db, loads)).flatMap((ledger) => ledger.steps);
  const cost = totalCost(steps.filter(({ movement }) => isFiring(movement) && movement[link] === id));
  return { rounds: used.reduce((sum, { rounds }) => sum + rounds, 0), cost };
}
