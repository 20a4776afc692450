import { backendAt } from '@/api/backend';
import { failedWith } from '@/core/sync/CallError';
import { checkRoomFor } from '@/core/sync/storeChoice';
import { dropToken, keepToken, readToken } from '@/services/auth/tokenVault';
import type { Reset } from '@/types/api.types';
import type { StoreOwner } from '@/types/sync.types';
import { openLastStore, openStoreOf, wipeOpenStore } from './accountData';
import { useAccount } from './accountStore';
import { notify, showError } from './promptStore';
import { startSync, stopSync } from './syncSession';

export type WayIn = 'signIn' | 'signUp' | 'reset';

let current: { owner: StoreOwner; token: string } | null = null;

function begin(owner: StoreOwner, token: string): void {
  current = { owner, token };
  useAccount.setState({ signedIn: true, expired: false });
  startSync(
    owner.server,
    token,
    () => void expire().catch((error) => showError('Could not sign out', error)),
  );
}

async function end(): Promise<void> {
  if (!current) return;
  const { userId } = current.owner;
  current = null;
  await stopSync();
  useAccount.setState({ signedIn: false });
  await dropToken(userId);
}

async function expire(): Promise<void> {
  if (!current) return;
  await end();
  useAccount.setState({ expired: true });
  notify({ message: 'You were signed out. Your data is still on this device.' });
}

/** Opens the store that was open last, and goes on syncing it if the user was signed in. */
export async function resumeAccount(): Promise<void> {
  await stopSync();
  await openLastStore();
  const { owner } = useAccount.getState().open;
  const token = owner && (await readToken(owner.userId));
  if (owner && token) begin(owner, token);
}

export async function enterAccount(
  way: WayIn,
  { server, ...details }: Reset & { server: string },
): Promise<void> {
  checkRoomFor(useAccount.getState(), details.email);
  const { token, userId, recoveryCode = null } = await backendAt(server)[way](details);
  const owner = { server, userId, email: details.email };
  try {
    await openStoreOf(owner);
    await keepToken(userId, token);
    begin(owner, token);
  } finally {
    // The account exists even if this device failed to take it, and its code cannot be had again.
    useAccount.setState({ recoveryCode });
  }
}

export async function signOut(): Promise<void> {
  const backend = current && backendAt(current.owner.server, current.token);
  await end();
  // With no signal the token cannot be revoked, but this device held the only copy.
  backend?.signOut().catch(() => undefined);
}

/** Signed in, the device is wiped only once the server has confirmed. */
export async function deleteAllData(): Promise<void> {
  if (current) {
    const { owner, token } = current;
    await stopSync();
    try {
      await backendAt(owner.server, token).deleteAccount();
    } catch (error) {
      if (failedWith(error, 401)) await expire();
      else begin(owner, token);
      throw error;
    }
    await end();
  }
  await wipeOpenStore();
  useAccount.setState({ expired: false });
}
