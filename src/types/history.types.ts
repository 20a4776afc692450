import type { Ammunition, Firearm } from './gear.types';
import type { Sums } from './stats.types';
import type { DistanceUnit, TargetFilter } from './target.types';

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
export type HistoryFilter = Partial<Facets> & Pick<TargetFilter, 'sessionId' | 'fromDay' | 'toDay'>;

/** Why a group stays out of verdicts. */
export type Doubt = 'unreviewed' | 'unplaced';

export type SizeMetric = 'groupMoa' | 'esMoa' | 'meanRadiusMoa';

/** The sums, in MOA, of the groups that agree in session, gear, distance and doubt. */
export interface Cell extends Facets, Sums {
  sessionId: string | null;
  day: string;
  doubt: Doubt | null;
  /** Both are over the sized groups, and are 0 without any. */
  total: Record<SizeMetric, number>;
  best: Record<SizeMetric, number>;
}

/** One target's size, for the chart. */
export interface SizedTarget extends Record<SizeMetric, number> {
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
