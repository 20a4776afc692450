import { listRecords } from '@/services/storage/rows';
import type { RecordKind, RecordOf } from '@/types/record.types';
import { useStoreQuery } from './useStoreQuery';

export const useRecords = <Kind extends Exclude<RecordKind, 'target'>>(
  kind: Kind,
): RecordOf<Kind>[] | undefined => useStoreQuery(['all', kind], (db) => listRecords(db, kind));
