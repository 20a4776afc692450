import type { Envelope, WireRecord } from '@/types/api.types';

const LINK_FIELDS = ['sessionId', 'firearmId', 'ammoId'];
const LINKED_KINDS = ['session', 'firearm', 'ammunition'];

export const canBeLinkedTo = ({ kind }: Pick<Envelope, 'kind'>): boolean => LINKED_KINDS.includes(kind);

/** The gear and session that a record names. */
export const linksOf = (record: WireRecord): string[] =>
  LINK_FIELDS.map((field) => record[field]).filter((id) => typeof id === 'string');

/** The photo that a record uses. A deleted target uses none. */
export function photoOf(record: WireRecord): string | null {
  if (record.kind !== 'target' || record.deletedAt) return null;
  return typeof record.photoId === 'string' ? record.photoId : record.id;
}

/**
 * A record once what it names is gone. A target survives that, while a task or a ledger entry that is left
 * with no gear is deleted. This is no edit: `updatedAt` stays, so it never beats what a user did.
 */
export function unlinked<Item extends WireRecord>(record: Item, gone: ReadonlySet<string>): Item {
  const broken = LINK_FIELDS.filter((field) => gone.has(record[field] as string));
  if (!broken.length) return record;
  const left = { ...record, ...Object.fromEntries(broken.map((field) => [field, null])) };
  return record.kind === 'target' || linksOf(left).length ? left : { ...record, deletedAt: record.updatedAt };
}
