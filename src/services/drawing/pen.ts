import { PaintStyle, Skia, StrokeCap } from '@shopify/react-native-skia';
import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';
import { palette } from '@/theme/palette';
import type { Point } from '@/types/geometry.types';

export interface Stroke {
  colour: string;
  width: number;
  dashed?: boolean;
}

const HALO = 'rgba(0, 0, 0, 0.75)';
const DASHES = [4, 5];
const TAG_PADDING = 3;

export function withPaint(colour: string, draw: (paint: SkPaint) => void): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(colour));
  draw(paint);
  paint.dispose();
}

/** Each stroke lies on a dark one, so that it shows on any paper and in any light. */
function stroke({ colour, width, dashed }: Stroke, draw: (paint: SkPaint) => void): void {
  const dashes = dashed ? Skia.PathEffect.MakeDash(DASHES) : null;
  for (const [ink, inkWidth] of [[HALO, width * 1.8] as const, [colour, width] as const]) {
    withPaint(ink, (paint) => {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeWidth(inkWidth);
      if (dashes) paint.setPathEffect(dashes);
      draw(paint);
    });
  }
  dashes?.dispose();
}

export const strokeLine = (canvas: SkCanvas, from: Point, to: Point, style: Stroke): void =>
  stroke(style, (paint) => canvas.drawLine(from.x, from.y, to.x, to.y, paint));

export const strokeCircle = (canvas: SkCanvas, { x, y }: Point, radius: number, style: Stroke): void =>
  stroke(style, (paint) => canvas.drawCircle(x, y, radius, paint));

/** Spokes round a point, from radius `inner` to `outer`. */
export function strokeCross(
  canvas: SkCanvas,
  at: Point,
  [inner, outer]: [number, number],
  style: Stroke,
  turn = 0,
): void {
  stroke(style, (paint) => {
    for (const quarter of [0, 1, 2, 3]) {
      const [cos, sin] = [Math.cos(turn + (quarter * Math.PI) / 2), Math.sin(turn + (quarter * Math.PI) / 2)];
      canvas.drawLine(at.x + inner * cos, at.y + inner * sin, at.x + outer * cos, at.y + outer * sin, paint);
    }
  });
}

// measureText is missing on the web.
export const textWidth = (text: string, font: SkFont): number =>
  font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, glyph) => sum + glyph, 0);

export function drawText(
  canvas: SkCanvas,
  text: string,
  { x, y }: Point,
  colour: string,
  font: SkFont,
): void {
  withPaint(colour, (paint) => canvas.drawText(text, x, y, paint, font));
}

/** Text on a navy tile, centred on a point. */
export function drawTag(canvas: SkCanvas, text: string, { x, y }: Point, colour: string, font: SkFont): void {
  const width = textWidth(text, font);
  const height = font.getSize() + TAG_PADDING;
  const tile = { x: x - width / 2 - TAG_PADDING, y: y - height / 2, width: width + 2 * TAG_PADDING, height };
  withPaint(palette.navy, (paint) => canvas.drawRRect({ rect: tile, rx: 4, ry: 4 }, paint));
  drawText(canvas, text, { x: x - width / 2, y: y + font.getSize() * 0.36 }, colour, font);
}
