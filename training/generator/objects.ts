import type { Point } from '@/types/geometry.types';
import {
  blob,
  box,
  disc,
  fill,
  glow,
  line,
  mottle,
  ORIGIN,
  placed,
  polar,
  trace,
  wander,
  type Brush,
} from './brush';
import { BLACK, bright, cardboard, css, grey, inkColour, mix, WHITE, type Colour } from './colour';
import { drawLogo } from './lettering';
import type { Palette } from './prints';
import { TURN } from './random';

/** Something that is not a hole, drawn around the origin. */
export type Distractor = (brush: Brush, palette: Palette) => void;

const shifted = (shape: Point[], angle: number, length: number): Point[] =>
  shape.map((point) => polar(point, angle, length));

export const staple: Distractor = (brush) => {
  const { random } = brush;
  const length = random.between(1, 2.4);
  box(brush, 0.04, 0.06, length, 0.14, css(BLACK, 0.4));
  box(brush, 0, 0, length, random.between(0.07, 0.16), css(grey(random, 70, 235)));
  for (const x of [0, length]) disc(brush, { x, y: 0.06 }, random.between(0.04, 0.13), css(BLACK, 0.7));
};

/** A thumb tack, knob or screw: smooth, and shaded on one side. */
export const fastener: Distractor = (brush) => {
  const { random } = brush;
  const radius = random.between(0.3, 1.1);
  glow(brush, { x: radius * 0.3, y: 0 }, radius * 1.3, css(BLACK, random.between(0, 0.8)), css(BLACK, 0));
  brush.ctx.beginPath();
  brush.ctx.roundRect(
    -radius,
    -radius * 0.9,
    2 * radius,
    radius * random.between(1.2, 2),
    radius * random.pick([0.2, 0.4, 1]),
  );
  brush.ctx.fillStyle = css(random.pick([bright(random), grey(random, 90, 220), grey(random, 150, 240)]));
  brush.ctx.fill();
  glow(brush, { x: -radius * 0.3, y: 0 }, radius * 0.55, css(WHITE, random.between(0.4, 1)), css(WHITE, 0));
};

export const paster: Distractor = (brush, { paper, ink }) => {
  const { random } = brush;
  const radius = random.between(0.9, 2);
  const square = [0, 1, 2, 3].map((corner) => polar(ORIGIN, (corner * TURN) / 4, radius * 1.3));
  const shape = random.pick([square, blob(random, ORIGIN, radius, 0, 0)]);
  fill(brush, shifted(shape, 0, 0.08), css(BLACK, random.between(0.1, 0.6)));
  fill(
    brush,
    shape,
    css(mix(random.pick([paper, ink, cardboard(random), WHITE]), grey(random, 0, 255), 0.1)),
  );
  if (random.chance(0.4))
    glow(brush, random.point(0.3), 0.6, css(BLACK, random.between(0, 0.15)), css(BLACK, 0));
};

/** A scrap of old target glued over a hole. Its torn white edge is what a real hole has too. */
export const scrap: Distractor = (brush, { paper, ink }) => {
  const { ctx, random } = brush;
  const radius = random.scale(0.8, 2.6);
  const count = random.whole(4, 7);
  const corners = Array.from({ length: count }, (_, index) =>
    polar(ORIGIN, (TURN * (index + random.between(-0.3, 0.3))) / count, radius * random.between(0.7, 1.3)),
  );
  const sides = corners.map((from, index) => {
    const to = corners[(index + 1) % count] ?? from;
    const rough = random.pick([0, 0.03, 0.06]);
    return Array.from({ length: 9 }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / 8 + random.normal(rough),
      y: from.y + ((to.y - from.y) * step) / 8 + random.normal(rough),
    }));
  });
  const outline = sides.flat();
  const anyPaper = (): Colour =>
    mix(random.pick([paper, paper, ink, ink, WHITE, cardboard(random)]), grey(random, 0, 255), 0.15);
  fill(
    brush,
    shifted(outline, random.angle(), random.scale(0.04, 0.4)),
    css(BLACK, random.between(0.1, 0.8)),
  );
  ctx.save();
  trace(brush, outline);
  ctx.clip();
  fill(brush, outline, css(anyPaper()));
  random.times(0, 4, () =>
    placed(brush, random.point(radius * 0.7), random.angle(), () => {
      const style = random.chance(0.3)
        ? css(anyPaper())
        : css(random.pick([BLACK, WHITE]), random.between(0.05, 0.3));
      box(brush, 0, -9, random.scale(0.1, 6), 18, style);
    }),
  );
  if (random.chance(0.5)) mottle(brush, random.scale(0.08, 0.6), random.between(0.1, 0.5));
  ctx.restore();
  for (const side of sides.filter(() => random.chance(0.65)))
    line(brush, side, random.scale(0.03, 0.15), css(mix(paper, WHITE, 0.7), random.between(0.4, 1)));
};

