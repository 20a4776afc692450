import type { Image } from '@napi-rs/canvas';
import type { Point } from '@/types/geometry.types';
import {
  blob,
  box,
  disc,
  fill,
  flood,
  glow,
  line,
  mottle,
  ORIGIN,
  placed,
  polar,
  ring,
  wander,
} from './brush';
import type { Brush } from './brush';
import { bright, css, grey, inkColour, mix, vary, type Colour } from './colour';
import { anyFont, write } from './lettering';
import { drawMechanism } from './objects';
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

function drawCross(brush: Brush, arm: number, width: number, style: string): void {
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

/** A printed photograph or silhouette: soft shapes, folds and details, mostly dark. */
export function drawPicture(brush: Brush, photos: Image[]): void {
  const { ctx, random, reach } = brush;
  const tone = vary(random, grey(random, 25, 120), 5);
  const shade = (): Colour => mix(tone, grey(random, 0, 255), random.scale(0.12, 1));
  flood(brush, css(tone));
  if (photos.length && random.chance(0.3)) {
    placed(brush, ORIGIN, random.angle(), () => {
      ctx.globalAlpha = random.between(0.3, 1);
      ctx.drawImage(random.pick(photos), -1.6 * reach, -1.6 * reach, 3.2 * reach, 3.2 * reach);
    });
    return;
  }
  const busy = random.chance(0.7);
  random.times(0, busy ? 9 : 2, () => {
    const colour = shade();
    const shape = blob(random, random.point(reach * 1.2), random.scale(1.3, 7), 0.3, 0.015);
    fill(brush, shape, css(colour, random.between(0.4, 1)));
    line(brush, shape, random.scale(0.1, 0.7), css(colour, 0.3));
  });
  random.times(2, busy ? 45 : 8, () =>
    placed(brush, random.point(reach), random.angle(), () => {
      const colour = shade();
      ctx.scale(random.scale(1, 7), 1);
      glow(brush, ORIGIN, random.scale(0.15, 2), css(colour, random.between(0.2, 0.9)), css(colour, 0));
    }),
  );
  random.times(0, busy ? 12 : 2, () => {
    const fold = wander(random, random.point(reach), random.angle(), random.scale(0.6, 8), 0.4);
    line(brush, fold, random.scale(0.04, 0.5), css(shade(), random.between(0.2, 0.8)));
  });
  random.times(0, busy ? 3 : 0, () =>
    placed(brush, random.point(reach), random.angle(), () =>
      drawMechanism(brush, () => mix(tone, grey(random, 0, 255), random.unit())),
    ),
  );
  // Glints, and the ribs of knitted cloth.
  random.times(0, busy ? 5 : 1, () =>
    placed(brush, random.point(reach), random.angle(), () => {
      const colour = grey(random, 130, 255);
      ctx.scale(random.scale(1, 2.5), 1);
      const radius = random.scale(0.12, 0.6);
      random.times(1, random.pick([1, 1, 14]), (rib) =>
        glow(brush, { x: 0, y: rib * radius * 2 }, radius, css(colour, 0.8), css(colour, 0)),
      );
    }),
  );
  mottle(brush, random.scale(0.1, 1), random.between(0, 0.3), random.scale(1, 8));
}

export function drawBlocks(brush: Brush): void {
  const { random, reach } = brush;
  random.times(1, 3, () =>
    placed(brush, random.point(reach), (random.whole(0, 7) * TURN) / 8, () =>
      box(brush, 0, 0, random.scale(1, 25), random.scale(1.5, 25), css(inkColour(random))),
    ),
  );
}
