import { fitHomography } from '@/core/geometry/homography';
import { boundsOf, distance, subtract } from '@/core/geometry/points';
import { chain, invert } from '@/core/geometry/transform';
import { barCentre, CODE_CELLS, STRIPS } from '@/core/sheets/formatCode';
import { SQUARE_CENTRES, SQUARE_SIDE } from '@/core/sheets/layout';
import type { Matrix, Point } from '@/types/geometry.types';
import type { Spot } from './measureSpot';
import { NOISE_FLOOR, samplerOf, type Picture, type Sampler } from './picture';
import { quantile } from './quantile';

/** A guess at where a sheet lies, which may be upside down. */
export interface Placement {
  sheetToPhoto: Matrix;
  /** The spot taken for each of the first three or four squares. */
  spots: Spot[];
  /** The centres of those squares. */
  squares: Point[];
  /** There is ink where the code would be. */
  coded: boolean;
  merit: number;
}

const SPAN = boundsOf(SQUARE_CENTRES);

/** Neighbouring squares are 14 or 16 sides apart, before foreshortening. */
const SIDES_APART = { least: 8, most: 28 };
/** Perspective makes the near square larger than the far one by up to this factor. */
const SIZE_RATIO = 2;
/** Spots may be this much larger or smaller than their spacing implies. */
const SIZE_TOLERANCE = 1.4;
/** The sine of the sharpest corner that a tilted sheet shows. */
const SHARPEST_CORNER = 0.65;
/** Perspective moves the fourth square from the parallelogram's corner by up to this share of a diagonal. */
const FOURTH_REACH = 0.4;
/** The true power is 2/3. Less is used, because the sizes are rough. */
const DEPTH_PER_SIZE = 0.45;
/** The share of samples in and round a square that must have the right tone. */
const LEAST_MATCH = 0.68;
/** Most of one strip. */
const LEAST_INKED = 0.35;
/** Small, so that three squares come before the same three with a hole for a fourth. */
const FOURTH_BONUS = 1.15;
const MOST_SHAPES = 60;

const BOX = [-1, 0, 1].flatMap((x) => [-1, 0, 1].flatMap((y) => (x || y ? [{ x, y }] : [])));

function squareMatch(sample: Sampler, centre: Point): number {
  const box = (reach: number): number[] =>
    BOX.map(({ x, y }) => sample(centre.x + x * reach, centre.y + y * reach));
  const inside = box(SQUARE_SIDE * 0.3);
  const outside = box(SQUARE_SIDE * 0.78);
  const edge = (quantile(inside, 0.3) + quantile(outside, 0.3)) / 2;
  const right =
    inside.filter((level) => level < edge).length + outside.filter((level) => level > edge).length;
  return right / (2 * BOX.length);
}

/** The share of the strips' length that has ink across it. This tells the sheet's top from its side. */
function stripMatch(sample: Sampler): number {
  const inked = STRIPS.map((strip) => {
    let count = 0;
    for (let cell = 1; cell < CODE_CELLS; cell += 2) {
      const { x, y } = barCentre(strip, cell, false);
      const levels = [-0.3, -0.12, 0, 0.12, 0.24, 0.42].map((shift) => sample(x, y + strip * shift));
      const paper = Math.min(levels[0]!, levels[5]!);
      if (paper + NOISE_FLOOR > 1.3 * (Math.min(...levels) + NOISE_FLOOR)) count++;
    }
    return count / CODE_CELLS;
  });
  return inked[0]! + inked[1]!;
}

const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;

function areNeighbours(a: Spot, b: Spot): boolean {
  const sides = distance(a, b) / Math.sqrt(a.size * b.size);
  const alike = a.size < b.size * SIZE_RATIO && b.size < a.size * SIZE_RATIO;
  return alike && sides > SIDES_APART.least && sides < SIDES_APART.most;
}

interface Shape {
  /** Clockwise, the right angle of a triple first. */
  spots: Spot[];
  merit: number;
}

