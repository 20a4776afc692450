import { create } from 'zustand';
import type { StoreEntry } from '@/types/sync.types';

interface Account {
  /** The store that the app shows. It keeps its owner after signing out. */
  open: StoreEntry;
  /** The stores of other accounts that have used this device. */
  closed: StoreEntry[];
  signedIn: boolean;
  /** The server ended the sign-in, not the user. */
  expired: boolean;
  /** Shown once, and never stored. */
  recoveryCode: string | null;
}

export const useAccount = create<Account>(() => ({
  open: { file: 'targets.db', owner: null },
  closed: [],
  signedIn: false,
  expired: false,
  recoveryCode: null,
}));
