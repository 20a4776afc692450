import { create } from 'zustand';
import type { SyncStatus } from '@/types/sync.types';

export const useSync = create<SyncStatus>(() => ({
  link: 'working',
  lastSyncedAt: null,
  changes: 0,
  photos: 0,
  failed: 0,
  problems: [],
  unreadable: 0,
}));
