import { linkTo } from '@/core/inventory/movements';
import { blankEntry } from '@/core/records/blanks';
import type { Gear, LedgerEntry } from '@/types/gear.types';
import { deleteRecords, saveRecords } from '../records';
import { listRecords } from '../rows';
import type { Db } from '../tables';
import { historyOf } from './history';

const otherKind = ({ kind }: Gear): Gear['kind'] => (kind === 'firearm' ? 'ammunition' : 'firearm');

async function otherSide(
  db: Db,
  gear: Gear,
): Promise<{ link: ReturnType<typeof linkTo>; ids: Set<string | null> }> {
  const kind = otherKind(gear);
  return { link: linkTo({ kind }), ids: new Set((await listRecords(db, kind)).map(({ id }) => id)) };
}

/** The gear, its tasks and its entries, but for rounds that still count for a firearm or ammunition. */
export async function idsGoingWith(db: Db, gear: Gear): Promise<string[]> {
  const other = await otherSide(db, gear);
  const history = await historyOf(db, linkTo(gear), gear.id);
  const entries = history.filter(
    (movement) => movement.type !== 'target' && !other.ids.has(movement[other.link]),
  );
  const tasks = (await listRecords(db, 'maintenanceTask')).filter(({ firearmId }) => firearmId === gear.id);
  return [gear, ...tasks, ...entries].map(({ id }) => id);
}

/** Next to the target's id, so that it keeps its place and two devices that both delete write the same entry. */
const standInId = (targetId: string): string =>
  targetId.slice(0, -1) + (parseInt(targetId.slice(-1), 16) ^ 1).toString(16);

/** Deleting ammunition does not make a barrel newer, so each target leaves its rounds behind for the other side. */
export async function deleteWithTargets(trx: Db, gear: Gear): Promise<void> {
  const other = await otherSide(trx, gear);
  const standIns = (await historyOf(trx, linkTo(gear), gear.id))
    .filter((movement) => movement.type === 'target' && other.ids.has(movement[other.link]))
    .map((movement): LedgerEntry => ({
      ...blankEntry(standInId(movement.id), 'fired', movement.at),
      [other.link]: movement[other.link],
      rounds: movement.rounds,
      note: `Deleted target, ${gear.name}`,
    }));
  const targets = await trx
    .selectFrom('liveTargets')
    .select('id')
    .where(linkTo(gear), '=', gear.id)
    .execute();
  await deleteRecords(trx, [...(await idsGoingWith(trx, gear)), ...targets.map(({ id }) => id)]);
  await saveRecords(trx, standIns);
}
