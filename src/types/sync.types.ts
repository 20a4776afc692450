/** A record or photo that the server would not take. It stays on the device. */
export interface SyncProblem {
  id: string;
  name: string;
  reason: string;
}

/** What the device holds that the server does not. */
export interface Backlog {
  changes: number;
  photos: number;
  /** How many of those are not tried again until the next launch. `problems` lists the first few. */
  failed: number;
  problems: SyncProblem[];
  /** Records from a newer version of the app, which this one leaves on the server. */
  unreadable: number;
}

export interface SyncStatus extends Backlog {
  /** `working` until the first exchange ends, and while a long one goes on. */
  link: 'working' | 'idle' | 'unreachable' | 'failing';
  lastSyncedAt: string | null;
}

export interface StoreOwner {
  server: string;
  userId: string;
  email: string;
}

/** One of the device's databases. */
export interface StoreEntry {
  file: string;
  owner: StoreOwner | null;
}

export interface StoreList {
  /** The store that the app shows. It keeps its owner after signing out. */
  open: StoreEntry;
  /** The stores of other accounts that have used this device. One with no owner is empty. */
  closed: StoreEntry[];
}
