import { ClipOp, ImageFormat, Skia } from '@shopify/react-native-skia';
import type { SkFont } from '@shopify/react-native-skia';
import { APP_NAME } from '@/constants/app';
import { fitting, toScreen } from '@/core/drawing/viewpoint';
import { inks, palette } from '@/theme/palette';
import type { Scene } from '@/types/scene.types';
import { paintScene } from './paintScene';
import type { Materials } from './paintScene';
import { drawText, textWidth } from './pen';

const PICTURE = { width: 360, height: 360 };
const DENSITY = 3;
const MARGIN = 14;
const LINE_HEIGHT = 20;
const TEXT_SIZE = 14;
/** A font that is enlarged as it is drawn spaces its letters badly. */
export const CAPTION_SIZE = TEXT_SIZE * DENSITY;

/** A JPEG of the scene, with lines of text under it. */
export function resultPicture(
  scene: Scene,
  materials: Materials,
  lines: readonly string[],
  font: SkFont | null,
): Uint8Array {
  const height = PICTURE.height + (lines.length + 1) * LINE_HEIGHT + 1.5 * MARGIN;
  const surface = Skia.Surface.Make(PICTURE.width * DENSITY, height * DENSITY);
  if (!surface || !font) throw new Error('The picture could not be drawn');
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(palette.navy));
  canvas.scale(DENSITY, DENSITY);
  canvas.save();
  canvas.clipRect({ x: 0, y: 0, ...PICTURE }, ClipOp.Intersect, false);
  paintScene(canvas, scene, toScreen(fitting(scene.frame, PICTURE), PICTURE), materials);
  canvas.restore();

  [...lines, APP_NAME].forEach((line, index) => {
    const scale = Math.min(TEXT_SIZE / font.getSize(), (PICTURE.width - 2 * MARGIN) / textWidth(line, font));
    canvas.save();
    canvas.translate(MARGIN, PICTURE.height + MARGIN / 2 + (index + 1) * LINE_HEIGHT);
    canvas.scale(scale, scale);
    drawText(canvas, line, { x: 0, y: 0 }, index < lines.length ? inks.navy.main : inks.navy.accent, font);
    canvas.restore();
  });

  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(ImageFormat.JPEG, 90);
  image.dispose();
  surface.dispose();
  return bytes;
}
