import { scale } from '@/core/input/scales';
import { fromYards, MM_PER_INCH } from '@/core/measure/units';
import type { Units } from '@/types/settings.types';

const IMPERIAL = { barrel: scale('in', 2), zero: scale('yd', 1), bullet: scale('in', 4) };
const METRIC = {
  barrel: scale('mm', 0, MM_PER_INCH),
  zero: scale('m', 1, fromYards(1, 'm')),
  bullet: scale('mm', 2, MM_PER_INCH),
};

export type GearScales = typeof IMPERIAL;

/** Reloading data is in grains everywhere. */
export const GRAINS = scale('gr', 2);

export const gearScales = ({ metric }: Units): GearScales => (metric ? METRIC : IMPERIAL);
