import type { Kysely } from 'kysely';
import type { BaseFields } from '@/types/base.types';
import type { Movement } from '@/types/gear.types';
import type { RecordKind } from '@/types/record.types';
import type { Target } from '@/types/target.types';
import type { HistoryTables } from './history/historyTables';

/** The only truth. `body` is the JSON of every field that has no column. */
export interface RecordRow extends BaseFields {
  kind: RecordKind;
  body: string;
}

/** Derived: one narrow row for each target that is not deleted, to filter, page and count by. */
export interface LiveTargetRow extends Pick<
  Target,
  'id' | 'createdAt' | 'status' | 'sessionId' | 'firearmId' | 'ammoId' | 'shotsFired' | 'distanceYd'
> {
  shotAt: string;
  photoId: string;
}

export interface Tables extends HistoryTables {
  records: RecordRow;
  liveTargets: LiveTargetRow;
  /** Derived: one row for each ledger entry and analysed target. `price` is JSON. */
  movements: Omit<Movement, 'price'> & { price: string | null };
  /** Why the server would not take a record. */
  syncProblems: { id: string; reason: string };
  /** Photos that the server lacks. One with a `failure` waits for the next launch. */
  photoUploads: { photoId: string; failure: string | null };
  /** JSON values that belong to this store and never sync. */
  localValues: { key: string; value: string };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