/** Higher for good spots whose size suits the area between them. Null when it does not suit at all. */
function shapeOf(spots: Spot[], area: number): Shape | null {
  const expected = SQUARE_SIDE * Math.sqrt(area / (SPAN.width * SPAN.height));
  const errors = spots.map(({ size }) => Math.log(size / expected));
  const misfit = Math.abs(errors.reduce((sum, error) => sum + error, 0) / spots.length);
  if (area <= 0 || misfit > Math.log(SIZE_TOLERANCE)) return null;
  const merit = spots.reduce((sum, spot) => sum + spot.merit, 0) / spots.length;
  return { spots, merit: merit * (1 - misfit) * (spots.length === 4 ? FOURTH_BONUS : 1) };
}

/** Triples and quadruples of spots that could be one sheet's squares, best first. */
function shapesAmong(spots: Spot[]): Shape[] {
  const neighbours = new Map(
    spots.map((spot) => [spot, spots.filter((other) => areNeighbours(spot, other))]),
  );
  const shapes: (Shape | null)[] = [];
  for (const [corner, near] of neighbours) {
    const arms = near.map((spot) => ({ spot, arm: subtract(spot, corner), length: distance(spot, corner) }));
    for (const { spot: next, arm: first, length } of arms) {
      for (const { spot: last, arm: second, length: otherLength } of arms) {
        const area = cross(first, second);
        if (area < SHARPEST_CORNER * length * otherLength) continue;
        const triple = shapeOf([corner, next, last], area);
        if (!triple) continue;
        shapes.push(triple);

        const expected = { x: next.x + second.x, y: next.y + second.y };
        const reach = FOURTH_REACH * distance(next, last);
        for (const far of neighbours.get(next)!) {
          // Each quadruple is met from all its corners, so keep it only from the best one.
          if (corner.merit < Math.max(next.merit, far.merit, last.merit)) continue;
          if (far === last || distance(far, expected) > reach || !areNeighbours(far, last)) continue;
          shapes.push(
            shapeOf([corner, next, far, last], cross(subtract(far, corner), subtract(last, next)) / 2),
          );
        }
      }
    }
  }
  const ranked = shapes.filter((shape) => shape !== null).sort((a, b) => b.merit - a.merit);
  return [4, 3].flatMap((count) =>
    ranked.filter((shape) => shape.spots.length === count).slice(0, MOST_SHAPES / 2),
  );
}

/** Where perspective puts the square opposite `corner`, judging each square's depth by its size. */
function fourthCorner(corner: Spot, next: Spot, last: Spot): Point {
  const depth = ({ size }: Spot): number => (corner.size / size) ** DEPTH_PER_SIZE;
  const [a, b] = [depth(next), depth(last)];
  return {
    x: (a * next.x + b * last.x - corner.x) / (a + b - 1),
    y: (a * next.y + b * last.y - corner.y) / (a + b - 1),
  };
}

function place(overview: Picture, { spots, merit }: Shape, firstSquare: number): Placement | null {
  const square = (offset: number): Point => SQUARE_CENTRES[(firstSquare + offset) % 4]!;
  const [corner, next, last] = spots as [Spot, Spot, Spot];
  const outline = spots.length === 4 ? spots : [corner, next, fourthCorner(corner, next, last), last];
  const toOverview = fitHomography([0, 1, 2, 3].map(square), outline);
  if (!toOverview) return null;

  const sheetToPhoto = chain(toOverview, invert(overview.photoToRaster));
  const sample = samplerOf(overview, sheetToPhoto);
  const squares = (spots.length === 4 ? [0, 1, 2, 3] : [0, 1, 3]).map(square);
  let match = 1;
  for (const centre of squares) {
    const share = squareMatch(sample, centre);
    if (share < LEAST_MATCH) return null;
    match *= share;
  }
  const inked = stripMatch(sample);
  return {
    sheetToPhoto,
    spots,
    squares,
    coded: inked >= LEAST_INKED,
    merit: merit * match * (1 + 2 * inked),
  };
}

/** Ways in which a sheet could lie on the spots, best first. */
export const placementsOf = (overview: Picture, spots: Spot[]): Placement[] =>
  shapesAmong(spots)
    .flatMap((shape) => [place(overview, shape, 0), place(overview, shape, 1)])
    .filter((placement) => placement !== null)
    .sort((a, b) => b.merit - a.merit);
