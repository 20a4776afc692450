import { cornersOf } from '@/core/geometry/points';
import { MM_PER_INCH } from '@/core/measure/units';
import type { Paper, SheetFormat, SheetShape } from '@/types/sheet.types';
import { barCentre, bitsOf, CODE_BAR, CODEWORDS, STRIPS } from '../formatCode';
import {
  CHECK_RULER_IN,
  CHECK_RULER_Y,
  FORMAT_NAMES,
  LAYOUT_VERSION,
  PAPER_NAMES,
  SQUARE_CENTRES,
  squareAt,
} from '../layout';
import { across, blank, down, INKS, label, polygon, steps, STROKES } from './shapes';

const MARGIN_X = 3.75;

function code(format: SheetFormat, paper: Paper): SheetShape[] {
  const word = CODEWORDS.find((candidate) => candidate.format === format && candidate.paper === paper)!;
  return STRIPS.flatMap((strip) =>
    bitsOf(word, strip).flatMap((bit, cell, bits) => {
      // Neighbouring bars are one shape, since some printers leave a seam between two.
      if (bits[cell - 1] === bit) return [];
      const next = bits.indexOf(!bit, cell);
      const width = ((next < 0 ? bits.length : next) - cell) * CODE_BAR.width;
      const { x, y } = barCentre(strip, cell, bit);
      const bar = { x: x - CODE_BAR.width / 2, y: y - CODE_BAR.height / 2, width, height: CODE_BAR.height };
      return [polygon(cornersOf(bar), INKS.mark)];
    }),
  );
}

function heading(format: SheetFormat, paper: Paper): SheetShape[] {
  const edition = `Target Analysis  ·  ${PAPER_NAMES[paper]}  ·  layout ${LAYOUT_VERSION}`;
  return [
    label(FORMAT_NAMES[format], -MARGIN_X, -4.98, { anchor: 'start', size: 0.22, bold: true }),
    label(edition, MARGIN_X, -4.98, { anchor: 'end', size: 0.1 }),
    ...blank('Date', -MARGIN_X, -2.55, -4.6),
    ...blank('Distance', -2.4, -1.15, -4.6),
    ...blank('Firearm', -1, 1.2, -4.6),
    ...blank(format === 'app_5spot' ? 'Notes' : 'Load', 1.35, MARGIN_X, -4.6),
  ];
}

function checkRuler(): SheetShape[] {
  const zero = -CHECK_RULER_IN / 2;
  const y = CHECK_RULER_Y;
  const lengthCm = (CHECK_RULER_IN * MM_PER_INCH) / 10;
  const atCm = (cm: number): number => zero + (cm * 10) / MM_PER_INCH;
  const inchTick = (inches: number): number => (inches % 1 === 0 ? 0.14 : inches % 0.5 === 0 ? 0.1 : 0.055);
  const small = { size: 0.09 };
  return [
    across(y, zero, -zero, STROKES.bold, INKS.rule),
    ...steps(0, CHECK_RULER_IN, 1 / 8).map((inches) =>
      down(zero + inches, y - inchTick(inches), y, STROKES.hair, INKS.rule),
    ),
    ...steps(0, CHECK_RULER_IN, 1).map((inches) => label(`${inches}`, zero + inches, y - 0.17, small)),
    ...steps(0, Math.floor(lengthCm), 0.5).map((cm) =>
      down(atCm(cm), y, y + (cm % 1 === 0 ? 0.11 : 0.065), STROKES.hair, INKS.rule),
    ),
    ...steps(0, Math.floor(lengthCm), 1).map((cm) => label(`${cm}`, atCm(cm), y + 0.21, small)),
    label('in', -zero + 0.1, y - 0.05, { ...small, anchor: 'start' }),
    label('cm', -zero + 0.1, y + 0.11, { ...small, anchor: 'start' }),
    label('Print at 100%', -MARGIN_X, 5.21, { anchor: 'start', bold: true, size: 0.13 }),
    label(
      `This ruler must measure ${CHECK_RULER_IN} in (${lengthCm.toFixed(2)} cm). Photograph the whole sheet, with all four black squares.`,
      MARGIN_X,
      5.21,
      { anchor: 'end', size: 0.11 },
    ),
  ];
}

/** What every sheet carries round its target: the marks, the code, a heading and the check ruler. */
export const frame = (format: SheetFormat, paper: Paper): SheetShape[] => [
  ...SQUARE_CENTRES.map((centre) => polygon(squareAt(centre), INKS.mark)),
  ...code(format, paper),
  ...heading(format, paper),
  ...checkRuler(),
];
