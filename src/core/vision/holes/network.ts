/** Sweeps the whole search area in tiles. For each cell it answers how like a hole's middle it looks. */
export const SCOUT = { bulletPx: 12, sidePx: 192, cellPx: 4 };

/**
 * Looks closely at one spot, and answers for all of it but a margin. Each cell has five answers: the height there of
 * a Gaussian on each shot's centre, the chance that a bullet passed through it, the way across and down to the
 * nearest shot's centre, and how far off that is likely to be.
 */
export const INSPECTOR = { bulletPx: 24, sidePx: 96, cellPx: 4, marginPx: 16, peakWidthPx: 3.2, answers: 5 };

/** What the first answers add up to around one certain shot. */
export const SUM_PER_SHOT = 2 * Math.PI * (INSPECTOR.peakWidthPx / INSPECTOR.cellPx) ** 2;

/** Takes a square of RGBA bytes, drawn so that a bullet is `bulletPx` wide. Answers row by row. */
export type Network = (rgba: Uint8Array) => Promise<Float32Array>;

export interface HoleNetworks {
  scout: Network;
  inspector: Network;
}
