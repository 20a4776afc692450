export const DISTANCE_YD = { min: 1, max: 2000 };
export const BULLET_DIAMETER_IN = { min: 0.1, max: 0.8 };
export const SHOTS_FIRED = { min: 1, max: 100 };
export const KNOWN_LENGTH_IN = { min: 0.1, max: 48 };
export const MIN_HANDLE_GAP_PX = 50;
export const MAX_AIMS = 25;
export const MAX_HOLES = 500;
/** Sensors sold as 64 MP have a little more. */
export const MAX_PHOTO_PIXELS = 2 ** 26;
/** The app keeps a larger photo shrunk to this, which a phone can hold in memory. */
export const STORED_PHOTO_PIXELS = 16_500_000;
export const MAX_PHOTO_BYTES = 200 * 1024 * 1024;
