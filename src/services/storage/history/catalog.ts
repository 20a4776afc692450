import type { Catalog } from '@/types/history.types';
import { listRecords } from '../rows';
import type { Db } from '../tables';

const byName = <Gear extends { id: string; name: string }>(gear: Gear[]): Map<string, Gear> =>
  new Map(gear.sort((a, b) => a.name.localeCompare(b.name)).map((item) => [item.id, item]));

export async function readCatalog(db: Db): Promise<Catalog> {
  const distances = await db
    .selectFrom('groupSums')
    .select(['distanceYd', 'distanceUnit'])
    .distinct()
    .orderBy('distanceYd')
    .execute();
  return {
    firearms: byName(await listRecords(db, 'firearm')),
    ammunition: byName(await listRecords(db, 'ammunition')),
    distances: new Map(distances.map(({ distanceYd, distanceUnit }) => [distanceYd, distanceUnit])),
  };
}
