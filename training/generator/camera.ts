import type { Canvas } from '@napi-rs/canvas';
import sharp, { type Kernel } from 'sharp';
import { project, rotation } from '@/core/geometry/transform';
import { blob, fill, flood, glow, ORIGIN, placed, type Brush } from './brush';
import { BLACK, css, grey, vary, WHITE } from './colour';
import type { Random } from './random';

/** Creases, shadows and glare. */
export function drawLighting(brush: Brush): void {
  const { ctx, random, reach } = brush;
  random.times(0, random.pick([1, 1, 5]), () =>
    placed(brush, random.point(reach), random.angle(), () => {
      const depth = random.scale(0.3, 12);
      const colour = random.chance(0.8) ? BLACK : WHITE;
      const gradient = ctx.createLinearGradient(0, 0, depth, 0);
      gradient.addColorStop(0, css(colour, 0));
      gradient.addColorStop(random.scale(0.02, 0.6), css(colour, random.between(0.03, 0.25)));
      gradient.addColorStop(1, css(colour, 0));
      ctx.fillStyle = gradient;
      ctx.fillRect(0, -3 * reach, depth, 6 * reach);
    }),
  );
  if (random.chance(0.15)) {
    const shadow = blob(random, random.point(reach * 1.3), random.between(3, 9), 0.25, 0.01);
    const colour = css(vary(random, [5, 8, 22], 4), random.between(0.05, 0.25));
    const softness = random.scale(0.02, 0.25);
    for (const step of [0, 1, 2])
      placed(brush, { x: step * softness, y: step * softness }, 0, () => fill(brush, shadow, colour));
  }
  if (random.chance(0.2))
    glow(
      brush,
      random.point(reach),
      random.between(2, 12),
      css(WHITE, random.between(0.1, 0.45)),
      css(WHITE, 0),
    );
  if (random.chance(0.25))
    placed(brush, ORIGIN, 0, () => flood(brush, css(grey(random, 120, 255), random.between(0, 0.22))));
}

interface Exposure {
  gain: number;
  gamma: number;
  warmth: number;
  green: number;
  noise: number;
}

const anyExposure = (random: Random): Exposure => ({
  gain: random.chance(0.35) ? random.between(0.95, 1.25) : random.between(0.42, 1),
  gamma: Math.exp(random.normal(0.18)),
  warmth: random.normal(0.045),
  green: random.normal(0.02),
  noise: random.scale(1, 18),
});

export function expose(
  random: Random,
  rgb: Uint8Array,
  { gain, gamma, warmth, green, noise }: Exposure,
): void {
  const curves = [warmth, green, -warmth].map((tint) =>
    Float32Array.from({ length: 256 }, (_, level) => 255 * gain * (1 + tint) * (level / 255) ** gamma),
  );
  const exposed = new Uint8ClampedArray(rgb.buffer, rgb.byteOffset, rgb.length);
  for (let at = 0; at < rgb.length; at += 3) {
    const grain = (random.unit() - random.unit()) * noise * 0.7;
    for (let channel = 0; channel < 3; channel++)
      exposed[at + channel] = (curves[channel]?.[rgb[at + channel] ?? 0] ?? 0) + grain;
  }
}

/** The streak that a moving camera makes of a point. */
function shake(random: Random): Kernel {
  const [angle, reach] = [random.angle(), random.between(1, 2.6)];
  const kernel = Array.from({ length: 49 }, (_, index) => {
    const { x, y } = project(rotation(angle), { x: (index % 7) - 3, y: Math.floor(index / 7) - 3 });
    return Math.round(100 * Math.exp(-((x / reach) ** 4) - 2 * y ** 2));
  });
  return { width: 7, height: 7, kernel };
}

export interface Picture {
  jpeg: Buffer;
  sidePx: number;
}

/** Takes a square drawing, so many bullets wide, through a lens and a sensor into a JPEG file. */
export async function photograph(random: Random, canvas: Canvas, bullets: number): Promise<Picture> {
  const bulletOnSensor = random.chance(0.17) ? random.between(7, 16) : random.between(16, 33);
  const sensor = Math.round(bullets * bulletOnSensor);
  let lens = sharp(canvas.data(), { raw: { width: canvas.width, height: canvas.height, channels: 4 } })
    .removeAlpha()
    .resize(sensor, sensor, { kernel: random.pick(['linear', 'cubic', 'lanczos3'] as const) });
  if (random.chance(0.33))
    lens = lens.blur({ sigma: random.between(0.4, 0.45 + bulletOnSensor / 22), minAmplitude: 0.05 });
  else if (random.chance(0.1)) lens = lens.convolve(shake(random));
  if (random.chance(0.09))
    lens = lens.recomb([
      [0.3, 0.6, 0.1],
      [0.3, 0.6, 0.1],
      [0.3, 0.6, 0.1],
    ]);
  const rgb = await lens.raw().toBuffer();
  expose(random, rgb, anyExposure(random));
  let processed = sharp(rgb, { raw: { width: sensor, height: sensor, channels: 3 } });
  // A phone smooths its noise away, and fine fibres with it.
  if (bulletOnSensor > 16 && random.chance(0.12)) processed = processed.median(3);
  if (random.chance(0.35)) {
    const edge = -random.scale(0.1, 1.2);
    processed = processed.convolve({
      width: 3,
      height: 3,
      kernel: [0, edge, 0, edge, 1 - 4 * edge, edge, 0, edge, 0],
      scale: 1,
    });
  }
  const jpeg = await processed.jpeg({ quality: random.whole(50, 97), optimiseCoding: false }).toBuffer();
  return { jpeg, sidePx: sensor };
}
