import { emptyStoreIn, FIRST_STORES, storeOf, withOpen } from '@/core/sync/storeChoice';
import { readStoreList, writeStoreList } from '@/services/auth/storeList';
import { removeSharedCopies } from '@/services/share/shareFile';
import { connect } from '@/services/storage/connection';
import { openDatabase } from '@/services/storage/database';
import { openStore, store, transact } from '@/services/storage/store';
import { claimStore, copyRecords, emptyStore, wipeDevice } from '@/services/sync/ownership';
import type { StoreEntry, StoreOwner } from '@/types/sync.types';
import { useAccount } from './accountStore';
import { ask, notify } from './promptStore';
import { queryClient } from './queryClient';
import { changeSettings, useSettings } from './settingsStore';
import { thisDevice } from './syncDevice';

async function noteOpen(entry: StoreEntry): Promise<void> {
  const stores = withOpen(useAccount.getState(), entry);
  await writeStoreList(stores);
  useAccount.setState(stores);
}

/** Drops whatever outside the store still names or shows its records. */
function forgetRecords(): void {
  changeSettings({ lastSetup: useSettings.getInitialState().lastSetup, printScaleConfirmedIn: null });
  notify(null);
  queryClient.clear();
  useAccount.setState(({ generation }) => ({ generation: generation + 1 }));
}

export async function openLastStore(): Promise<void> {
  const stores = (await readStoreList()) ?? FIRST_STORES;
  await openStore(await connect(stores.open.file));
  useAccount.setState(stores);
}

async function switchTo(entry: StoreEntry): Promise<void> {
  const before = useAccount.getState().open;
  await noteOpen(entry);
  try {
    await openStore(await connect(entry.file));
  } catch (error) {
    await noteOpen(before);
    throw error;
  }
  forgetRecords();
}

async function moveRecordsTo(entry: StoreEntry, ownerId: string): Promise<void> {
  const theirs = await openDatabase(await connect(entry.file));
  try {
    await copyRecords(store(), theirs, ownerId);
  } finally {
    await theirs.destroy();
  }
  await emptyStore(store());
}

/** After a server has moved or an account was made anew, the old records would otherwise be out of reach. */
async function agreesToBring(before: StoreOwner, owner: StoreOwner): Promise<boolean> {
  if (before.email !== owner.email) return false;
  const answer = await ask({
    title: 'Bring your records along?',
    message: `The records on this device belong to an earlier account of ${before.email}, on ${before.server}. If you leave them, they stay hidden until you sign in to that one.`,
    answers: [{ label: 'Add them to this account', value: true }],
    dismiss: 'Leave them',
  });
  return answer ?? false;
}

/** Records made with no account join the one that signs in. Those of another account are put away. */
export async function openStoreOf(owner: StoreOwner): Promise<void> {
  const stores = useAccount.getState();
  const { open } = stores;
  const own = storeOf(stores, owner);
  if (own && own !== open) {
    if (!open.owner) await moveRecordsTo(own, owner.userId);
    await switchTo(own);
  } else if (own || !open.owner || (await agreesToBring(open.owner, owner))) {
    await noteOpen({ ...open, owner });
  } else {
    await switchTo({ ...emptyStoreIn(stores), owner });
  }
  await transact((trx) => claimStore(trx, owner));
}

export async function wipeOpenStore(): Promise<void> {
  removeSharedCopies();
  await wipeDevice(thisDevice());
  await noteOpen({ ...useAccount.getState().open, owner: null });
  forgetRecords();
}
