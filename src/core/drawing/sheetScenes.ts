import { boundsOf, centroid, cornersOf } from '@/core/geometry/points';
import { project } from '@/core/geometry/transform';
import { aimOf, extremeSpread, offsetsOf } from '@/core/measure/group';
import { joinParts } from '@/core/records/names';
import { DOUBTFUL_BELOW } from '@/core/vision/holes/confidence';
import { hasSeveralBulls } from '@/core/worksheet/bulls';
import { bulletPxOf } from '@/core/worksheet/newWorksheet';
import type { Point, Rect, Size } from '@/types/geometry.types';
import type { Mark, Scene } from '@/types/scene.types';
import type { Shot, Target, Worksheet } from '@/types/target.types';

/** Round a group, in bullet diameters. */
const GROUP_MARGIN = 2.5;

export const photoSizeOf = ({ photoSize }: Target): Size => photoSize ?? { width: 1, height: 1 };

export const isDoubtful = ({ confidence, estimated, bullUncertain }: Shot): boolean =>
  estimated || bullUncertain || (confidence !== null && confidence < DOUBTFUL_BELOW);

export const shotNotes = (shot: Shot, sheet: Worksheet): string =>
  joinParts(
    hasSeveralBulls(sheet) && `bull ${shot.bull + 1}${shot.bullUncertain ? '?' : ''}`,
    shot.flyer && 'flyer',
    shot.estimated ? 'estimated' : isDoubtful({ ...shot, bullUncertain: false }) && 'doubtful',
  );

function holeMark(shot: Shot, sheet: Worksheet): Mark {
  const doubtful = isDoubtful(shot);
  return {
    kind: 'hole',
    at: shot,
    radius: bulletPxOf(sheet) / 2,
    ink: shot.flyer ? 'flyer' : doubtful ? 'doubtful' : 'sure',
    dashed: doubtful,
    crossed: shot.flyer,
    tag: `${shot.index + 1}${doubtful ? '?' : ''}`,
    name: joinParts(`Hole ${shot.index + 1}`, shotNotes(shot, sheet)),
  };
}

export const aimMarks = (aims: readonly Point[]): Mark[] =>
  aims.map((at, bull) => ({
    kind: 'aim',
    at,
    ink: 'aim',
    ...(aims.length > 1 ? { tag: `B${bull + 1}`, name: `Aim ${bull + 1}` } : { name: 'Point of aim' }),
  }));

export const outlineMarks = (corners: readonly Point[]): Mark[] =>
  corners.map((from, index) => ({
    kind: 'line',
    from,
    to: corners[(index + 1) % corners.length] ?? from,
    ink: 'aim',
    dashed: true,
  }));

/** The search area, or else the whole photo. */
const sheetBounds = (sheet: Target): Rect =>
  boundsOf(
    sheet.region ?? cornersOf(photoSizeOf(sheet)).map((corner) => project(sheet.photoToSheet, corner)),
  );

function frameAround(points: readonly Point[], margin: number): Rect {
  const { x, y, width, height } = boundsOf(points);
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function sheetScene(sheet: Worksheet): Scene {
  const radius = bulletPxOf(sheet) / 2;
  const ties = hasSeveralBulls(sheet) ? sheet.shots : [];
  return {
    photoSize: photoSizeOf(sheet),
    photoToScene: sheet.photoToSheet,
    frame: sheetBounds(sheet),
    marks: [
      ...ties.map((shot): Mark => ({ kind: 'line', from: shot, to: aimOf(sheet, shot.bull), ink: 'faint' })),
      ...sheet.earlierHoles.map((at): Mark => ({ kind: 'hole', at, radius, ink: 'faint', crossed: true })),
      ...aimMarks(sheet.aims),
      ...sheet.shots.map((shot) => holeMark(shot, sheet)),
    ],
  };
}

function measureMarks(group: Target): Mark[] {
  const offsets = offsetsOf(group, group.shots);
  const [from, to] = extremeSpread(offsets)?.between.map((index) => group.shots[index]) ?? [];
  if (!from || !to) return [];
  const { x, y } = centroid(offsets);
  const pxPerInch = group.pxPerInch ?? 0;
  const centre = { x: group.poaX + x * pxPerInch, y: group.poaY - y * pxPerInch };
  const centreMark: Mark = { kind: 'centre', at: centre, ink: 'measure', name: 'Group centre' };
  // The widest pair of a combined group may lie on different bulls, where a line would mislead.
  return from.bull === to.bull ? [{ kind: 'line', from, to, ink: 'measure' }, centreMark] : [centreMark];
}

/** Framed on these groups, with their centres and spreads. */
export function resultScene(sheet: Worksheet, groups: readonly Target[]): Scene {
  const scene = sheetScene(sheet);
  const points = groups.flatMap(({ shots }) => shots.flatMap((shot) => [shot, aimOf(sheet, shot.bull)]));
  const marks = scene.marks.filter((mark) => mark.kind !== 'line');
  return {
    ...scene,
    frame: points.length ? frameAround(points, GROUP_MARGIN * bulletPxOf(sheet)) : scene.frame,
    marks: [...groups.flatMap(measureMarks), ...marks],
  };
}
