import { InvalidArgumentError } from 'commander';
import { DISTANCE_YD } from '@/constants/limits';
import { readNumber } from '@/core/input/typedNumber';
import type { NumberRule } from '@/core/input/typedNumber';
import { fromYards, toYards } from '@/core/measure/units';

export const numberOption =
  (rule: NumberRule) =>
  (text: string): number => {
    const reading = readNumber(text, rule);
    if ('problem' in reading) throw new InvalidArgumentError(`${reading.problem}.`);
    return reading.value;
  };

/** In yards. */
export function distanceOption(text: string): number {
  const [, figure, unitText] = /^(.+?)\s*(yds?|yards?|m|met(?:re|er)s?)\s*$/i.exec(text) ?? [];
  if (!figure || !unitText) throw new InvalidArgumentError('Give the unit too, as in 100yd or 100m.');
  const unit = /^m/i.test(unitText) ? 'm' : 'yd';
  const max = Math.floor(fromYards(DISTANCE_YD.max, unit));
  return toYards(numberOption({ min: DISTANCE_YD.min, max, unit })(figure), unit);
}

export function pixelOption(text: string): number[] {
  const parts = text.split(',').map((part) => (part.trim() ? Number(part) : NaN));
  if (parts.length !== 2 || !parts.every(Number.isFinite))
    throw new InvalidArgumentError('Give X,Y, as in 600,800.');
  return parts;
}
