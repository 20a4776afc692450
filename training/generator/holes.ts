import { distance } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';
import { blob, fill, flood, glow, line, mottle, polar, shifted, trace, wander, type Brush } from './brush';
import { BLACK, css, grey, mix, WHITE } from './colour';
import type { HoleStyle } from './holeStyle';
import { TURN, type Random } from './random';

const RADIUS = 0.5;

interface Tear {
  centre: Point;
  radius: number;
  outline: Point[];
  cracks: { angle: number; reach: number }[];
}

function tearAt(random: Random, centre: Point, all: Point[], style: HoleStyle): Tear {
  // Paper that several bullets have cut has nothing left to spring back from.
  const crowded = all.some((other) => other !== centre && distance(other, centre) < 0.9);
  const opening = crowded ? style.opening + (1 - style.opening) * random.between(0.1, 0.6) : style.opening;
  const radius =
    RADIUS * Math.min(1.06, opening * Math.exp(random.normal(0.03 + 0.25 * Math.abs(1 - opening))));
  const middle = polar(centre, random.angle(), Math.abs(RADIUS - radius) * random.between(0, 0.45));
  const count = Math.round(style.cracks.count * random.between(0.65, 1.35));
  const first = random.angle();
  return {
    centre,
    radius,
    outline: blob(random, middle, radius, style.lobes, style.jag),
    cracks: Array.from({ length: count }, (_, index) => ({
      angle: first + (TURN * (index + random.between(-0.4, 0.4))) / count,
      reach: Math.max(radius + 0.06, style.cracks.reach * random.between(0.65, 1.25)),
    })),
  };
}

function drawHalo(brush: Brush, { centre }: Tear, { halo }: HoleStyle): void {
  if (!halo) return;
  const { random } = brush;
  const middle = polar(centre, random.angle(), random.between(0, 0.18));
  fill(brush, blob(random, middle, halo.radius * random.between(0.85, 1.15), 0.14, 0.09), css(halo.colour));
}

function drawBruise(brush: Brush, { centre }: Tear, { bruise, shadow, core }: HoleStyle): void {
  if (!bruise) return;
  const { random } = brush;
  const dent = blob(random, centre, random.between(0.55, 0.9), 0.15, 0.14);
  const shaded = dent.map((point) => polar(point, shadow.angle, random.between(0.02, 0.1)));
  fill(brush, shaded, css(BLACK, bruise * random.between(0.4, 1)));
  fill(brush, dent, css(core, bruise * random.between(0, 3)));
}

function drawPetals(brush: Brush, { centre, cracks }: Tear, { petals, shadow, core }: HoleStyle): void {
  const { random } = brush;
  glow(brush, polar(centre, shadow.angle, 0.15), 0.85, css(BLACK, petals * random.unit()), css(BLACK, 0));
  cracks.forEach(({ angle, reach }, index) => {
    const next = cracks[(index + 1) % cracks.length];
    if (!next || cracks.length < 3) return;
    const flap = [centre, polar(centre, angle, reach), polar(centre, next.angle, next.reach)];
    const light = Math.cos(angle - shadow.angle) * 0.6 + random.normal(0.6);
    // Now and then a flap folds over and shows its unprinted back.
    const folded = random.chance(petals * 0.25);
    fill(
      brush,
      flap,
      folded ? css(core, 0.9) : css(light > 0 ? WHITE : BLACK, petals * Math.abs(light) * 0.8),
    );
  });
}

function drawWipe(brush: Brush, { centre }: Tear, { wipe }: HoleStyle): void {
  if (!wipe.strength) return;
  const { random } = brush;
  const edge = blob(random, centre, RADIUS, 0.03, 0.035);
  const strength = wipe.strength * random.between(0.8, 1.15);
  const heavySide = random.angle();
  fill(brush, edge, css(wipe.colour, strength * (1 - wipe.patchiness * 0.7)));
  edge.forEach((corner, index) => {
    const side = 0.6 + 0.4 * Math.cos((TURN * index) / edge.length - heavySide);
    const sector = [centre, corner, edge[(index + 2) % edge.length] ?? corner];
    fill(brush, sector, css(wipe.colour, strength * wipe.patchiness * side * random.unit()));
  });
  if (random.chance(0.4)) line(brush, edge, 0.07, css(wipe.colour, strength * 0.5));
}

function drawFibres(brush: Brush, { centre, radius, outline, cracks }: Tear, style: HoleStyle): void {
  const { random } = brush;
  const { width, strength, darkness } = style.cracks;
  const sooty = mix(style.core, style.wipe.colour, style.wipe.strength * 0.55);
  // Flaps that have closed again meet along crooked lines, rather than at one point.
  const crooked = Math.max(0, 0.3 - radius);
  for (const { angle, reach } of cracks) {
    const root = polar(polar(centre, angle, radius * 0.8), random.angle(), crooked * random.between(0, 1.3));
    const path = wander(random, root, angle, reach - radius * 0.8, 0.28);
    const beside = shifted(path, style.shadow.angle, width * 0.8);
    line(brush, beside, width * 0.8, css(BLACK, darkness * random.between(0.3, 1.2)));
    line(brush, path, width * random.between(0.6, 1.3), css(sooty, strength * random.between(0.4, 1.1)));
  }
  const gaps = random.between(0.05, 0.75);
  outline.forEach((corner, index) => {
    if (random.chance(gaps)) return;
    const next = outline[(index + 1) % outline.length] ?? corner;
    line(brush, [corner, next], random.scale(0.05, 0.17), css(sooty, style.rim * random.between(0.3, 1.1)));
  });
}

