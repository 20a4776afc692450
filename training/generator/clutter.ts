import type { Point } from '@/types/geometry.types';
import { blob, box, disc, fill, glow, line, ORIGIN, placed, polar, ring, wander, type Brush } from './brush';
import { BLACK, bright, cardboard, css, grey, inkColour, mix, penColour, WHITE } from './colour';
import { anyFont, anyWords, drawHandwriting, drawLogo, write } from './lettering';
import { drawBull, type Palette } from './prints';
import { TURN } from './random';

/** Something that is not a hole, drawn around the origin. */
type Distractor = (brush: Brush, palette: Palette) => void;

const smallPrint: Distractor = (brush, { ink }) => {
  const { random } = brush;
  const size = random.scale(0.25, 1.3);
  const font = anyFont(random);
  random.times(1, 4, (row) =>
    write(brush, anyWords(random, random.whole(2, 26)), { x: 0, y: row * size * 1.2 }, size, font, css(ink)),
  );
};

const largeType: Distractor = (brush, { ink }) => {
  const { random } = brush;
  const text = random.chance(0.5) ? random.pick([...'0689OQ']) : anyWords(random, random.whole(1, 6));
  write(brush, text, ORIGIN, random.scale(0.8, 3.5), anyFont(random), css(ink));
};

const logo: Distractor = (brush, { ink, paper }) => {
  const size = brush.random.scale(0.8, 6);
  drawLogo(brush, ORIGIN, size, css(ink));
  if (size > 2.5) drawLogo(brush, brush.random.point(size / 6), size / 2, css(paper));
};

const handwriting: Distractor = (brush) => {
  const { random } = brush;
  const size = random.scale(0.6, 3.5);
  drawHandwriting(brush, size, size * random.scale(0.03, 0.2), css(penColour(random), random.between(0.6, 1)));
};

const bull: Distractor = (brush, palette) => drawBull(brush, ORIGIN, brush.random.scale(0.45, 3), palette);

// A perfect disc of a bullet's size is too like a clean hole to teach either way, unless it is coloured.
const dots: Distractor = (brush, { ink }) => {
  const { random } = brush;
  const coloured = random.chance(0.35);
  const square = random.chance(0.4);
  const radius = coloured || square ? random.scale(0.12, 0.9) : random.pick([random.scale(0.05, 0.26), random.between(0.8, 1.4)]);
  const style = css(coloured ? bright(random) : ink);
  const pitch = radius * random.between(3, 7);
  random.times(1, random.pick([1, 9]), (index) => {
    if (square) box(brush, index * pitch - radius, -radius, 2 * radius, 2 * radius, style);
    else disc(brush, { x: index * pitch, y: 0 }, radius, style);
  });
};

const circle: Distractor = (brush, { ink }) => {
  const { random } = brush;
  const radius = random.scale(0.25, 1.1);
  ring(brush, ORIGIN, radius, random.scale(0.03, 0.16), css(ink));
  if (random.chance(0.5)) write(brush, anyWords(random, 1), ORIGIN, radius * 1.4, anyFont(random), css(ink));
};

const code: Distractor = (brush, { ink }) => {
  const { random } = brush;
  const cell = random.scale(0.08, 0.9);
  const rows = random.pick([1, 1, 12]);
  const height = rows === 1 ? Math.max(cell, random.between(0.5, 2)) : cell;
  for (let index = 0; index < rows * 16; index++)
    if (random.chance(0.5)) box(brush, (index % 16) * cell, Math.floor(index / 16) * cell, cell, height, css(ink));
};

const staple: Distractor = (brush) => {
  const { random } = brush;
  const length = random.between(1, 2.4);
  box(brush, 0.04, 0.06, length, 0.14, css(BLACK, 0.4));
  box(brush, 0, 0, length, random.between(0.07, 0.16), css(grey(random, 70, 235)));
  for (const x of [0, length]) disc(brush, { x, y: 0.06 }, random.between(0.04, 0.13), css(BLACK, 0.7));
};

const pinHoles: Distractor = (brush) => {
  const { random } = brush;
  random.times(1, 4, () => {
    const at = random.point(1.2);
    const radius = random.between(0.04, 0.15);
    fill(brush, blob(random, at, radius * 1.4, 0.3, 0.2), css(WHITE, random.between(0, 0.5)));
    fill(brush, blob(random, at, radius, 0.25, 0.1), css(grey(random, 0, 80)));
  });
};

/** A thumb tack, screw or punched filing hole: round, smooth and shaded on one side. */
const fastener: Distractor = (brush) => {
  const { random } = brush;
  const radius = random.between(0.45, 1.1);
  const colour = random.pick([bright(random), grey(random, 90, 220)]);
  glow(brush, { x: radius * 0.3, y: 0 }, radius * 1.3, css(BLACK, 0.8), css(BLACK, 0));
  disc(brush, ORIGIN, radius, css(colour));
  glow(brush, { x: -radius * 0.3, y: 0 }, radius * 0.55, css(WHITE, random.between(0.4, 1)), css(WHITE, 0));
};

