import { useShallow } from 'zustand/react/shallow';
import { summariseSync } from '@/core/sync/summary';
import type { SyncSummary } from '@/core/sync/summary';
import { useAccount } from '@/stores/accountStore';
import { useSync } from '@/stores/syncStore';

/** Null when signed out. */
export function useSyncSummary(): SyncSummary | null {
  const summary = useSync(useShallow(summariseSync));
  return useAccount(({ signedIn }) => signedIn) ? summary : null;
}
