import type { Matrix, Point, Size } from './geometry.types';

export interface Raster extends Size {
  rgba: Uint8Array;
}

/** An upright photo at its original size. Pixel (0, 0) spans 0 to 1 on both axes. */
export interface Photo extends Size {
  /** Draws the photo through a transform from its pixels, from a smaller copy where one is fine enough. */
  render(transform: Matrix, size: Size, mostEnlarged?: number): Promise<Raster>;
  close(): void;
}

/** Where to look for holes. Lengths and points are in pixels of the flattened sheet. */
export interface HoleSearch {
  photoToSheet: Matrix;
  bulletPx: number;
  /** The whole photo when null. */
  region: Point[] | null;
  shotsFired?: number;
  /** Called with the share of the work that is done. */
  onProgress?: (done: number) => void;
}

export interface FoundHole extends Point {
  /** The chance that this is a real hole. */
  confidence: number;
  /** Inferred from the outline of a ragged hole rather than seen. */
  estimated: boolean;
}
