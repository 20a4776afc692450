import type { Random } from './random';

export type Colour = readonly [red: number, green: number, blue: number];

export const BLACK: Colour = [0, 0, 0];
export const WHITE: Colour = [255, 255, 255];

export const css = (colour: Colour, alpha: number = 1): string =>
  `rgba(${colour.map((value) => Math.round(Math.min(255, Math.max(0, value)))).join()},${Math.min(1, Math.max(0, alpha)).toFixed(3)})`;

export const mix = (a: Colour, b: Colour, share: number): Colour => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
  a[2] + (b[2] - a[2]) * share,
];

export const vary = (random: Random, [red, green, blue]: Colour, by: number): Colour => [
  red + random.normal(by),
  green + random.normal(by),
  blue + random.normal(by),
];

export function grey(random: Random, low: number, high: number): Colour {
  const level = random.between(low, high);
  return vary(random, [level, level, level], 3);
}

const BRIGHT: Colour[] = [
  [215, 40, 35],
  [240, 60, 50],
  [250, 120, 30],
  [20, 85, 170],
  [110, 150, 220],
  [40, 140, 70],
  [160, 205, 70],
  [240, 225, 50],
  [240, 90, 160],
];

export const bright = (random: Random): Colour => vary(random, random.pick(BRIGHT), 16);

export const cardboard = (random: Random): Colour =>
  vary(random, mix([115, 78, 45], [215, 180, 135], random.unit()), 6);

export const paperColour = (random: Random): Colour =>
  random.weighted([
    [66, grey(random, 215, 255)],
    [20, mix([250, 245, 225], [228, 200, 150], random.unit())],
    [7, cardboard(random)],
    [7, mix(bright(random), WHITE, random.between(0, 0.7))],
  ]);

export const inkColour = (random: Random): Colour =>
  random.weighted([
    [55, grey(random, 8, 55)],
    [17, grey(random, 50, 120)],
    [28, bright(random)],
  ]);

export const penColour = (random: Random): Colour =>
  random.weighted([
    [4, grey(random, 10, 110)],
    [4, vary(random, [30, 55, 150], 15)],
    [2, bright(random)],
  ]);
