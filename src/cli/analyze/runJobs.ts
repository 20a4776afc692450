import { stripVTControlCharacters } from 'node:util';
import { plural } from '@/core/records/names';
import { describeError } from '@/utils/errors';
import type { JsonLine } from '../jsonLines';
import { parseJob } from './job';
import { overlayWriter } from './overlay';
import { resultsTable } from './report';
import { runJob } from './runJob';
import type { JobResult } from './runJob';

export interface Output {
  json?: boolean;
  overlay?: string;
}

/** Runs with more jobs than this report their progress. */
const SHORT_RUN = 3;

const tell = (message: string): void => console.error(stripVTControlCharacters(message));

function photoNamedIn(line: JsonLine): string | null {
  const photo: unknown = 'value' in line && Object(line.value).photo;
  return typeof photo === 'string' ? photo : null;
}

/** A job that fails is reported and the rest go on. Returns whether all succeeded. */
export async function runJobs(lines: readonly JsonLine[], { json, overlay }: Output): Promise<boolean> {
  const writeOverlay = overlay ? overlayWriter(overlay) : null;
  const results: JobResult[] = [];
  let failures = 0;
  for (const [index, line] of lines.entries()) {
    const photo = photoNamedIn(line);
    const name = photo ?? line.where;
    if (!json && lines.length > SHORT_RUN) tell(`[${index + 1}/${lines.length}] ${name}`);
    try {
      if ('error' in line) throw new Error(line.error);
      const job = parseJob(line.value);
      const { result, scale } = await runJob(job);
      await writeOverlay?.(result, scale, job.bulletDiameterIn);
      const holes = result.groups.reduce((sum, { shots }) => sum + shots.length, 0);
      if (json) console.log(JSON.stringify(result));
      else results.push(result);
      if (!json && job.shotsFired && holes !== job.shotsFired) {
        tell(`warning: ${name}: ${plural(holes, 'hole')}, but ${plural(job.shotsFired, 'shot')} fired`);
      }
    } catch (error) {
      failures++;
      if (json) console.log(JSON.stringify({ photo, error: describeError(error) }));
      else tell(`error: ${'error' in line ? '' : `${name}: `}${describeError(error)}`);
    }
  }
  if (results.length > 0) console.log(resultsTable(results));
  return failures === 0;
}
