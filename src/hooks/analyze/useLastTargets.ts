import { useStoreQuery } from '@/hooks/useStoreQuery';
import { selectTargets } from '@/services/storage/liveTargets';
import type { Db } from '@/services/storage/tables';
import type { Firearm } from '@/types/gear.types';
import type { Target } from '@/types/target.types';

const lastOf = (db: Db, firearmId: string): Promise<Target[]> =>
  selectTargets(db, (query) =>
    query.where('firearmId', '=', firearmId).where('status', '!=', 'draft').limit(1),
  );

/** The last saved target of each of these firearms that has one. */
export function useLastTargets(firearms: Firearm[]): Target[] {
  const ids = firearms.map(({ id }) => id);
  return (
    useStoreQuery(['lastTargets', ids], (db) => Promise.all(ids.map((id) => lastOf(db, id))))?.flat() ?? []
  );
}
