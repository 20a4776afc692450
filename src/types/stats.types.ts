export type Interval = [low: number, high: number];

export interface Estimate {
  value: number;
  interval: Interval;
}

/**
 * All that the statistics need to know of any number of groups. Every field adds, in SQL as well.
 * r is a shot's distance from its own group's centre, and u = r·√(n/(n−1)) undoes that centre's pull.
 */
export interface Sums {
  groups: number;
  shots: number;
  /** Offsets from the aim. */
  x: number;
  y: number;
  rSquared: number;
  /** The groups of two shots or more. Only they add to the fields below. */
  sizedGroups: number;
  u: number;
  uSquared: number;
  meanU: number;
  meanUSquared: number;
}

/** Two sides' shots under the same circumstances, such as one rifle at one distance. */
export type Stratum = [a: Sums, b: Sums];
