import { subtract } from '@/core/geometry/points';
import { project } from '@/core/geometry/transform';
import type { Matrix } from '@/types/geometry.types';
import type { PoorPhotoCause } from '@/types/sheet.types';
import type { SquareFit } from './fitSquares';
import { median, quantile } from './quantile';
import { facing } from './traceEdges';

/** Of 255. Under this, paper is too near the sensor's noise for a grey hole to show. */
const DARKEST_PAPER = 36;
/** Beyond this the torn rim of a hole hides it, and any bow in the paper costs more than its own height. */
const STEEPEST_TILT = (55 * Math.PI) / 180;
/** A standard deviation in inches. At this blur, .22 holes that touch can no longer be told apart. */
const MOST_BLUR = 0.055;

/** The angle between the line of sight and the sheet's normal, from how a small circle is foreshortened. */
function tiltOf(sheetToPhoto: Matrix): number {
  const centre = project(sheetToPhoto, { x: 0, y: 0 });
  const right = subtract(project(sheetToPhoto, { x: 0.01, y: 0 }), centre);
  const down = subtract(project(sheetToPhoto, { x: 0, y: 0.01 }), centre);
  const turning = Math.hypot(right.x + down.y, right.y - down.x);
  const shearing = Math.hypot(right.x - down.y, right.y + down.x);
  return Math.acos(Math.abs(turning - shearing) / (turning + shearing));
}

/** Why a photo whose squares were found is not fit to measure, if it is not. */
export function photoFault({ sheetToPhoto, edges }: SquareFit): PoorPhotoCause | null {
  const paperLevels = edges.map((edge) => edge.paperLevel);
  if (quantile(paperLevels, 0.75) < DARKEST_PAPER) return 'dark';
  if (tiltOf(sheetToPhoto) > STEEPEST_TILT) return 'steep';
  // Camera shake blurs one direction only.
  const blurAlong = (axis: 'x' | 'y'): number => median(facing(edges, axis).map((edge) => edge.blur));
  return Math.max(blurAlong('x'), blurAlong('y')) > MOST_BLUR ? 'blurred' : null;
}
