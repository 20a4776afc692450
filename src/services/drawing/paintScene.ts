import { ClipOp, FilterMode, MipmapMode } from '@shopify/react-native-skia';
import type { SkCanvas, SkFont, SkImage } from '@shopify/react-native-skia';
import { placeTags } from '@/core/drawing/placeTags';
import { chain, project, scaleAt, scaling, translation } from '@/core/geometry/transform';
import { palette } from '@/theme/palette';
import type { Matrix, Point, Size } from '@/types/geometry.types';
import type { Mark, MarkInk, Scene } from '@/types/scene.types';
import { drawTag, strokeCircle, strokeCross, strokeLine, withPaint } from './pen';

export interface Materials {
  /** Null while it loads, or when it is missing. */
  photo: SkImage | null;
  font: SkFont | null;
}

const MARK_COLOURS: Record<MarkInk, string> = {
  sure: palette.green,
  doubtful: palette.yellow,
  flyer: palette.paleRed,
  aim: palette.sky,
  measure: palette.orange,
  faint: 'rgba(255, 255, 255, 0.8)',
};

const RADII = { aim: 14, centre: 7, handle: 20 };
const MAGNIFIER = { side: 132, margin: 8, power: 4 };

type PlacedMark = Exclude<Mark, { kind: 'line' }>;

export const radiusOnScreen = (mark: PlacedMark, zoom: number): number =>
  mark.kind === 'hole' ? Math.max(3, mark.radius * zoom) : RADII[mark.kind];

function paintMark(canvas: SkCanvas, mark: Mark, toScreen: Matrix, zoom: number): void {
  const style = { colour: MARK_COLOURS[mark.ink], width: mark.ink === 'faint' ? 1 : 2 };
  if (mark.kind === 'line') {
    strokeLine(canvas, project(toScreen, mark.from), project(toScreen, mark.to), {
      ...style,
      dashed: mark.dashed,
    });
    return;
  }
  const at = project(toScreen, mark.at);
  const radius = radiusOnScreen(mark, zoom);
  if (mark.kind === 'hole') {
    strokeCircle(canvas, at, radius, { ...style, dashed: mark.dashed });
    if (mark.crossed) strokeCross(canvas, at, [0, radius], style, Math.PI / 4);
  } else if (mark.kind === 'centre') {
    strokeCross(canvas, at, [0, radius], style, Math.PI / 4);
  } else {
    strokeCircle(canvas, at, mark.kind === 'handle' ? radius : radius / 2, style);
    strokeCross(canvas, at, [3, radius], style);
  }
}

export function paintScene(
  canvas: SkCanvas,
  scene: Scene,
  toScreen: Matrix,
  { photo, font }: Materials,
): void {
  if (photo) {
    const { width, height } = scene.photoSize;
    canvas.save();
    canvas.concat(
      chain(scaling(width / photo.width(), height / photo.height()), scene.photoToScene, toScreen),
    );
    canvas.drawImageOptions(photo, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
    canvas.restore();
  }
  const zoom = scaleAt(toScreen, { x: 0, y: 0 });
  for (const mark of scene.marks) paintMark(canvas, mark, toScreen, zoom);
  if (!font) return;
  const tagged = scene.marks.filter((mark): mark is PlacedMark => mark.kind !== 'line' && !!mark.tag);
  const places = placeTags(
    tagged.map((mark) => ({ ...project(toScreen, mark.at), radius: radiusOnScreen(mark, zoom) })),
  );
  tagged.forEach(({ tag = '', ink, at }, index) =>
    drawTag(canvas, tag, places[index] ?? at, MARK_COLOURS[ink], font),
  );
}

/** Shows what is under the finger, in the left corner that is farther from it. */
export function paintMagnifier(
  canvas: SkCanvas,
  scene: Scene,
  toScreen: Matrix,
  { photo }: Materials,
  { at, screen }: { at: Point; screen: Size },
): void {
  const { side, margin } = MAGNIFIER;
  // A large hole is enlarged less, so that its whole ring stays in view.
  const hole = scene.marks.find((mark) => mark.kind === 'hole');
  const ring = hole ? radiusOnScreen(hole, scaleAt(toScreen, at)) : 0;
  const power = Math.min(MAGNIFIER.power, side / 3.5 / ring);
  const finger = project(toScreen, at);
  const covered = finger.x < side * 1.5 && finger.y < side * 1.5;
  const rect = { x: margin, y: covered ? screen.height - side - margin : margin, width: side, height: side };
  const lens = chain(
    translation(-finger.x, -finger.y),
    scaling(power),
    translation(rect.x + side / 2, rect.y + side / 2),
  );
  const rim = { x: rect.x - 2, y: rect.y - 2, width: side + 4, height: side + 4 };
  withPaint(palette.navy, (paint) => canvas.drawRect(rim, paint));
  canvas.save();
  canvas.clipRect(rect, ClipOp.Intersect, false);
  paintScene(canvas, scene, chain(toScreen, lens), { photo, font: null });
  canvas.restore();
}
