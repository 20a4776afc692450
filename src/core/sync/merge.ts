import type { ZodError } from 'zod';
import { MAX_RECORD_BYTES } from '@/constants/api';
import { envelopeSchema } from '@/types/api.types';
import type { PushReply, WireRecord } from '@/types/api.types';
import { recordSchema } from '@/types/record.types';
import { canBeLinkedTo, linksOf, photoOf, unlinked } from './links';
import { compareVersions, envelopeOf } from './versions';

/** One account's records, as a backend holds them. */
export interface Holdings {
  byId(ids: string[]): Promise<WireRecord[]>;
  linkingTo(ids: string[]): Promise<WireRecord[]>;
}

export interface Merge extends Pick<PushReply, 'accepted' | 'rejected'> {
  /** To be stored under new stamps, so that every device pulls them. */
  changed: WireRecord[];
  photosInUse: string[];
  /** To be removed, unless another target still uses them. */
  photosLetGo: string[];
}

const KINDS: string[] = recordSchema.options.map(({ shape }) => shape.kind.value);
const MAX_DEPTH = 16;

const firstIssue = ({ issues: [issue] }: ZodError): string =>
  `${issue?.path.join('.') || 'record'}: ${issue?.message}`;

const nestsDeeper = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => nestsDeeper(inner, depth - 1)));

/** The record as sent, fields of newer apps included, or the reason why it is refused. */
function check(pushed: unknown): WireRecord | string {
  const envelope = envelopeSchema.safeParse(pushed);
  if (!envelope.success) return firstIssue(envelope.error);
  if (!KINDS.includes(envelope.data.kind)) return 'The server does not know this kind of record.';
  if (envelope.data.deletedAt) return envelope.data;
  if (nestsDeeper(pushed, MAX_DEPTH)) return 'The record is nested too deeply.';
  const record = { ...(pushed as object), ...envelope.data };
  const { error } = recordSchema.safeParse({ ...record, ownerId: null, syncState: 'synced' });
  return error ? firstIssue(error) : record;
}

function objection(record: WireRecord, held: WireRecord | undefined): string | null {
  if (held && held.kind !== record.kind) return 'Another kind of record has this id.';
  const bytes = new TextEncoder().encode(JSON.stringify(record)).length;
  return bytes > MAX_RECORD_BYTES ? `The record is larger than ${MAX_RECORD_BYTES / 1024} KiB.` : null;
}

const purged = (record: WireRecord): WireRecord => (record.deletedAt ? envelopeOf(record) : record);
const idOf = (pushed: unknown): string | null => {
  const id = (pushed as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id : null;
};
const deletedIds = (records: WireRecord[]): string[] =>
  records.filter((record) => record.deletedAt && canBeLinkedTo(record)).map(({ id }) => id);
const photosOf = (records: (WireRecord | undefined)[]): string[] => [
  ...new Set(records.flatMap((record) => (record && photoOf(record)) ?? [])),
];

/** What a push does to an account. Every conflict is settled here, and devices only follow. */
export async function mergePush(pushed: readonly unknown[], holdings: Holdings): Promise<Merge> {
  const rejected: Merge['rejected'] = [];
  const valid = pushed.flatMap((item) => {
    const record = check(item);
    if (typeof record !== 'string') return [record];
    rejected.push({ id: idOf(item), reason: record });
    return [];
  });
  // Gear and sessions go first, so that the rest can tell which of them are gone.
  valid.sort((a, b) => Number(canBeLinkedTo(b)) - Number(canBeLinkedTo(a)));

  const named = new Set(valid.flatMap((record) => [record.id, ...linksOf(record)]));
  const before = new Map((await holdings.byId([...named])).map((record) => [record.id, record]));
  const changed = new Map<string, WireRecord>();
  const latest = (id: string): WireRecord | undefined => changed.get(id) ?? before.get(id);
  const accepted = new Set<string>();

  for (const record of valid) {
    const held = latest(record.id);
    // An older app drops the fields that it does not know, so those are carried over.
    const whole = purged({ ...held, ...record });
    const reason = objection(whole, held);
    if (reason) {
      rejected.push({ id: record.id, reason });
      continue;
    }
    const gone = new Set(deletedIds(linksOf(whole).flatMap((id) => latest(id) ?? [])));
    const offered = purged(unlinked(whole, gone));
    const verdict = held ? compareVersions(offered, held) : 1;
    accepted.add(record.id);
    if (verdict > 0) changed.set(record.id, offered);
    // The sender holds something else than what stands, so it has to pull that again.
    else if (held && (verdict < 0 || gone.size)) changed.set(record.id, held);
  }

  const gone = new Set(deletedIds([...changed.values()]));
  for (const record of gone.size ? await holdings.linkingTo([...gone]) : []) {
    changed.set(record.id, purged(unlinked(changed.get(record.id) ?? record, gone)));
  }

  const ids = [...accepted];
  const photosInUse = photosOf(ids.map(latest));
  const deletedTargets = ids.filter((id) => latest(id)?.kind === 'target' && latest(id)?.deletedAt);
  const photosLetGo = [...new Set([...photosOf(ids.map((id) => before.get(id))), ...deletedTargets])];
  return {
    accepted: ids,
    rejected,
    changed: [...changed.values()],
    photosInUse,
    photosLetGo: photosLetGo.filter((id) => !photosInUse.includes(id)),
  };
}
