import { z } from 'zod';
import { DISTANCE_YD } from '@/constants/limits';
import { inchesToMoa } from '@/core/measure/units';
import { hasSpread, pool, sumsOf } from '@/core/stats/pool';
import type { Sums } from '@/types/stats.types';
import { readJsonLines } from './jsonLines';

const MOST_INCHES = 10_000;
const inchesSchema = z.number().min(-MOST_INCHES).max(MOST_INCHES);

const failureSchema = z.object({ error: z.string() });
const resultSchema = z.object({
  distanceYd: z.number().min(DISTANCE_YD.min).max(DISTANCE_YD.max),
  groups: z.array(z.object({ shots: z.array(z.object({ inches: z.tuple([inchesSchema, inchesSchema]) })) })),
});

/** A file of results, pooled in MOA. */
export interface ResultsFile {
  path: string;
  sums: Sums;
  distancesYd: Set<number>;
  failedJobs: number;
}

export async function readResults(path: string): Promise<ResultsFile> {
  const groups: Sums[] = [];
  const distancesYd = new Set<number>();
  let failedJobs = 0;
  for (const line of await readJsonLines(path)) {
    if ('error' in line) throw new Error(line.error);
    if (failureSchema.safeParse(line.value).success) {
      failedJobs++;
      continue;
    }
    const { data, error } = resultSchema.safeParse(line.value);
    if (error) {
      const faults = error.issues
        .slice(0, 1)
        .map((issue) => `${issue.path.join('.') || 'the line'}: ${issue.message}`);
      throw new Error(`${line.where} is not a result of analyze --json (${faults.join()})`);
    }
    distancesYd.add(data.distanceYd);
    const moa = (inches: number): number => inchesToMoa(inches, data.distanceYd);
    for (const { shots } of data.groups) {
      groups.push(sumsOf(shots.map(({ inches: [x, y] }) => ({ x: moa(x), y: moa(y) }))));
    }
  }
  const sums = pool(groups);
  if (!hasSpread(sums)) throw new Error(`${path} holds no group of two or more separate shots`);
  return { path, sums, distancesYd, failedJobs };
}