/** Everything through which the backer shows: openings, cracks that gape, and torn strips between near shots. */
function gapsOf(random: Random, tears: Tear[], style: HoleStyle): Point[][] {
  const gaping = random.chance(0.5) ? random.between(0, 0.7) : 0;
  const slits = tears.flatMap(({ centre, radius, cracks }) =>
    cracks
      .filter(() => random.chance(gaping))
      .map(({ angle, reach }) => {
        const spread = random.between(0.1, 0.45);
        const tip = polar(centre, angle, reach * random.between(0.75, 1));
        return [
          polar(centre, angle - spread, radius * 0.8),
          tip,
          polar(centre, angle + spread, radius * 0.8),
        ];
      }),
  );
  // A flap that tears away makes one shot's opening longer, without the round end that a second shot would leave.
  const flaps = tears
    .filter(() => random.chance(style.lobes * 1.6))
    .map(({ centre, radius }) => {
      const [angle, spread] = [random.angle(), random.between(0.2, 0.5)];
      const tip = (side: number): Point =>
        polar(centre, angle + side * spread, radius + random.between(0.15, 0.5));
      return [
        polar(centre, angle - 1.2, radius * 0.7),
        tip(-1),
        tip(1),
        polar(centre, angle + 1.2, radius * 0.7),
      ];
    });
  const bridges = tears.flatMap((a, index) =>
    tears.slice(0, index).flatMap((b) => {
      const apart = distance(a.centre, b.centre);
      if (apart > 1.35 || !random.chance((1.5 - apart) * style.opening * 1.3)) return [];
      const middle = { x: (a.centre.x + b.centre.x) / 2, y: (a.centre.y + b.centre.y) / 2 };
      return [blob(random, middle, Math.min(a.radius, b.radius) * random.between(0.35, 0.75), 0.3, 0.15)];
    }),
  );
  return [...tears.map(({ outline }) => outline), ...slits, ...flaps, ...bridges];
}

function drawBacker(brush: Brush, tears: Tear[], style: HoleStyle): void {
  const { ctx, random } = brush;
  const { backer, patches, backerHole, shadow } = style;
  const gaps = gapsOf(random, tears, style);
  ctx.save();
  trace(brush, ...gaps);
  ctx.clip();
  flood(brush, css(mix(backer, BLACK, shadow.strength)));
  for (const [share, alpha] of [
    [0.7, 0.5],
    [1.2, 1],
  ] as const) {
    trace(brush, ...gaps.map((gap) => shifted(gap, shadow.angle, shadow.length * share)));
    ctx.fillStyle = css(backer, alpha);
    ctx.fill();
  }
  if (patches)
    for (const { centre } of tears.filter(() => random.chance(0.45))) {
      const at = polar(centre, random.angle(), random.between(0.2, 0.9));
      fill(
        brush,
        blob(random, at, random.between(0.4, 0.9), 0.2, 0.08),
        css(patches, random.between(0.6, 1)),
      );
    }
  const drift = random.angle();
  for (const { centre, radius } of tears) {
    if (!backerHole) break;
    const at = polar(centre, drift + random.normal(0.7), random.between(0, 0.3));
    const colour = random.chance(0.92) ? grey(random, 0, 40) : grey(random, 120, 255);
    fill(brush, blob(random, at, radius * random.between(0.35, 0.9), 0.25, 0.12), css(colour, backerHole));
  }
  // Shreds of paper and backer that hang in the opening.
  const shreds = random.pick([0, 0, 2, 5]);
  for (const { centre, radius } of tears)
    random.times(0, shreds, () => {
      const shred = blob(
        random,
        polar(centre, random.angle(), radius * random.unit()),
        random.scale(0.04, 0.16),
        0.5,
        0.2,
      );
      fill(brush, shred, css(random.pick([style.core, style.wipe.colour]), random.between(0.15, 0.8)));
    });
  if (random.chance(0.5)) mottle(brush, random.scale(0.06, 0.5), random.between(0.1, 0.9));
  ctx.restore();
}

/** Draws layer by layer rather than hole by hole, so that overlapping shots merge into one ragged opening. */
export function drawHoles(brush: Brush, centres: Point[], style: HoleStyle): void {
  if (!centres.length) return;
  const tears = centres.map((centre) => tearAt(brush.random, centre, centres, style));
  for (const layer of [drawHalo, drawBruise, drawPetals, drawWipe, drawFibres])
    for (const tear of tears) layer(brush, tear, style);
  drawBacker(brush, tears, style);
}

/** Bits that were torn out of a hole, and hang folded back beside it. */
export function drawTags(brush: Brush, centres: Point[], { core, shadow }: HoleStyle): void {
  const { random } = brush;
  for (const centre of [...centres, ...centres].filter(() => random.chance(0.3))) {
    const radius = random.scale(0.12, 0.42);
    const at = polar(centre, random.angle(), RADIUS + radius * random.between(0, 0.8));
    const tag = blob(random, at, radius, 0.3, 0.15);
    const shade = shifted(tag, shadow.angle, shadow.length / 2);
    fill(brush, shade, css(BLACK, random.between(0.1, 0.6)));
    fill(brush, tag, css(mix(core, BLACK, random.between(0, 0.25))));
    line(brush, wander(random, at, random.angle(), radius, 0.5), 0.05, css(BLACK, random.between(0, 0.4)));
  }
}

/** Shots that each overlap or touch an earlier one, and are never nearer than `closest` to any. */
export function chainOfShots(
  random: Random,
  first: Point,
  count: number,
  closest: number,
  farthest: number,
): Point[] {
  const shots = [first];
  while (shots.length < count) {
    const next = polar(random.pick(shots), random.angle(), random.between(closest, farthest));
    if (shots.every((shot) => distance(shot, next) >= closest)) shots.push(next);
  }
  return shots;
}
