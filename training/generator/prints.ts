import type { Point } from '@/types/geometry.types';
import { box, disc, line, ORIGIN, placed, polar, ring, type Brush } from './brush';
import { bright, css, inkColour, mix, type Colour } from './colour';
import { anyFont, write } from './lettering';
import { TURN } from './random';

export interface Palette {
  paper: Colour;
  ink: Colour;
}

export function drawGrid(brush: Brush, style: string): void {
  const { random } = brush;
  const far = 2 * brush.reach;
  const pitch = random.scale(0.6, 5);
  const width = Math.min(pitch / 7, random.scale(0.025, 0.2));
  const boldEvery = random.pick([1, 2, 4, 5]);
  placed(brush, random.point(pitch), 0, () => {
    if (random.chance(0.12)) brush.ctx.setLineDash([width * 2, width * 3]);
    for (let index = -Math.ceil(far / pitch); index * pitch < far; index++) {
      const weight = index % boldEvery ? width / 2 : width;
      const at = index * pitch;
      line(
        brush,
        [
          { x: at, y: -far },
          { x: at, y: far },
        ],
        weight,
        style,
      );
      line(
        brush,
        [
          { x: -far, y: at },
          { x: far, y: at },
        ],
        weight,
        style,
      );
    }
  });
}

/** A scoring target: rings, a dark middle or coloured bands, and numbers along the axes. */
export function drawScoringRings(brush: Brush, { paper, ink }: Palette): void {
  const { random, reach } = brush;
  const pitch = random.scale(0.55, 5);
  const first = pitch * random.between(0.3, 1.1);
  const darkRings = random.chance(0.2) ? 0 : random.whole(2, Math.ceil(11 / pitch) + 1);
  const bands = random.chance(0.22) ? [paper, ink, bright(random), bright(random)] : null;
  const light = random.chance(0.85) ? mix(paper, ink, random.between(0, 0.4)) : bright(random);
  const width = random.scale(0.025, 0.16);
  const font = anyFont(random);
  const digit = Math.min(pitch * 0.85, random.scale(0.45, 2.6));
  const whiteMiddle = random.chance(0.2);
  const axis = random.pick([0, TURN / 4]);
  const offset = random.between(0, reach * 0.4 + darkRings * pitch * 0.9);
  placed(brush, polar(polar(ORIGIN, axis, offset), random.angle(), random.between(0, 3)), 0, () => {
    for (let index = Math.ceil((offset + 2 * reach) / pitch); index >= 0; index--) {
      const radius = first + index * pitch;
      const dark = index < darkRings && !(whiteMiddle && index === 0);
      const ground = bands ? random.pick(bands) : dark ? ink : paper;
      const style = css(ground === paper ? ink : light);
      if (bands || index === darkRings - 1 || (whiteMiddle && index === 0))
        disc(brush, ORIGIN, radius, css(ground));
      ring(brush, ORIGIN, radius, width, style);
      const score = String(10 - (index % 10));
      if (index === 0) write(brush, random.pick(['X', '10', '+', '·', '']), ORIGIN, digit, font, style);
      else
        for (let side = 0; side < 4; side++)
          write(brush, score, polar(ORIGIN, (side * TURN) / 4, radius - pitch / 2), digit, font, style);
    }
    if (random.chance(0.25))
      drawCross(brush, 4 * reach, width * random.between(1, 2), css(random.pick([ink, light])));
  });
}

export function drawCross(brush: Brush, arm: number, width: number, style: string): void {
  box(brush, -arm, -width / 2, 2 * arm, width, style);
  box(brush, -width / 2, -arm, width, 2 * arm, style);
}

/** An aiming mark: nested discs, squares or diamonds, perhaps with a cross. */
export function drawBull(brush: Brush, at: Point, radius: number, { paper, ink }: Palette): void {
  const { random } = brush;
  const round = random.chance(0.6);
  placed(brush, at, random.pick([0, TURN / 8]), () => {
    let size = radius;
    random.times(radius > 0.85 ? 1 : 3, 5, (layer) => {
      const style = css(layer % 2 ? mix(paper, ink, random.chance(0.25) ? 0.55 : 0) : ink);
      if (round) disc(brush, ORIGIN, size, style);
      else box(brush, -size, -size, 2 * size, 2 * size, style);
      size *= random.between(0.35, 0.9);
    });
    if (random.chance(0.4))
      drawCross(
        brush,
        radius * random.between(0.9, 1.6),
        random.scale(0.03, 0.2),
        css(random.pick([ink, paper])),
      );
  });
}

export function drawBlocks(brush: Brush): void {
  const { random, reach } = brush;
  random.times(1, 3, () =>
    placed(brush, random.point(reach), (random.whole(0, 7) * TURN) / 8, () =>
      box(brush, 0, 0, random.scale(1, 25), random.scale(1.5, 25), css(inkColour(random))),
    ),
  );
}
