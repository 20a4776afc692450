import { plural } from '@/core/records/names';
import type { Cell, Doubt } from '@/types/history.types';
import { sumBy } from '@/utils/sumBy';

const DOUBTS: Record<Doubt, string> = {
  unplaced: 'with fewer holes than shots',
  surplus: 'with more holes than shots',
  unreviewed: 'not reviewed yet',
};

/** A number of groups, and the words that follow "3 groups". */
export type Omission = [groups: number, why: string];

export const doubtedGroups = (parts: readonly Pick<Cell, 'doubt' | 'groups'>[]): Omission[] =>
  Object.entries(DOUBTS).map(([kind, why]) => [
    sumBy(parts, ({ doubt, groups }) => (doubt === kind ? groups : 0)),
    why,
  ]);

/** Null when nothing was left out. */
export function leftOutText(omissions: readonly Omission[], flyers: boolean): string | null {
  const parts = omissions
    .filter(([groups]) => groups > 0)
    .map(([groups, why]) => `${plural(groups, 'group')} ${why}`);
  if (!flyers) parts.push('flyers');
  return parts.length > 0 ? `Left out: ${parts.join('; ')}.` : null;
}
