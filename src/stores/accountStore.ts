import { create } from 'zustand';
import { FIRST_STORES } from '@/core/sync/storeChoice';
import type { StoreList } from '@/types/sync.types';

interface Account extends StoreList {
  signedIn: boolean;
  /** The server ended the sign-in, not the user. */
  expired: boolean;
  /** Shown once, and never stored. */
  recoveryCode: string | null;
  /** Goes up when the data on show is replaced, so that every screen starts anew. */
  generation: number;
}

export const useAccount = create<Account>(() => ({
  ...FIRST_STORES,
  signedIn: false,
  expired: false,
  recoveryCode: null,
  generation: 0,
}));
