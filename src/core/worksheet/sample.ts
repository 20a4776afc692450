import { SAMPLE_TARGET } from '@/constants/sampleTarget';
import type { Target, Worksheet } from '@/types/target.types';
import { plainCalibration, withCalibration } from './calibration';
import { newWorksheet, withProgress } from './newWorksheet';

/** The sample is never stored, so it never enters the user's statistics. */
export const SAMPLE_ID = 'sample';

export const isSample = ({ photoId }: Target): boolean => photoId === SAMPLE_ID;

export function sampleWorksheet(): Worksheet {
  const { width, height, pxPerInch, aim, bulletDiameterIn, distanceYd, holes } = SAMPLE_TARGET;
  const sheet = newWorksheet(
    {
      photoId: SAMPLE_ID,
      photoSize: { width, height },
      photoLocalUri: '',
      capturedAt: null,
      sessionId: null,
    },
    {
      firearmId: null,
      ammoId: null,
      distanceYd,
      distanceUnit: 'yd',
      bulletDiameterIn,
      shotsFired: holes.length,
      bulls: [],
    },
  );
  return withCalibration(
    withProgress(sheet, { marks: 'not-found', setupConfirmed: true }),
    plainCalibration(pxPerInch, aim),
  );
}
