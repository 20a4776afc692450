import type { Estimate, Interval } from '@/types/stats.types';

/** How far a ratio is from 1. Never 0, since a clear difference must not read as none. */
export const percentOff = (ratio: number): number => Math.max(1, Math.round(Math.abs(ratio - 1) * 100));

const wayOf = (ratio: number): string => (ratio < 1 ? 'tighter' : 'wider');

function limitsText(interval: Interval): string {
  const percents = interval.map(percentOff);
  return `${Math.min(...percents)}–${Math.max(...percents)}%`;
}

/** "22% tighter" and "8–34%", for a ratio whose interval is all on one side of 1. */
export const changeWords = ({ value, interval }: Estimate): { change: string; range: string } => ({
  change: `${percentOff(value)}% ${wayOf(value)}`,
  range: limitsText(interval),
});

/** "12% tighter to 9% wider", or "8–34% tighter" */
export function rangeWords(interval: Interval): string {
  const [low, high] = interval;
  if (low < 1 && high > 1) return `${percentOff(low)}% tighter to ${percentOff(high)}% wider`;
  return `${limitsText(interval)} ${wayOf(low)}`;
}