const paster: Distractor = (brush, { paper, ink }) => {
  const { random } = brush;
  const radius = random.between(0.9, 2);
  const colour = mix(random.pick([paper, ink, cardboard(random), WHITE]), grey(random, 0, 255), 0.1);
  const shape = random.pick([
    [0, 1, 2, 3].map((corner) => polar(ORIGIN, (corner * TURN) / 4, radius * 1.3)),
    blob(random, ORIGIN, radius, 0, 0),
    blob(random, ORIGIN, radius, 0.25, 0.05),
  ]);
  fill(brush, shape.map(({ x, y }) => ({ x: x + 0.07, y: y + 0.05 })), css(BLACK, random.between(0.1, 0.6)));
  fill(brush, shape, css(colour));
  if (random.chance(0.5)) line(brush, shape.slice(random.whole(0, 12)), random.between(0.03, 0.12), css(WHITE, 0.7));
  if (random.chance(0.4)) glow(brush, random.point(0.3), 0.6, css(BLACK, random.between(0, 0.15)), css(BLACK, 0));
};

const scuff: Distractor = (brush, { paper }) => {
  const { random } = brush;
  random.times(1, 3, () => {
    const scratch = wander(random, random.point(1.5), random.angle(), random.scale(0.3, 9), 0.25);
    line(brush, scratch, random.scale(0.02, 0.14), css(random.pick([paper, paper, BLACK]), random.between(0.15, 0.8)));
  });
};

const dirt: Distractor = (brush, { paper }) => {
  const { random } = brush;
  const colour = random.pick([grey(random, 0, 100), cardboard(random), paper]);
  if (random.chance(0.5)) glow(brush, ORIGIN, random.scale(0.4, 2), css(colour, random.between(0.05, 0.35)), css(colour, 0));
  random.times(0, 12, () =>
    fill(brush, blob(random, random.point(3), random.scale(0.02, 0.13), 0.5, 0.2), css(colour, random.between(0.3, 1))),
  );
};

/** A ruler or the beam and jaw of a caliper. */
const caliper: Distractor = (brush) => {
  const { random } = brush;
  const steel = css(grey(random, 120, 235));
  const width = random.between(1.5, 3);
  box(brush, 0.15, 0.15, 30, width, css(BLACK, 0.35));
  box(brush, 0, 0, 30, width, steel);
  fill(brush, [ORIGIN, { x: 0, y: -4 }, { x: 0.7, y: -3 }, { x: 1.2, y: 0.1 }], steel);
  for (let tick = 0; tick < 60; tick++) {
    box(brush, 1 + tick * 0.2, 0, 0.04, tick % 5 ? 0.3 : 0.5, css(BLACK, 0.8));
    if (tick % 10 === 0) write(brush, String(tick), { x: 1 + tick * 0.2, y: 0.9 }, 0.55, anyFont(random), css(BLACK));
  }
};

/** The edge or corner of the paper, with what lies behind it. */
const paperEdge: Distractor = (brush) => {
  const { random } = brush;
  const edge = wander(random, { x: -15, y: 0 }, 0, random.between(15, 30), random.pick([0, 0.1]));
  const colour = random.pick([cardboard(random), grey(random, 0, 230)]);
  fill(brush, [...edge, { x: 25, y: 25 }, { x: -15, y: 25 }], css(colour));
  line(brush, edge, random.scale(0.04, 0.3), css(BLACK, random.between(0, 0.6)));
};

const DISTRACTORS: [number, Distractor][] = [
  [14, smallPrint],
  [10, largeType],
  [13, logo],
  [12, handwriting],
  [9, bull],
  [9, dots],
  [5, circle],
  [3, code],
  [4, staple],
  [5, pinHoles],
  [3, fastener],
  [6, paster],
  [7, scuff],
  [7, dirt],
  [1.5, caliper],
  [2, paperEdge],
];

export function drawDistractor(brush: Brush, { paper, ink }: Palette): void {
  const { random } = brush;
  const palette = random.weighted([
    [5, { paper, ink }],
    [2, { paper: ink, ink: paper }],
    [3, { paper, ink: inkColour(random) }],
  ]);
  const angle = random.chance(0.5) ? (random.whole(0, 3) * TURN) / 4 : random.angle();
  placed(brush, random.point(brush.reach), angle, () => random.weighted(DISTRACTORS)(brush, palette));
}

/** Shooters circle, tick and strike through the holes that they have counted. */
export function markWithPen(brush: Brush, holes: Point[]): void {
  const { random } = brush;
  const style = css(penColour(random), random.between(0.6, 1));
  const width = random.scale(0.04, 0.25);
  for (const hole of holes.filter(() => random.chance(0.5))) {
    const angle = random.angle();
    const mark = random.chance(0.3)
      ? blob(random, polar(hole, angle, 0.15), random.between(0.95, 1.5), 0.08, 0.005)
      : wander(random, polar(hole, angle, random.between(0.2, 0.9)), angle, random.between(0.7, 2), 0.25);
    line(brush, mark, width, style);
  }
}
