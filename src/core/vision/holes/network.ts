/** The photo is drawn for the network so that a bullet is this many pixels wide. */
export const BULLET_AT_NETWORK = 16;
/** The network takes square tiles of this many pixels a side. */
export const TILE_PX = 256;
/** It answers once for each square cell of this many pixels a side. */
export const CELL_PX = 2;
/** It was taught to mark each centre with a Gaussian of this deviation. */
export const PEAK_WIDTH_PX = 2.4;

export interface HoleNetwork {
  /**
   * Takes one tile of RGBA bytes. Returns two chances for each cell, row by row: that a shot is centred
   * there, and that a bullet passed through it.
   */
  run(rgba: Uint8Array): Promise<Float32Array>;
}
