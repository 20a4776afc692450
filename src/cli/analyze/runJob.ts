import { readFile, stat } from 'node:fs/promises';
import { isInside } from '@/core/geometry/points';
import { invert, project } from '@/core/geometry/transform';
import { measureGroup, offsetFrom } from '@/core/measure/group';
import { checkFileSize, checkPicture } from '@/core/photo/checkPicture';
import { assignToBulls } from '@/core/sheets/assignToBulls';
import { findHoles } from '@/core/vision/holes/findHoles';
import { openPhoto } from '@/services/photo/openPhoto.node';
import { loadHoleNetworks } from '@/services/vision/holeNetworks.node';
import type { Point } from '@/types/geometry.types';
import type { Target, TargetMetrics } from '@/types/target.types';
import type { FoundHole, Photo } from '@/types/vision.types';
import { calibrateJob } from './calibrateJob';
import type { Scale } from './calibrateJob';
import type { Job } from './job';

type Pair = [number, number];
/** In sheet pixels. A hole that the job gave has no confidence. */
type Hole = Point & Partial<FoundHole>;

export interface GroupResult {
  bull: number;
  shots: { photoPx: Pair; inches: Pair; confidence: number | null; estimated?: true }[];
  metrics: TargetMetrics;
}

export interface JobResult extends Pick<Target, 'calibrated' | 'format' | 'distanceYd'> {
  photo: string | null;
  printScale?: number;
  ms: number;
  groups: GroupResult[];
}

async function readPhoto(path: string): Promise<Photo> {
  const file = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error('There is no such file') : error;
  });
  if (!file.isFile()) throw new Error('This is not a file');
  checkFileSize(file.size);
  const bytes = await readFile(path);
  checkPicture(bytes, { heic: false });
  return openPhoto(bytes);
}

async function holesOf(job: Job, scale: Scale, photo: () => Promise<Photo>): Promise<Hole[]> {
  const onSheet = (point: Point): Point => project(scale.photoToSheet, point);
  if (job.holes) return job.holes.map(onSheet);
  const holes = await findHoles(await photo(), await loadHoleNetworks(), {
    photoToSheet: scale.photoToSheet,
    bulletPx: job.bulletDiameterIn * scale.pxPerInch,
    region: job.region?.map(onSheet) ?? scale.region,
    shotsFired: job.shotsFired ?? undefined,
  });
  // A region that is wider than a printed sheet must not let the backer's holes in.
  return holes.filter((hole) => !scale.region || isInside(hole, scale.region));
}

function groupsOf(job: Job, { aims, photoToSheet, pxPerInch }: Scale, holes: Hole[]): GroupResult[] {
  const assignments = assignToBulls(holes, aims);
  const toPhoto = invert(photoToSheet);
  const pair = ({ x, y }: Point): Pair => [x, y];
  return aims.flatMap((aim, bull) => {
    const own = holes.filter((_, index) => assignments[index]?.bull === bull);
    const offset = (hole: Point): Point => offsetFrom(aim, hole, pxPerInch);
    const metrics = measureGroup(own.map(offset), job);
    const shots = own.map((hole) => ({
      photoPx: pair(project(toPhoto, hole)),
      inches: pair(offset(hole)),
      confidence: hole.confidence ?? null,
      estimated: hole.estimated || undefined,
    }));
    return metrics ? [{ bull: bull + 1, shots, metrics }] : [];
  });
}

export async function runJob(job: Job): Promise<{ result: JobResult; scale: Scale }> {
  if (!job.holes) await loadHoleNetworks();
  const start = performance.now();
  let opened: Photo | undefined;
  const photo = async (): Promise<Photo> => (opened ??= await readPhoto(job.photo ?? ''));
  try {
    const scale = await calibrateJob(job, photo);
    const groups = groupsOf(job, scale, await holesOf(job, scale, photo));
    const { calibrated, format, printScale } = scale;
    const ms = Math.round(performance.now() - start);
    const { photo: path = null, distanceYd } = job;
    return {
      scale,
      result: { photo: path, calibrated, format, printScale: printScale?.value, distanceYd, ms, groups },
    };
  } finally {
    opened?.close();
  }
}
