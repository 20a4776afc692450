import type { Change } from './change';
import { refreshHistory } from './history/refreshHistory';
import { refreshCounts } from './inventory/refreshCounts';
import { refreshLiveTargets } from './liveTargets';
import type { Db } from './tables';

/** Everything that is computed from records is refreshed here, inside the transaction that changed them. */
export async function refreshDerived(trx: Db, changes: readonly Change[]): Promise<void> {
  await refreshLiveTargets(trx, changes);
  await refreshHistory(trx, changes);
  await refreshCounts(trx, changes);
}
