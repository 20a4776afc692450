import { mkdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import sharp from 'sharp';
import { invert, project, scaleAt } from '@/core/geometry/transform';
import { DOUBTFUL_BELOW } from '@/core/vision/holes/confidence';
import { palette } from '@/theme/palette';
import type { Scale } from './calibrateJob';
import type { JobResult } from './runJob';

/** Writes marked copies of photos into a folder. Photos with the same name get different copies. */
export function overlayWriter(
  folder: string,
): (result: JobResult, scale: Scale, bulletIn: number) => Promise<void> {
  const uses = new Map<string, number>();
  return async ({ photo, groups }, { aims, photoToSheet, pxPerInch }, bulletIn) => {
    if (!photo) return;
    const { name } = parse(photo);
    const use = (uses.get(name) ?? 0) + 1;
    uses.set(name, use);

    const radiusAt = (x: number, y: number): number =>
      (bulletIn * pxPerInch) / 2 / scaleAt(photoToSheet, { x, y });
    const crosses = aims.map((aim) => {
      const { x, y } = project(invert(photoToSheet), aim);
      const r = radiusAt(x, y);
      return `<path d="M${x - r} ${y}h${2 * r}M${x} ${y - r}v${2 * r}" stroke="${palette.aqua}" stroke-width="${r / 5}"/>`;
    });
    const rings = groups.flatMap(({ shots }) =>
      shots.map(({ photoPx: [x, y], confidence, estimated }) => {
        const r = radiusAt(x, y);
        const doubtful = estimated ?? (confidence ?? 1) < DOUBTFUL_BELOW;
        const look = doubtful
          ? `stroke="${palette.yellow}" stroke-dasharray="${r / 2}"`
          : `stroke="${palette.green}"`;
        return `<circle cx="${x}" cy="${y}" r="${r}" fill="none" stroke-width="${r / 6}" ${look}/>`;
      }),
    );
    const { width, height } = (await sharp(photo).metadata()).autoOrient;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${[...crosses, ...rings].join('')}</svg>`;
    await mkdir(folder, { recursive: true });
    await sharp(photo)
      .autoOrient()
      .composite([{ input: Buffer.from(svg) }])
      .toFile(join(folder, `${name}${use > 1 ? `-${use}` : ''}.overlay.jpg`));
  };
}
