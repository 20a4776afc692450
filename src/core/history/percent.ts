import type { Estimate } from '@/types/stats.types';

/** How far a ratio is from 1. Never 0, since a clear difference must not read as none. */
export const percentOff = (ratio: number): number => Math.max(1, Math.round(Math.abs(ratio - 1) * 100));

/** "22% tighter" and "8–34%", for a ratio whose interval is all on one side of 1. */
export function changeWords({ value, interval }: Estimate): { change: string; range: string } {
  const limits = interval.map(percentOff).sort((a, b) => a - b);
  return {
    change: `${percentOff(value)}% ${value < 1 ? 'tighter' : 'wider'}`,
    range: `${limits.join('–')}%`,
  };
}

/** "12% tighter to 9% wider" */
export const rangeWords = ({ interval }: Pick<Estimate, 'interval'>): string =>
  interval.map((limit) => `${percentOff(limit)}% ${limit < 1 ? 'tighter' : 'wider'}`).join(' to ');
