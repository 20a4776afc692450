import { boundsOf, cornersOf } from '@/core/geometry/points';
import { project } from '@/core/geometry/transform';
import { cornersInOrder, levelling } from '@/core/worksheet/markings';
import type { Point, Rect, Size } from '@/types/geometry.types';
import type { Mark, Scene } from '@/types/scene.types';
import type { MarkingStep } from '@/types/routes/analyze.types';
import type { Markings } from '@/types/target.types';
import { aimMarks, outlineMarks } from './sheetScenes';

const GUIDE_LINES = 8;

/** Level and upright lines to hold the target's own against. */
function guides({ x, y, width, height }: Rect): Mark[] {
  return Array.from({ length: GUIDE_LINES - 1 }, (_, line): Mark[] => {
    const [across, down] = [x + (width * (line + 1)) / GUIDE_LINES, y + (height * (line + 1)) / GUIDE_LINES];
    return [
      { kind: 'line', from: { x: across, y }, to: { x: across, y: y + height }, ink: 'faint' },
      { kind: 'line', from: { x, y: down }, to: { x: x + width, y: down }, ink: 'faint' },
    ];
  }).flat();
}

export function markingScene(markings: Markings, step: MarkingStep, photoSize: Size): Scene {
  const photoToScene = levelling(markings);
  const placed = (points: readonly Point[]): Point[] => points.map((point) => project(photoToScene, point));
  const handles = (points: readonly Point[], name: string): Mark[] =>
    placed(points).map((at, index) => ({ kind: 'handle', at, ink: 'measure', name: `${name} ${index + 1}` }));
  const frame = boundsOf(placed(cornersOf(photoSize)));
  const [from, to] = markings.ends;
  const ruler: Mark = {
    kind: 'line',
    from: project(photoToScene, from),
    to: project(photoToScene, to),
    ink: 'measure',
  };
  const ofStep: Record<MarkingStep, Mark[]> = {
    scale: [ruler, ...handles(markings.ends, 'Handle')],
    aim: [],
    level: guides(frame),
    edges: handles(markings.corners ?? [], 'Corner'),
  };
  const outline = outlineMarks(placed(cornersInOrder(markings)));
  return {
    photoSize,
    photoToScene,
    frame,
    marks: [...outline, ...aimMarks(placed(markings.aims)), ...ofStep[step]],
  };
}
