import type { SheetDrawing } from '@/types/sheet.types';
import { box, fill, line, placed, type Brush } from './brush';
import { BOLD_FONT, PLAIN_FONT } from './lettering';

const DRAWN_EM = 40;
const ALIGN = { start: 'left', middle: 'center', end: 'right' } as const;

/** Draws a printed page around the origin, at the size it has beside a bullet of this diameter. */
export function drawSheet(brush: Brush, { width, height, shapes }: SheetDrawing, bulletIn: number): void {
  const { ctx } = brush;
  ctx.save();
  ctx.scale(1 / bulletIn, 1 / bulletIn);
  ctx.lineCap = 'butt';
  box(brush, -width / 2, -height / 2, width, height, 'white');
  for (const shape of shapes) {
    if (shape.kind === 'polygon') fill(brush, shape.points, shape.ink);
    else if (shape.kind === 'line') line(brush, [shape.from, shape.to], shape.width, shape.ink);
    else
      placed(brush, shape.at, 0, () => {
        ctx.scale(shape.size / DRAWN_EM, shape.size / DRAWN_EM);
        ctx.font = `${DRAWN_EM}px ${shape.bold ? BOLD_FONT : PLAIN_FONT}`;
        ctx.textAlign = ALIGN[shape.anchor];
        ctx.fillStyle = shape.ink;
        ctx.fillText(shape.text, 0, 0);
      });
  }
  ctx.restore();
}
