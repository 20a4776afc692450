import type { Point } from '@/types/geometry.types';
import type { Ink, SheetShape } from '@/types/sheet.types';

/** Only the marks are black. The rest prints pale in colour or grey, so that holes show on it. */
export const INKS = {
  mark: '#000000',
  aim: '#ff8a1f',
  text: '#555555',
  rule: '#6e6e6e',
  grid: '#8fb4c7',
  faint: '#d3e2ea',
  paper: '#ffffff',
} as const;

export const STROKES = { hair: 0.007, thin: 0.012, bold: 0.03 } as const;

type Text = Extract<SheetShape, { kind: 'text' }>;

export const polygon = (points: Point[], ink: Ink): SheetShape => ({ kind: 'polygon', points, ink });

export const across = (y: number, left: number, right: number, width: number, ink: Ink): SheetShape => ({
  kind: 'line',
  from: { x: left, y },
  to: { x: right, y },
  width,
  ink,
});

export const down = (x: number, top: number, bottom: number, width: number, ink: Ink): SheetShape => ({
  kind: 'line',
  from: { x, y: top },
  to: { x, y: bottom },
  width,
  ink,
});

export const label = (
  text: string,
  x: number,
  y: number,
  style: Partial<Pick<Text, 'anchor' | 'size' | 'bold' | 'ink'>> = {},
): SheetShape => ({
  kind: 'text',
  text,
  at: { x, y },
  anchor: 'middle',
  size: 0.115,
  bold: false,
  ink: INKS.text,
  ...style,
});

/** A caption over the start of a line to write on. */
export const blank = (caption: string, left: number, right: number, y: number): SheetShape[] => [
  label(caption, left, y - 0.04, { anchor: 'start', size: 0.1 }),
  across(y, left, right, STROKES.hair, INKS.rule),
];

/** From `first` to `last` inclusive. */
export const steps = (first: number, last: number, step: number): number[] =>
  Array.from({ length: Math.round((last - first) / step) + 1 }, (_, index) => first + index * step);
