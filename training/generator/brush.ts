import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Point } from '@/types/geometry.types';
import { Random, TURN } from './random';

/** A canvas whose unit is one bullet diameter, with the origin in the middle of the picture. */
export interface Brush {
  ctx: SKRSContext2D;
  random: Random;
  /** How far the picture reaches from the origin. */
  reach: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export const polar = (from: Point, angle: number, length: number): Point => ({
  x: from.x + length * Math.cos(angle),
  y: from.y + length * Math.sin(angle),
});

export const shifted = (shape: Point[], angle: number, length: number): Point[] =>
  shape.map((point) => polar(point, angle, length));

export function trace({ ctx }: Brush, ...shapes: Point[][]): void {
  ctx.beginPath();
  for (const shape of shapes)
    shape.forEach(({ x, y }, index) => (index ? ctx.lineTo(x, y) : ctx.moveTo(x, y)));
}

export function fill(brush: Brush, shape: Point[], style: string): void {
  trace(brush, shape);
  brush.ctx.fillStyle = style;
  brush.ctx.fill();
}

export function line(brush: Brush, points: Point[], width: number, style: string): void {
  trace(brush, points);
  brush.ctx.lineWidth = width;
  brush.ctx.strokeStyle = style;
  brush.ctx.stroke();
}

export function disc({ ctx }: Brush, { x, y }: Point, radius: number, style: string): void {
  ctx.beginPath();
  ctx.arc(x, y, radius, 0, TURN);
  ctx.fillStyle = style;
  ctx.fill();
}

export function ring({ ctx }: Brush, { x, y }: Point, radius: number, width: number, style: string): void {
  ctx.beginPath();
  ctx.arc(x, y, radius, 0, TURN);
  ctx.lineWidth = width;
  ctx.strokeStyle = style;
  ctx.stroke();
}

export function box(
  { ctx }: Brush,
  x: number,
  y: number,
  width: number,
  height: number,
  style: string,
): void {
  ctx.fillStyle = style;
  ctx.fillRect(x, y, width, height);
}

export function flood(brush: Brush, style: string): void {
  const far = 2 * brush.reach;
  box(brush, -far, -far, 2 * far, 2 * far, style);
}

/** A soft spot that fades from one style in its middle to another at its edge. */
export function glow({ ctx }: Brush, { x, y }: Point, radius: number, inner: string, outer: string): void {
  const gradient = ctx.createRadialGradient(x, y, radius * 0.2, x, y, radius);
  gradient.addColorStop(0, inner);
  gradient.addColorStop(1, outer);
  ctx.fillStyle = gradient;
  ctx.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
}

/** Draws with the origin moved and turned, and restores the canvas afterwards. */
export function placed({ ctx }: Brush, at: Point, angle: number, draw: () => void): void {
  ctx.save();
  ctx.translate(at.x, at.y);
  ctx.rotate(angle);
  draw();
  ctx.restore();
}

/** A closed outline around a point: `lobes` bends it slowly and `jag` tears it. Both are shares of the radius. */
export function blob(random: Random, centre: Point, radius: number, lobes: number, jag: number): Point[] {
  const waves = [2, 3, 4, 5].map((order) => ({
    order,
    size: random.normal(lobes / 2),
    phase: random.angle(),
  }));
  const corners = random.whole(16, 34);
  return Array.from({ length: corners }, (_, index) => {
    const angle = (TURN * (index + random.between(-0.3, 0.3))) / corners;
    const bend = waves.reduce(
      (sum, { order, size, phase }) => sum + size * Math.cos(order * angle + phase),
      0,
    );
    return polar(centre, angle, radius * Math.max(0.15, 1 + bend + random.normal(jag)));
  });
}

/** A line that wanders away from a point. */
export function wander(random: Random, from: Point, angle: number, length: number, bend: number): Point[] {
  const points = [from];
  for (let step = 0, at = from; step < 4; step++) {
    at = polar(at, angle + random.normal(bend), length / 4);
    points.push(at);
  }
  return points;
}

const NOISE_SIDE = 160;
let noise: Canvas | undefined;

function noiseTile(): Canvas {
  const tile = createCanvas(NOISE_SIDE, NOISE_SIDE);
  const ctx = tile.getContext('2d');
  const image = ctx.createImageData(NOISE_SIDE, NOISE_SIDE);
  const random = new Random(0);
  for (let at = 0; at < image.data.length; at += 4) {
    image.data.fill(128 + random.normal(50), at, at + 3);
    image.data[at + 3] = 255;
  }
  ctx.putImageData(image, 0, 0);
  return tile;
}

/** Mottles what is drawn with grains of a size. `stretch` pulls them into streaks, as in wood or cardboard. */
export function mottle(brush: Brush, grain: number, strength: number, stretch: number = 1): void {
  const { ctx, random, reach } = brush;
  placed(brush, random.point(grain * NOISE_SIDE), random.angle(), () => {
    ctx.scale(grain * stretch, grain);
    ctx.globalCompositeOperation = 'overlay';
    ctx.globalAlpha = Math.min(1, strength);
    ctx.fillStyle = ctx.createPattern((noise ??= noiseTile()), 'repeat') ?? 'grey';
    const far = 2 * (reach / grain + NOISE_SIDE);
    ctx.fillRect(-far, -far, 2 * far, 2 * far);
  });
}
