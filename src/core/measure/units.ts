import type { DistanceUnit } from '@/types/target.types';

export const MM_PER_INCH = 25.4;
const YARDS_PER_METRE = 1.0936;
const INCHES_PER_MOA_AT_100_YD = 1.047;
const INCHES_PER_MIL_AT_100_YD = 3.6;

export const toYards = (distance: number, unit: DistanceUnit): number =>
  unit === 'm' ? distance * YARDS_PER_METRE : distance;

export const fromYards = (yards: number, unit: DistanceUnit): number =>
  unit === 'm' ? yards / YARDS_PER_METRE : yards;

export const inchesToMoa = (inches: number, distanceYd: number): number =>
  inches / ((INCHES_PER_MOA_AT_100_YD * distanceYd) / 100);

export const moaToMils = (moa: number): number => (moa * INCHES_PER_MOA_AT_100_YD) / INCHES_PER_MIL_AT_100_YD;
