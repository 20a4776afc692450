import { joinParts, plural } from '@/core/records/names';
import type { SyncStatus } from '@/types/sync.types';

export interface SyncSummary {
  state: 'synced' | 'syncing' | 'offline' | 'problem';
  text: string;
}

export function summariseSync({ link, changes, photos, failed, unreadable }: SyncStatus): SyncSummary {
  const left = [changes && plural(changes, 'change'), photos && plural(photos, 'photo')].filter(Boolean);
  const waiting = left.length > 0 && `${left.join(' and ')} waiting`;
  if (failed) return { state: 'problem', text: `${plural(failed, 'item')} not backed up` };
  if (link === 'failing') return { state: 'problem', text: joinParts('Server error', waiting) };
  if (link === 'unreachable') return { state: 'offline', text: joinParts('Offline', waiting) };
  if (link === 'working' || waiting) return { state: 'syncing', text: joinParts('Syncing', waiting) };
  if (unreadable) return { state: 'problem', text: `Update the app to see ${plural(unreadable, 'record')}` };
  return { state: 'synced', text: 'Up to date' };
}
