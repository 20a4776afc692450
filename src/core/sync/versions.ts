import { stringify } from 'safe-stable-stringify';
import type { Envelope, WireRecord } from '@/types/api.types';

/** Each device works these out for itself, so they say nothing about which version it holds. */
const DEVICE_FIELDS = ['ownerId', 'syncState', 'photoRemoteUrl'];
const CACHES: Record<string, string[]> = {
  firearm: ['totalRounds'],
  ammunition: ['quantityOnHand', 'costPerBox', 'currency', 'stockKnown'],
  maintenanceTask: ['lastDoneRoundCount'],
};

export function envelopeOf({ id, kind, createdAt, updatedAt, deletedAt }: Envelope): Envelope {
  return { id, kind, createdAt, updatedAt, deletedAt };
}

function contentOf(record: WireRecord): string {
  const ignored = [...DEVICE_FIELDS, ...(CACHES[record.kind] ?? [])];
  return stringify(Object.fromEntries(Object.entries(record).filter(([field]) => !ignored.includes(field))));
}

const order = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** Positive when `a` wins, and 0 for the same version. The later wins, then a deletion, then the greater text. */
export const compareVersions = (a: WireRecord, b: WireRecord): number =>
  order(a.updatedAt, b.updatedAt) ||
  order(a.deletedAt ?? '', b.deletedAt ?? '') ||
  order(contentOf(a), contentOf(b));
