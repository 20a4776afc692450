import type { RecordKind, RecordOf } from '@/types/record.types';
import { saveRecords } from '../records';
import { findRecord } from '../rows';
import type { Db } from '../tables';

/** Changes some fields of the version that is held now, which may be newer than the one on screen. */
export async function amendRecord<Kind extends RecordKind>(
  trx: Db,
  record: RecordOf<Kind> & { kind: Kind },
  fields: Partial<RecordOf<Kind>>,
): Promise<void> {
  const held = await findRecord<Kind>(trx, record.kind, record.id);
  await saveRecords(trx, [{ ...(held ?? record), ...fields }]);
}
