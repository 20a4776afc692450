import type { Target } from '@/types/target.types';

const SIDE_BY_SIDE = { min: 2, max: 4 };

/** Null when these targets can be shown side by side. */
export function whyNotComparable(targets: readonly Pick<Target, 'status'>[]): string | null {
  const { min, max } = SIDE_BY_SIDE;
  if (targets.some(({ status }) => status === 'draft')) return 'A draft cannot be compared.';
  return targets.length < min || targets.length > max ? `Choose ${min} to ${max} to compare.` : null;
}