/** A made thing, lying on the paper or printed on it: blocks, knobs and highlights of about a bullet's size. */
export function drawMechanism(brush: Brush, shade: () => Colour): void {
  const { ctx, random } = brush;
  const spread = random.scale(0.5, 3);
  random.times(3, 14, (layer) =>
    placed(brush, random.point(spread), random.chance(0.7) ? 0 : random.angle(), () => {
      const largest = 5 / (1 + layer * 0.4);
      if (random.chance(0.25)) return drawLogo(brush, ORIGIN, random.scale(1.5, 1.8 + largest), css(shade()));
      const [width, height] = [random.scale(0.15, largest), random.scale(0.3, largest)];
      ctx.beginPath();
      ctx.roundRect(-width / 2, -height / 2, width, height, Math.min(width, height) * random.between(0, 0.3));
      const gradient = ctx.createLinearGradient(-width / 2, 0, width / 2, 0);
      const colour = shade();
      gradient.addColorStop(0, css(colour));
      gradient.addColorStop(1, css(mix(colour, shade(), random.unit())));
      ctx.fillStyle = gradient;
      ctx.fill();
      ctx.lineWidth = random.scale(0.04, 0.2);
      ctx.strokeStyle = css(shade());
      if (random.chance(0.4)) ctx.stroke();
    }),
  );
}

export const tool: Distractor = (brush) => {
  const tint = inkColour(brush.random);
  drawMechanism(brush, () => mix(grey(brush.random, 20, 250), tint, 0.2));
};

/** A ruler, or the beam, jaw and thumb screw of a caliper. */
export const caliper: Distractor = (brush) => {
  const { random } = brush;
  const metal = grey(random, 120, 235);
  const width = random.between(1.5, 3);
  box(brush, 0.15, 0.15, 30, width, css(BLACK, 0.35));
  box(brush, 2.8, width, 0.4, 0.5, css(mix(metal, BLACK, 0.5)));
  box(
    brush,
    2.5,
    width + 0.3,
    random.between(0.8, 1.3),
    random.between(0.5, 0.9),
    css(mix(metal, BLACK, 0.2)),
  );
  box(brush, 0, 0, 30, width, css(metal));
  fill(brush, [ORIGIN, { x: 0, y: -4 }, { x: 0.7, y: -3 }, { x: 1.2, y: 0.1 }], css(metal));
  for (let tick = 0; tick < 60; tick++)
    box(brush, 1 + tick * 0.2, 0, 0.04, tick % 5 ? 0.3 : 0.5, css(BLACK, 0.8));
};

/** The edge or corner of the paper, with what lies behind it. */
export const paperEdge: Distractor = (brush) => {
  const { random } = brush;
  const edge = wander(random, { x: -15, y: 0 }, 0, random.between(15, 30), random.pick([0, 0.1]));
  const colour = random.pick([cardboard(random), grey(random, 0, 230), WHITE]);
  fill(brush, [...edge, { x: 25, y: 25 }, { x: -15, y: 25 }], css(colour));
  line(brush, edge, random.scale(0.04, 0.3), css(BLACK, random.between(0, 0.6)));
};
