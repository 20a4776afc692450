import { IDENTITY } from '@/core/geometry/transform';
import { baseFields } from '@/core/records/fields';
import type { LastSetup } from '@/types/settings.types';
import type { Progress, Worksheet } from '@/types/target.types';

export const NO_PROGRESS: Progress = {
  waitingOn: null,
  marks: 'unsought',
  setupConfirmed: false,
  searched: false,
  corrected: false,
  bulls: [],
  combine: null,
};

type Capture = Pick<Worksheet, 'photoId' | 'photoSize' | 'photoLocalUri' | 'capturedAt' | 'sessionId'>;

export function newWorksheet(capture: Capture, { bulls, ...setup }: LastSetup): Worksheet {
  return {
    ...baseFields(capture.photoId),
    ...capture,
    ...setup,
    kind: 'target',
    status: 'draft',
    photoRemoteUrl: null,
    format: 'custom',
    calibrated: null,
    pxPerInch: null,
    photoToSheet: IDENTITY,
    region: null,
    printScale: null,
    markings: null,
    poaX: 0,
    poaY: 0,
    aims: [],
    earlierHoles: [],
    shotsOffPaper: 0,
    shots: [],
    metrics: null,
    reviewed: true,
    progress: { ...NO_PROGRESS, bulls },
  };
}

export const withProgress = (sheet: Worksheet, progress: Partial<Progress>): Worksheet => ({
  ...sheet,
  progress: { ...sheet.progress, ...progress },
});

/** After a change to what the search depends on. Holes that the user has corrected stay as they are. */
export const needingSearch = (sheet: Worksheet): Worksheet =>
  sheet.progress.corrected ? sheet : withProgress(sheet, { searched: false });

export const bulletPxOf = ({ bulletDiameterIn, pxPerInch }: Worksheet): number =>
  bulletDiameterIn * (pxPerInch ?? 0);
