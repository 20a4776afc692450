import type { Size } from '@/types/geometry.types';
import type { Raster } from '@/types/vision.types';
import { measureSpot, type Spot } from './measureSpot';
import { GREEN, NOISE_FLOOR } from './picture';
import { stripBeside } from './stripBeside';

/** Smaller steps place and size a square better, and cost more. */
const SIZE_STEP = 1.3;
/** How much lighter than its middle the surround must be. Low, since a hole can take a third of a square. */
const LEAST_CONTRAST = 1.4;
/** What is left of that contrast in a box that is half a step off both ways. */
const GLANCE_CONTRAST = 1.2;
/** In sides: a turned square's corners reach 0.71, and the white round it reaches 1. */
const SURROUND_RADIUS = 0.92;
/** Each stage costs more per spot than the one before, and the search for a sheet among them is cubic. */
const MOST_FOLLOWED = 400;
const MOST_MEASURED = 80;
const MOST_SPOTS = 30;
/** A backer can hold hundreds of holes as dark as a square, but none has a code strip beside it. */
const STRIP_BONUS = 2;

/** Each entry is the sum of the pixels above and to the left of it, so any box costs four reads. */
function summedAreas({ rgba, width, height }: Raster): Int32Array {
  const stride = width + 1;
  const sums = new Int32Array(stride * (height + 1));
  for (let y = 1, pixel = GREEN; y <= height; y++) {
    let row = 0;
    for (let at = y * stride + 1, end = at + width; at < end; at++, pixel += 4) {
      row += rgba[pixel]!;
      sums[at] = sums[at - stride]! + row;
    }
  }
  return sums;
}

/** Compares a box with eight round it. Unlike a threshold, this survives the edge of a shadow. */
function spotsOfSize(raster: Raster, sums: Int32Array, size: number): Spot[] {
  const { width, height, rgba } = raster;
  const stride = width + 1;
  const side = Math.round(size * 0.8);
  const below = side * stride;
  const radius = Math.round(size * SURROUND_RADIUS);
  const slant = Math.round(size * SURROUND_RADIUS * Math.SQRT1_2);
  // Opposite pixels come first, so that plain paper and long edges are rejected in two reads.
  const surround = [radius, radius * width, slant * (width + 1), slant * (width - 1)].flatMap((pixels) => [
    pixels * 4,
    pixels * -4,
  ]);
  const east = radius * 4;
  const half = side >> 1;
  const gain = LEAST_CONTRAST / (side * side);
  const bias = (LEAST_CONTRAST - 1) * NOISE_FLOOR;
  const step = Math.max(2, Math.round(size / 4));

  const cornerOf = (x: number, y: number): number => (y - half) * stride + x - half;
  const spots: Spot[] = [];

  function tryAt(x: number, y: number): void {
    if (x >= width - radius || y >= height - radius) return;
    const corner = cornerOf(x, y);
    const middle = (y * width + x) * 4 + GREEN;
    const sum = sums[corner]! - sums[corner + side]! - sums[corner + below]! + sums[corner + below + side]!;
    const light = sum * gain + bias;
    // One of the eight may fall on a staple, a hole or the backer.
    let darkest = 255;
    let next = 255;
    for (let index = 0; index < 8 && next >= light; index++) {
      const level = rgba[middle + surround[index]!]!;
      if (level < darkest) {
        next = darkest;
        darkest = level;
      } else if (level < next) next = level;
    }
    if (next < light) return;
    // Mostly the difference rather than the ratio: grey toner on white beats a black hole in cardboard.
    const merit = (next * 0.8 + darkest * 0.2 - sum / (side * side)) / (next + 255);
    spots.push({ x: x - half + side / 2, y: y - half + side / 2, size, merit });
  }

  // One glance between four places rules out plain paper at all of them.
  const first = radius + (step >> 1);
  const leap = 2 * step;
  const glanceGain = GLANCE_CONTRAST / (side * side);
  const south = east * width;
  for (let y = radius; y < height - radius; y += leap) {
    const row = y + first - radius;
    let corner = cornerOf(first, row);
    let middle = (row * width + first) * 4 + GREEN;
    for (let x = radius; x < width - radius; x += leap, corner += leap, middle += leap * 4) {
      const light =
        glanceGain *
        (sums[corner]! - sums[corner + side]! - sums[corner + below]! + sums[corner + below + side]!);
      if (rgba[middle + east]! < light && rgba[middle - east]! < light) continue;
      if (rgba[middle + south]! < light && rgba[middle - south]! < light) continue;
      tryAt(x, y);
      tryAt(x + step, y);
      tryAt(x, y + step);
      tryAt(x + step, y + step);
    }
  }
  return spots;
}

/** The best spots, leaving out any whose middle lies on a better one. */
function strongest({ width, height }: Size, spots: Spot[], most: number): Spot[] {
  const covered = new Uint8Array(width * height);
  const kept: Spot[] = [];
  for (const spot of spots.sort((a, b) => b.merit - a.merit)) {
    if (covered[(spot.y | 0) * width + (spot.x | 0)]) continue;
    if (kept.push(spot) === most) break;
    const reach = spot.size * 0.8;
    const left = Math.max(0, spot.x - reach) | 0;
    const right = Math.min(width, spot.x + reach + 1) | 0;
    for (let y = Math.max(0, spot.y - reach) | 0; y < spot.y + reach; y++)
      covered.fill(1, y * width + left, y * width + right);
  }
  return kept;
}

/** The likeliest corner squares with sides in a range, best first. */
export function findDarkSpots(raster: Raster, smallest: number, largest: number): Spot[] {
  const sums = summedAreas(raster);
  const sizes: number[] = [];
  for (let size = smallest; size <= largest; size *= SIZE_STEP) sizes.push(size);
  const dark = sizes.flatMap((size) => spotsOfSize(raster, sums, size));
  const followed = strongest(raster, dark, MOST_FOLLOWED).map((spot) => ({
    ...spot,
    merit: spot.merit * (1 + STRIP_BONUS * stripBeside(raster, spot)),
  }));
  const measured = strongest(raster, followed, MOST_MEASURED).map((spot) => measureSpot(raster, spot));
  return strongest(raster, measured, MOST_SPOTS);
}
