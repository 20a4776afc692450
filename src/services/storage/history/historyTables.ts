import type { Bands, Doubt, SizeMetric } from '@/types/history.types';
import type { Sums } from '@/types/stats.types';
import type { Target } from '@/types/target.types';

type Circumstances = Pick<
  Target,
  'id' | 'sessionId' | 'firearmId' | 'ammoId' | 'distanceYd' | 'distanceUnit'
>;

/** One saved target's sums in MOA. A target with flyers has two rows, with and without them. */
export interface GroupSumsRow extends Circumstances, Sums, Record<SizeMetric, number | null> {
  flyers: 'none' | 'with' | 'without';
  shotAt: string;
  /** The day of a target that has no session. */
  shotDay: string;
  doubt: Doubt | null;
}

/** Derived, so that a long history is compared without reading one target. */
export interface HistoryTables {
  groupSums: GroupSumsRow;
  liveSessions: Bands & { id: string; day: string };
}
