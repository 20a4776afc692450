import type { HistoryFilter } from '../history.types';

export type CompareRoutes = {
  /** The list of targets, held to a filter. `compareWith` starts a selection with that target in it. */
  TargetList: { title: string; filter: HistoryFilter; compareWith?: string };
  CompareTargets: { targetIds: string[] };
  /** Starts with these filters. */
  CompareBy: { filter: HistoryFilter };
};
