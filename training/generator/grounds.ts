import type { Image } from '@napi-rs/canvas';
import {
  blob,
  box,
  fill,
  flood,
  glow,
  line,
  mottle,
  ORIGIN,
  placed,
  polar,
  wander,
  type Brush,
} from './brush';
import { BLACK, bright, cardboard, css, grey, mix, vary, WHITE } from './colour';

/** Board with its grain and knots, or fluted cardboard. */
function drawBoard(brush: Brush): void {
  const { ctx, random, reach } = brush;
  const colour = mix(cardboard(random), grey(random, 60, 230), random.between(0, 0.6));
  flood(brush, css(colour));
  mottle(brush, random.scale(0.08, 0.6), random.between(0.2, 0.8), random.scale(4, 40));
  random.times(0, 4, () =>
    placed(brush, random.point(reach), random.angle(), () => {
      const knot = mix(colour, BLACK, random.between(0.3, 0.7));
      ctx.scale(random.scale(1, 2.5), 1);
      glow(brush, ORIGIN, random.scale(0.4, 1.8), css(knot), css(knot, 0));
    }),
  );
}

/** Pieces of every size that lie on each other and cast shadows: gravel, grass, chipboard, a cluttered bench. */
function drawHeap(brush: Brush): void {
  const { ctx, random, reach } = brush;
  const tone = random.pick([grey(random, 40, 200), cardboard(random), vary(random, [80, 110, 50], 15)]);
  const [contrast, shade] = [random.between(0.15, 0.8), random.between(0, 0.7)];
  const [largest, stretch] = [random.scale(0.4, 2.5), random.pick([1, 1, random.scale(2, 9)])];
  flood(brush, css(mix(tone, BLACK, shade)));
  random.times(120, 260, () =>
    placed(brush, random.point(reach * 1.2), random.angle(), () => {
      const piece = blob(random, ORIGIN, largest * random.scale(0.15, 1), 0.2, 0.02);
      const other = random.chance(0.04) ? bright(random) : grey(random, 0, 255);
      ctx.scale(stretch ** 0.5, stretch ** -0.5);
      placed(brush, { x: 0.07, y: 0.07 }, 0, () => fill(brush, piece, css(BLACK, shade)));
      fill(brush, piece, css(mix(tone, other, contrast)));
    }),
  );
  mottle(brush, random.scale(0.06, 0.4), random.between(0.2, 0.8));
}

export function drawPhoto(brush: Brush, photos: Image[], opacity: number = 1): void {
  const { ctx, random, reach } = brush;
  placed(brush, ORIGIN, random.angle(), () => {
    ctx.globalAlpha = opacity;
    ctx.drawImage(random.pick(photos), -1.6 * reach, -1.6 * reach, 3.2 * reach, 3.2 * reach);
  });
}

/** What a photo shows around the target. */
export function drawSurroundings(brush: Brush, photos: Image[]): void {
  brush.random.weighted<(brush: Brush, photos: Image[]) => void>([
    [2, drawBoard],
    [4, drawHeap],
    [3, drawPhoto],
  ])(brush, photos);
}

/** The specks and fibres of cheap card, or dust on the print. */
export function drawFlecks(brush: Brush): void {
  const { random, reach } = brush;
  const colours = [cardboard(random), grey(random, 0, 140), random.pick([WHITE, BLACK])];
  const [largest, strongest] = [random.scale(0.04, 0.18), random.between(0.25, 1)];
  random.times(6, random.pick([25, 90, 260]), () => {
    const style = css(random.pick(colours), strongest * random.scale(0.15, 1));
    const [at, size] = [random.point(reach * 1.2), largest * random.scale(0.2, 1)];
    if (random.chance(0.3)) line(brush, wander(random, at, random.angle(), 4 * size, 0.5), 0.03, style);
    else line(brush, [at, polar(at, random.angle(), size * random.unit())], 1.5 * size, style);
  });
}

/** Grit and bubbles under glued paper, lit from one side. */
export function drawPimples(brush: Brush): void {
  const { random, reach } = brush;
  const light = random.angle();
  random.times(2, random.pick([8, 40]), () => {
    const [at, radius, strength] = [random.point(reach), random.scale(0.05, 0.35), random.between(0.1, 0.5)];
    glow(brush, polar(at, light, radius), radius * 1.2, css(BLACK, strength), css(BLACK, 0));
    glow(brush, at, radius, css(WHITE, strength * 0.7), css(WHITE, 0));
  });
}

/** Toner that has streaked, and print that has worn through along folds. */
export function wearPrint(brush: Brush, style: (opacity: number) => string): void {
  const { random, reach } = brush;
  random.times(0, random.pick([0, 25]), () =>
    box(
      brush,
      -2 * reach,
      random.between(-reach, reach),
      4 * reach,
      random.scale(0.03, 0.5),
      style(random.between(0.03, 0.25)),
    ),
  );
  random.times(0, random.pick([1, 7]), () => {
    const fold = wander(random, random.point(reach), random.angle(), random.scale(3, 16), 0.12);
    line(brush, fold, random.scale(0.02, 0.08), style(random.between(0.2, 0.8)));
  });
}
