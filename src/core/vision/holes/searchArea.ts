import { boundsOf, centroid, cornersOf, isInside } from '@/core/geometry/points';
import { chain, invert, project, scaleAt, scaling, translation } from '@/core/geometry/transform';
import type { Matrix, Point, Rect, Size } from '@/types/geometry.types';
import type { HoleSearch } from '@/types/vision.types';
import { INSPECTOR, SCOUT } from './network';

const SMALLEST_BULLET_PX = 6;
const LARGEST_BULLET_PX = 400;
/** In bullet widths: 67 inches square for a .224. */
const LARGEST_SIDE = 300;
const SCOUT_CELL_PX = (SCOUT.cellPx * INSPECTOR.bulletPx) / SCOUT.bulletPx;

/** The part of the photo to search, flattened to the inspector's scale, with (0, 0) at its top left. */
export interface SearchArea extends Size {
  fromPhoto: Matrix;
  toSheet: Matrix;
  includes(point: Point): boolean;
}

function checkBulletSize(bulletPx: number): void {
  const rounded = Math.round(bulletPx * 10) / 10;
  if (Number.isNaN(rounded)) throw new Error('The scale is not valid. Set it again.');
  if (rounded < SMALLEST_BULLET_PX)
    throw new Error(
      `The bullet is only ${rounded} px wide in this photo, and holes are found from ${SMALLEST_BULLET_PX} px. Take the photo closer, or mark the holes yourself.`,
    );
  if (rounded > LARGEST_BULLET_PX)
    throw new Error(
      `The bullet is ${Math.ceil(rounded)} px wide in this photo, and holes are found up to ${LARGEST_BULLET_PX} px. Check the scale, or mark the holes yourself.`,
    );
}

/** Where the photo lies on the sheet. When it shows the sheet's horizon, it has no bounds. */
function photoBounds(photo: Size, photoToSheet: Matrix): Rect | null {
  const corners = cornersOf(photo);
  const depths = corners.map(({ x, y }) => photoToSheet[6] * x + photoToSheet[7] * y + photoToSheet[8]);
  if (Math.min(...depths) * Math.max(...depths) <= 0) return null;
  return boundsOf(corners.map((corner) => project(photoToSheet, corner)));
}

function overlap(a: Rect, b: Rect): Rect {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x),
    height: Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y),
  };
}

/** `holeWidth` is in stated bullets. The limits apply to the bullet as stated. */
export function searchAreaOf(
  photo: Size,
  { photoToSheet, bulletPx, region }: HoleSearch,
  holeWidth: number = 1,
): SearchArea {
  const sheetToPhoto = invert(photoToSheet);
  const outline = region?.map((corner) => project(sheetToPhoto, corner));
  const frame = cornersOf({ width: photo.width, height: photo.height });
  checkBulletSize(bulletPx / scaleAt(photoToSheet, centroid(outline ?? frame)));

  const seen = photoBounds(photo, photoToSheet);
  const bounds = region ? overlap(boundsOf(region), seen ?? boundsOf(region)) : seen;
  const longerThanATile = (side: number): number => Math.max(side / bulletPx, SCOUT.sidePx / SCOUT.bulletPx);
  if (!bounds || longerThanATile(bounds.width) * longerThanATile(bounds.height) > LARGEST_SIDE ** 2)
    throw new Error(
      `The area to search is larger than ${LARGEST_SIDE} by ${LARGEST_SIDE} bullet widths. Limit it to the target, or mark the holes yourself.`,
    );

  const scale = INSPECTOR.bulletPx / (bulletPx * holeWidth);
  const fromSheet = chain(translation(-bounds.x, -bounds.y), scaling(scale));
  const toSheet = invert(fromSheet);
  const wholeCells = (length: number): number => SCOUT_CELL_PX * Math.ceil((length * scale) / SCOUT_CELL_PX);
  return {
    width: wholeCells(bounds.width),
    height: wholeCells(bounds.height),
    fromPhoto: chain(photoToSheet, fromSheet),
    toSheet,
    includes(point) {
      const onSheet = project(toSheet, point);
      return isInside(project(sheetToPhoto, onSheet), frame) && (!region || isInside(onSheet, region));
    },
  };
}
