import type { Ammunition, Firearm } from './gear.types';
import type { Sums } from './stats.types';
import type { DistanceUnit } from './target.types';

export type Condition = 'wind' | 'windDirection' | 'temperature' | 'humidity' | 'pressure' | 'light';

/** For each condition, the index of its band. */
export type Bands = Record<Condition, number | null>;

/** What targets can be filtered and compared by. Null is "none" or "not recorded". */
export interface Facets extends Bands {
  firearmId: string | null;
  ammoId: string | null;
  distanceYd: number;
}
export type Facet = keyof Facets;

/** A facet that is left out matches everything, and one that is null matches targets that lack it. */
export interface HistoryFilter extends Partial<Facets> {
  sessionId?: string;
  /** Calendar days, both included. */
  fromDay?: string;
  toDay?: string;
}

/** The shots that a comparison is about. */
export interface Scope {
  filter: HistoryFilter;
  flyers: boolean;
}

/** Why a group stays out of verdicts. */
export type Doubt = 'unreviewed' | 'unplaced' | 'surplus';

export type SizeMetric = 'groupMoa' | 'esMoa' | 'meanRadiusMoa';

export type Sizes = Record<SizeMetric, number>;

/** The sums, in MOA, of the groups that agree in gear, distance, doubt and perhaps one condition. */
export interface Cell extends Omit<Facets, Condition>, Partial<Bands>, Sums {
  doubt: Doubt | null;
  /** Both are over the sized groups, and mean nothing without any. */
  total: Sizes;
  best: Sizes;
}

/** The sums, in MOA, of one session's groups that agree in distance and doubt. */
export interface SessionSums extends Sums {
  sessionId: string | null;
  day: string;
  distanceYd: number;
  doubt: Doubt | null;
}

/** The average sizes of one day's groups. */
export interface SizedDay extends Sizes {
  day: string;
  groups: number;
}

export interface SizedTarget extends Sizes {
  id: string;
  day: string;
}

/** What the values of the facets stand for. */
export interface Catalog {
  firearms: Map<string, Firearm>;
  ammunition: Map<string, Ammunition>;
  /** The unit in which each distance was typed. */
  distances: Map<number, DistanceUnit>;
}

export interface Pooled {
  cells: Cell[];
  catalog: Catalog;
}
