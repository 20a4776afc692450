import { findSheet } from '@/core/vision/marks/findSheet';
import { plainCalibration, printCalibration } from '@/core/worksheet/calibration';
import type { Calibration } from '@/core/worksheet/calibration';
import { MARKS_NOT_FOUND, POOR_PHOTOS } from '@/core/worksheet/calibrationStatus';
import type { Photo } from '@/types/vision.types';
import type { Job } from './job';

export type Scale = Calibration & { pxPerInch: number };

export async function calibrateJob(
  { pxPerInch, aim, format, printScale }: Job,
  photo: () => Promise<Photo>,
): Promise<Scale> {
  if (pxPerInch && aim) return plainCalibration(pxPerInch, aim);
  const reading = await findSheet(await photo());
  if (reading.status === 'not-found') throw new Error(MARKS_NOT_FOUND);
  if (reading.status === 'poor-photo') throw new Error(POOR_PHOTOS[reading.cause]);
  const size = {
    value: reading.printScale ?? printScale ?? 1,
    source: reading.printScale ? 'edges' : 'confirmed',
  } as const;
  const calibration = printCalibration({ ...reading, printScale: size }, reading.format ?? format ?? null);
  if (calibration.pxPerInch === null)
    throw new Error("The sheet's code cannot be read. Give its format, with the sheet upright");
  return { ...calibration, pxPerInch: calibration.pxPerInch };
}
