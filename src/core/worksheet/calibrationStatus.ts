import { percent } from '@/core/measure/formatting';
import { FORMAT_NAMES } from '@/core/sheets/layout';
import type { Target, Worksheet } from '@/types/target.types';

export const MARKS_NOT_FOUND = 'Calibration marks not found';

export const POOR_PHOTOS = {
  blurred: 'The photo is too blurred to measure',
  dark: 'The photo is too dark to measure',
  steep: 'The photo was taken at too steep an angle',
};

const REMEDIES = {
  blurred: 'Hold still and let it focus.',
  dark: 'Move into the light, or use the torch.',
  steep: 'Hold the camera square-on.',
};

const SCALE_SOURCES = {
  edges: "from the paper's edges",
  remembered: 'the last known',
  confirmed: 'as you confirmed',
};

interface CalibrationStatus {
  headline: string;
  detail: string;
  tone: 'main' | 'good' | 'caution' | 'bad';
  retake?: boolean;
}

export const formatName = ({ format }: Target): string =>
  format === 'custom' ? 'Set by hand' : FORMAT_NAMES[format];

export const printSizeText = ({ printScale }: Target): string =>
  printScale ? `${percent(printScale.value)}, ${SCALE_SOURCES[printScale.source]}` : '';

export function calibrationStatus(sheet: Worksheet): CalibrationStatus {
  if (sheet.calibrated === 'auto') {
    return {
      headline: 'Calibrated',
      detail: `${formatName(sheet)}. Print size ${printSizeText(sheet)}.`,
      tone: 'good',
    };
  }
  if (sheet.calibrated === 'manual')
    return { headline: 'Scale set', detail: 'You set the scale and aim by hand.', tone: 'good' };
  const { marks } = sheet.progress;
  switch (marks) {
    case 'unsought':
      return {
        headline: 'Reading the sheet…',
        detail: 'Looking for the printed corner squares.',
        tone: 'main',
      };
    case 'unreadable':
      return {
        headline: 'Which sheet is this?',
        detail: 'Its squares show, but its code cannot be read.',
        tone: 'caution',
      };
    case 'found':
    case 'not-found':
      return {
        headline: MARKS_NOT_FOUND,
        detail: 'You set the scale and aim by hand next.',
        tone: 'caution',
      };
    default:
      return {
        headline: POOR_PHOTOS[marks],
        detail: REMEDIES[marks],
        tone: 'bad',
        retake: sheet.status === 'draft',
      };
  }
}
