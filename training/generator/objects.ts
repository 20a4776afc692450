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
  shifted,
  trace,
  wander,
  type Brush,
} from './brush';
import { BLACK, bright, cardboard, css, grey, mix, WHITE, type Colour } from './colour';
import type { Palette } from './prints';
import { TURN } from './random';

/** Something that is not a hole, drawn around the origin. */
export type Distractor = (brush: Brush, palette: Palette) => void;

/** A strip of tape, with the wrinkles and glints that it gets. */
export const tape: Distractor = (brush) => {
  const { random } = brush;
  const [length, width] = [random.between(3, 9), random.between(1.5, 5)];
  const colour = random.pick([WHITE, cardboard(random), bright(random), grey(random, 10, 190)]);
  box(brush, -length / 2, -width / 2, length, width, css(colour, random.between(0.15, 1.2)));
  random.times(0, 7, () => {
    const wrinkle = wander(random, random.point(width / 2), random.angle(), random.scale(0.3, width), 0.2);
    const style = css(random.pick([WHITE, WHITE, BLACK]), random.between(0.1, 0.7));
    line(brush, wrinkle, random.scale(0.03, 0.25), style);
  });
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
  const radius = random.scale(0.75, 2.4);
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
  random.times(0, random.pick([0, 9]), () => {
    const crease = wander(random, random.point(radius), random.angle(), random.scale(0.3, 2), 0.4);
    line(brush, crease, random.scale(0.03, 0.14), css(random.pick([BLACK, WHITE]), random.between(0.1, 0.5)));
  });
  if (random.chance(0.5)) mottle(brush, random.scale(0.08, 0.6), random.between(0.1, 0.5));
  ctx.restore();
  for (const side of sides.filter(() => random.chance(0.7))) {
    const [width, style] = [random.scale(0.03, 0.13), css(mix(paper, WHITE, 0.7), random.between(0.4, 1))];
    for (let step = 0; step < 8; step += 2)
      line(brush, side.slice(step, step + 3), width * random.scale(0.4, 1.8), style);
  }
};

/** The edge of the paper, with what lies behind it, and now and then the holes punched to hang or file it. */
export const paperEdge: Distractor = (brush) => {
  const { random } = brush;
  const edge = wander(random, { x: -15, y: 0 }, 0, random.between(15, 30), random.pick([0, 0.1]));
  const colour = random.pick([cardboard(random), grey(random, 0, 230), WHITE]);
  fill(brush, [...edge, { x: 25, y: 25 }, { x: -15, y: 25 }], css(colour));
  line(brush, edge, random.scale(0.04, 0.3), css(BLACK, random.between(0, 0.6)));
  if (random.chance(0.5)) return;
  // One of a bullet's size is too like a wadcutter's hole beside a printed edge to teach either way.
  const radius = random.between(0.15, 0.29);
  for (const punched of shifted(edge, -TURN / 4, radius + random.between(0.3, 0.9))) {
    disc(brush, punched, radius, css(mix(colour, BLACK, random.between(0, 0.6))));
    disc(brush, polar(punched, 1, 0.04), radius - 0.04, css(colour));
  }
};
