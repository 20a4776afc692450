import type { Point } from '@/types/geometry.types';
import { blob, box, disc, fill, glow, line, ORIGIN, placed, polar, ring, wander, type Brush } from './brush';
import { BLACK, bright, cardboard, css, grey, inkColour, penColour, WHITE } from './colour';
import { caliper, cartridge, coin, fastener, screw, staple, tool } from './hardware';
import { anyFont, anyWords, drawHandwriting, drawLogo, drawWrittenDigits, write } from './lettering';
import { paperEdge, paster, scrap, tape, type Distractor } from './objects';
import { drawBull, drawCross, type Palette } from './prints';
import { TURN } from './random';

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
  const text = random.chance(0.5) ? random.pick([...'0235689OQ']) : anyWords(random, random.whole(1, 6));
  const outline = random.chance(0.3) ? random.scale(0.015, 0.06) : 0;
  write(brush, text, ORIGIN, random.scale(0.8, 4), anyFont(random), css(ink), outline);
};

// The bowl of a scoring figure is easily taken for a wipe ring around an opening.
const figures: Distractor = (brush, { ink }) => {
  const { random } = brush;
  const size = random.between(1.2, 3.4);
  const font = anyFont(random);
  brush.ctx.scale(random.between(0.75, 1.05), 1);
  random.times(2, 4, (place) =>
    write(brush, random.pick([...'0233356689']), { x: place * size * 1.3, y: 0 }, size, font, css(ink)),
  );
};

const logo: Distractor = (brush, { ink, paper }) => {
  const size = brush.random.scale(1.35, 6);
  drawLogo(brush, ORIGIN, size, css(ink));
  if (size > 2.5) drawLogo(brush, brush.random.point(size / 6), size / 2, css(paper));
};

const handwriting: Distractor = (brush) => {
  const { random } = brush;
  const size = random.scale(0.6, 3.5);
  const style = css(penColour(random), random.between(0.5, 1));
  if (random.chance(0.4)) drawWrittenDigits(brush, size * 1.3, style);
  else drawHandwriting(brush, size, size * random.scale(0.03, 0.2), style);
};

const bull: Distractor = (brush, palette) => drawBull(brush, ORIGIN, brush.random.scale(0.6, 3), palette);

// A perfect disc of a bullet's size is too like a clean hole to teach either way, unless it is coloured.
const dots: Distractor = (brush, { ink }) => {
  const { random } = brush;
  const coloured = random.chance(0.35);
  const square = random.chance(0.4);
  const radius =
    coloured || square
      ? random.scale(0.12, 0.9)
      : random.pick([random.scale(0.05, 0.26), random.between(0.8, 1.4)]);
  const style = css(coloured ? bright(random) : ink);
  const pitch = radius * random.between(3, 7);
  random.times(1, random.pick([1, 9]), (index) => {
    if (square) box(brush, index * pitch - radius, -radius, 2 * radius, 2 * radius, style);
    else disc(brush, { x: index * pitch, y: 0 }, radius, style);
  });
};

// Such a disc is print when a ring is centred close around it.
const aimingDot: Distractor = (brush, { ink }) => {
  const { random } = brush;
  const [radius, width] = [random.scale(0.2, 0.8), random.scale(0.05, 0.25)];
  const around = radius + random.between(0.25, 0.8);
  disc(brush, ORIGIN, radius, css(ink));
  ring(brush, ORIGIN, around, width, css(ink));
  if (random.chance(0.35)) drawCross(brush, 1.5 * around, width / 2, css(ink));
};

const dashes: Distractor = (brush, { ink }) => {
  const { random } = brush;
  const width = random.scale(0.15, 0.8);
  brush.ctx.lineCap = 'butt';
  brush.ctx.setLineDash([width * random.pick([1, 1, 2, 3]), width * random.between(0.7, 1.5)]);
  line(
    brush,
    [{ x: -12, y: 0 }, ORIGIN, polar(ORIGIN, random.pick([0, TURN / 4]), 12)],
    width,
    css(ink, random.between(0.25, 1.3)),
  );
};

const circle: Distractor = (brush, { ink }) => {
  const { random } = brush;
  const radius = random.scale(0.25, 1.1);
  ring(brush, ORIGIN, radius, random.scale(0.03, 0.12), css(ink));
  if (random.chance(0.5)) write(brush, anyWords(random, 1), ORIGIN, radius * 1.4, anyFont(random), css(ink));
};

const code: Distractor = (brush, { ink }) => {
  const { random } = brush;
  const cell = random.scale(0.08, 0.9);
  const rows = random.pick([1, 1, 12]);
  const height = rows === 1 ? Math.max(cell, random.between(0.5, 2)) : cell;
  for (let index = 0; index < rows * 16; index++)
    if (random.chance(0.5))
      box(brush, (index % 16) * cell, Math.floor(index / 16) * cell, cell, height, css(ink));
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

const scuff: Distractor = (brush, { paper }) => {
  const { random } = brush;
  random.times(1, 3, () => {
    const scratch = wander(random, random.point(1.5), random.angle(), random.scale(0.3, 9), 0.25);
    line(
      brush,
      scratch,
      random.scale(0.02, 0.14),
      css(random.pick([paper, paper, BLACK]), random.between(0.15, 0.8)),
    );
  });
};

const dirt: Distractor = (brush, { paper }) => {
  const { random } = brush;
  const colour = random.pick([grey(random, 0, 100), cardboard(random), paper]);
  if (random.chance(0.5))
    glow(brush, ORIGIN, random.scale(0.4, 2), css(colour, random.between(0.05, 0.35)), css(colour, 0));
  random.times(0, 12, () =>
    fill(
      brush,
      blob(random, random.point(3), random.scale(0.02, 0.13), 0.5, 0.2),
      css(colour, random.between(0.3, 1)),
    ),
  );
};

const DISTRACTORS: [number, Distractor][] = [
  [14, smallPrint],
  [10, largeType],
  [13, figures],
  [13, logo],
  [16, handwriting],
  [9, bull],
  [9, dots],
  [3, aimingDot],
  [5, circle],
  [3, code],
  [4, staple],
  [5, pinHoles],
  [7, fastener],
  [5, screw],
  [3, tape],
  [4, paster],
  [16, scrap],
  [9, tool],
  [8, dashes],
  [7, scuff],
  [7, dirt],
  [3, caliper],
  [2, coin],
  [3, cartridge],
  [3, paperEdge],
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
