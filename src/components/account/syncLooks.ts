import type { IconName } from '@/components/shared/Icon';
import type { SyncSummary } from '@/core/sync/summary';
import type { Tone } from '@/theme/palette';

export const SYNC_LOOKS: Record<SyncSummary['state'], { name: IconName; tone: Tone }> = {
  synced: { name: 'cloud-done', tone: 'good' },
  syncing: { name: 'sync', tone: 'accent' },
  offline: { name: 'cloud-off', tone: 'caution' },
  problem: { name: 'sync-problem', tone: 'bad' },
};
