import { box, disc, fill, glow, ORIGIN, placed, polar, ring, trace, type Brush } from './brush';
import { BLACK, bright, cardboard, css, grey, inkColour, mix, vary, WHITE, type Colour } from './colour';
import { anyFont, anyWords, drawLogo, write } from './lettering';
import type { Distractor } from './objects';
import { TURN, type Random } from './random';

const BRASS: Colour = [195, 160, 80];
const COPPER: Colour = [180, 105, 65];

const anyMetal = (random: Random): Colour =>
  vary(random, random.pick([BRASS, COPPER, grey(random, 110, 210)]), 8);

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

/** A screw or nail, seen from above with its slot or from the side with its shank. */
export const screw: Distractor = (brush) => {
  const { ctx, random } = brush;
  const radius = random.between(0.3, 0.8);
  const metal = mix(grey(random, 110, 235), cardboard(random), random.pick([0, 0, 0.5]));
  const sheen = ctx.createLinearGradient(-radius, 0, radius, random.normal(radius));
  for (const stop of [0, 0.25, 0.5, 0.75, 1])
    sheen.addColorStop(stop, css(mix(metal, random.pick([BLACK, BLACK, WHITE]), random.between(0, 0.45))));
  const dark = css(mix(metal, BLACK, random.between(0.3, 0.8)));
  const fromAbove = random.chance(0.45);
  const height = fromAbove ? 2 * radius : radius * random.between(0.9, 1.7);
  if (!fromAbove) {
    const [shank, length] = [radius * random.between(0.5, 1), height / 2 + random.scale(0.15, 1.5)];
    box(brush, -shank / 2, 0, shank, length, dark);
    if (random.chance(0.6)) box(brush, -3, length, 7, random.between(1, 3), css(mix(metal, WHITE, 0.3)));
  }
  glow(brush, random.point(0.2), radius * 1.4, css(BLACK, random.between(0, 0.6)), css(BLACK, 0));
  ctx.beginPath();
  ctx.roundRect(
    -radius,
    -height / 2,
    2 * radius,
    height,
    radius * (fromAbove ? 1 : random.between(0.2, 0.7)),
  );
  ctx.fillStyle = sheen;
  ctx.fill();
  if (!fromAbove) return;
  box(brush, -radius * 0.6, -radius * 0.1, radius * 1.2, radius * 0.2, dark);
  if (random.chance(0.6)) box(brush, -radius * 0.1, -radius * 0.6, radius * 0.2, radius * 1.2, dark);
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

/** A coin laid down for scale, or the head of a case with its primer. */
export const coin: Distractor = (brush) => {
  const { random } = brush;
  const [radius, metal, font] = [random.scale(0.6, 2.2), anyMetal(random), anyFont(random)];
  const relief = css(mix(metal, random.pick([BLACK, BLACK, WHITE]), random.between(0.2, 0.7)));
  glow(brush, random.point(0.25), radius * 1.3, css(BLACK, 0.8), css(BLACK, 0));
  disc(brush, ORIGIN, radius, css(metal));
  ring(brush, ORIGIN, radius * 0.94, radius * 0.06, relief);
  random.times(5, 14, (place) =>
    placed(brush, ORIGIN, (place * TURN) / 16, () =>
      write(brush, anyWords(random, 1), { x: 0, y: -0.72 * radius }, 0.3 * radius, font, relief),
    ),
  );
  if (radius > 1.1) drawLogo(brush, ORIGIN, radius, relief);
  else {
    disc(brush, ORIGIN, radius * 0.42, css(anyMetal(random)));
    ring(brush, ORIGIN, radius * 0.44, radius * 0.07, css(BLACK, 0.6));
    glow(brush, ORIGIN, radius * 0.18, css(BLACK, random.unit()), css(BLACK, 0));
  }
  glow(brush, polar(ORIGIN, 0, radius / 2), radius / 2, css(WHITE, random.between(0, 0.6)), css(WHITE, 0));
};

/** A cartridge or a pen, lying on the paper. */
export const cartridge: Distractor = (brush) => {
  const { ctx, random } = brush;
  const [body, length] = [random.between(0.5, 0.85), random.between(2.5, 7)];
  const [nose, tip] = [random.between(0.7, 2.5), random.between(0.05, 0.3)];
  const turned = (profile: [x: number, y: number][], colour: Colour): void => {
    const side = profile.map(([x, y]) => ({ x, y }));
    const outline = [...side, ...side.map(({ x, y }) => ({ x, y: -y })).reverse()];
    placed(brush, { x: 0.05, y: 0.22 }, 0, () => fill(brush, outline, css(BLACK, 0.35)));
    const sheen = ctx.createLinearGradient(0, -body, 0, body);
    for (const stop of [0, 1]) sheen.addColorStop(stop, css(mix(colour, BLACK, 0.6)));
    sheen.addColorStop(0.4, css(mix(colour, WHITE, random.between(0.2, 0.8))));
    sheen.addColorStop(0.55, css(colour));
    trace(brush, outline);
    ctx.fillStyle = sheen;
    ctx.fill();
  };
  turned(
    [
      [-nose, tip],
      [-nose / 2, 0.42],
      [0, 0.5],
    ],
    anyMetal(random),
  );
  turned(
    [
      [0, 0.54],
      [0.8, 0.54],
      [1.3, body],
      [length, body],
    ],
    random.pick([BRASS, inkColour(random)]),
  );
};
