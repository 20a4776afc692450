/** Every interval is a 95% one, and every test is two-sided at this level. */
export const ALPHA = 0.05;
export const LOWER_TAIL = ALPHA / 2;
export const UPPER_TAIL = 1 - ALPHA / 2;
