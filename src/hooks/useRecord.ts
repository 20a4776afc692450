import { findRecord } from '@/services/storage/rows';
import type { RecordKind, RecordOf } from '@/types/record.types';
import { useStoreQuery } from './useStoreQuery';

/** Undefined while loading, and null when there is no such record. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null,
): RecordOf<Kind> | null | undefined {
  const record = useStoreQuery(['one', kind, id], (db) => findRecord(db, kind, id));
  return record && record.id !== id ? undefined : record;
}
