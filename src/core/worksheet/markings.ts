import { MIN_HANDLE_GAP_PX } from '@/constants/limits';
import { fitHomography } from '@/core/geometry/homography';
import { centroid, cornersOf, distance } from '@/core/geometry/points';
import { invert, project, rotation } from '@/core/geometry/transform';
import type { Matrix, Point, Size } from '@/types/geometry.types';
import type { MarkingStep } from '@/types/routes/analyze.types';
import type { Markings, Worksheet } from '@/types/target.types';
import type { Calibration } from './calibration';

const CORNER_INSET = 0.12;

export const levelling = ({ turnDeg }: Pick<Markings, 'turnDeg'>): Matrix =>
  rotation((turnDeg * Math.PI) / 180);

/** What the user marked before, or else a start that keeps what the printed marks gave. */
export function markingsOf(sheet: Worksheet, { width, height }: Size): Markings {
  if (sheet.markings) return sheet.markings;
  const toPhoto = invert(sheet.photoToSheet);
  const aim = { x: sheet.poaX, y: sheet.poaY };
  const [from, to] = [project(toPhoto, aim), project(toPhoto, { ...aim, x: aim.x + 1 })];
  return {
    ends: [
      { x: 0.3 * width, y: 0.35 * height },
      { x: 0.7 * width, y: 0.35 * height },
    ],
    lengthIn: null,
    aims: sheet.aims.map((sheetAim) => project(toPhoto, sheetAim)),
    turnDeg: Math.round((Math.atan2(from.y - to.y, to.x - from.x) * 1800) / Math.PI) / 10,
    corners: null,
    sheetIn: null,
  };
}

export const firstCorners = ({ width, height }: Size): Point[] =>
  cornersOf({
    x: CORNER_INSET * width,
    y: CORNER_INSET * height,
    width: (1 - 2 * CORNER_INSET) * width,
    height: (1 - 2 * CORNER_INSET) * height,
  });

/** Clockwise from the top left of the levelled photo, however the handles were dragged past each other. */
export function cornersInOrder(markings: Pick<Markings, 'corners' | 'turnDeg'>): Point[] {
  const corners = markings.corners ?? [];
  const level = levelling(markings);
  const middle = project(level, centroid(corners));
  const bearing = (corner: Point): number => {
    const { x, y } = project(level, corner);
    return Math.atan2(y - middle.y, x - middle.x);
  };
  const clockwise = [...corners].sort((a, b) => bearing(a) - bearing(b));
  // The top edge is the one that runs most nearly to the right.
  const rightward = clockwise.map((corner, index) => {
    const [from, to] = [project(level, corner), project(level, clockwise[(index + 1) % 4] ?? corner)];
    return (to.x - from.x) / distance(from, to);
  });
  const first = rightward.indexOf(Math.max(...rightward));
  return [...clockwise.slice(first), ...clockwise.slice(0, first)];
}

/** The mean lengths of the outline's level and upright sides, in pixels. */
function outlineSize(corners: readonly Point[]): Size {
  const side = (from: number): number => distance(corners[from]!, corners[(from + 1) % 4]!);
  return { width: (side(0) + side(2)) / 2, height: (side(1) + side(3)) / 2 };
}

type Flattening = Pick<Calibration, 'photoToSheet' | 'pxPerInch'>;
export interface MarkingProblem {
  step: MarkingStep;
  problem: string;
}

/** Past this ratio of its sides, a sheet's shape shows which way it lies at any usable tilt. */
const PLAINLY_OBLONG = 1.25;

/** Turns the size a quarter when the outline plainly lies the other way, as with Letter on its side. */
function laidLike(seen: Size, { width, height }: Size): Size {
  const oblong = Math.max(width / height, height / width) > PLAINLY_OBLONG;
  return oblong && seen.width > seen.height !== width > height
    ? { width: height, height: width }
    : { width, height };
}

function fromCorners(corners: Point[], size: Size): Flattening | MarkingProblem {
  const seen = outlineSize(corners);
  const sheetIn = laidLike(seen, size);
  const pxPerInch = Math.sqrt((seen.width * seen.height) / (sheetIn.width * sheetIn.height));
  const flat = cornersOf({ width: sheetIn.width * pxPerInch, height: sheetIn.height * pxPerInch });
  const photoToSheet = Math.min(seen.width, seen.height) >= MIN_HANDLE_GAP_PX && fitHomography(corners, flat);
  return photoToSheet
    ? { photoToSheet, pxPerInch }
    : { step: 'edges', problem: 'Put each handle on a corner of the sheet' };
}

function fromEnds(markings: Markings): Flattening | MarkingProblem {
  const gap = distance(...markings.ends);
  if (markings.lengthIn === null)
    return { step: 'scale', problem: 'Enter the distance between the two handles' };
  if (gap < MIN_HANDLE_GAP_PX) {
    return { step: 'scale', problem: `The two points must be at least ${MIN_HANDLE_GAP_PX} px apart` };
  }
  return { photoToSheet: levelling(markings), pxPerInch: gap / markings.lengthIn };
}

export function calibrationFrom(markings: Markings): Calibration | MarkingProblem {
  const corners = markings.corners && cornersInOrder(markings);
  const flattening =
    corners && markings.sheetIn ? fromCorners(corners, markings.sheetIn) : fromEnds(markings);
  if ('problem' in flattening) return flattening;
  if (markings.aims.length === 0) return { step: 'aim', problem: 'Tap your point of aim' };
  const flat = (point: Point): Point => project(flattening.photoToSheet, point);
  return {
    ...flattening,
    calibrated: 'manual',
    format: 'custom',
    printScale: null,
    region: corners?.map(flat) ?? null,
    aims: markings.aims.map(flat),
  };
}

/** The nearest turn that makes the line between the handles level or upright. */
export function turnToHandles({ ends: [from, to], turnDeg }: Markings): number {
  const slopeDeg = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
  return Math.round((slopeDeg + turnDeg) / 90) * 90 - slopeDeg;
}
