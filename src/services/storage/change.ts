import type { AnyRecord, RecordKind, RecordOf } from '@/types/record.types';

/** A record's live versions around a write. A side is null where it is absent or deleted. */
export interface Change<Kind extends RecordKind = RecordKind> {
  id: string;
  kind: Kind;
  before: RecordOf<Kind> | null;
  after: RecordOf<Kind> | null;
}

const live = (record: AnyRecord | undefined): AnyRecord | null =>
  record && !record.deletedAt ? record : null;

export const changeOf = ({ id, kind }: AnyRecord, before?: AnyRecord, after?: AnyRecord): Change => ({
  id,
  kind,
  before: live(before),
  after: live(after),
});

export const changesTo = <Kind extends RecordKind>(kind: Kind, changes: readonly Change[]): Change<Kind>[] =>
  changes.filter((change) => change.kind === kind) as unknown[] as Change<Kind>[];
