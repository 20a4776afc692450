import type { Click } from '@/types/gear.types';

export const CLICK_VALUES: Click[] = [
  { size: 0.125, unit: 'moa' },
  { size: 0.25, unit: 'moa' },
  { size: 0.5, unit: 'moa' },
  { size: 1, unit: 'moa' },
  { size: 0.05, unit: 'mil' },
  { size: 0.1, unit: 'mil' },
  { size: 0.2, unit: 'mil' },
];

const FRACTIONS: Record<number, string> = { 0.125: '1/8', 0.25: '1/4', 0.5: '1/2' };

export const clickName = ({ size, unit }: Click): string =>
  unit === 'moa' ? `${FRACTIONS[size] ?? size} MOA` : `${size} mil`;
