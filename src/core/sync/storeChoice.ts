import type { StoreEntry, StoreList, StoreOwner } from '@/types/sync.types';

/** A browser's SQLite has room for six files, and a write needs one for its journal. */
const MAX_STORES = 5;

export const FIRST_STORES: StoreList = { open: { file: 'targets.db', owner: null }, closed: [] };

export const storeOf = (
  { open, closed }: StoreList,
  { server, userId }: StoreOwner,
): StoreEntry | undefined =>
  [open, ...closed].find(({ owner }) => owner?.server === server && owner.userId === userId);

export function emptyStoreIn({ closed }: StoreList): StoreEntry {
  const spare = closed.find(({ owner }) => !owner);
  if (spare) return spare;
  if (closed.length + 1 < MAX_STORES) return { file: `targets-${closed.length + 2}.db`, owner: null };
  throw new Error(
    `This device already holds ${MAX_STORES} accounts. To make room, sign in to one, sign out, and choose ` +
      '"Delete all my data", which then leaves its cloud copy.',
  );
}

/** Asked before the server is, so that no account is made that the device could not hold. */
export function checkRoomFor(stores: StoreList, email: string): void {
  const known = [stores.open, ...stores.closed].some(({ owner }) => !owner || owner.email === email);
  if (!known) emptyStoreIn(stores);
}

export const withOpen = ({ open, closed }: StoreList, entry: StoreEntry): StoreList => ({
  open: entry,
  closed: [open, ...closed].filter(({ file }) => file !== entry.file),
});
