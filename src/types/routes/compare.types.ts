import type { TargetFilter } from '../target.types';

export type CompareRoutes = {
  /** The list of targets, held to one record. `compareWith` starts a selection with that target in it. */
  TargetList: { title: string; filter: TargetFilter; compareWith?: string };
  CompareTargets: { targetIds: string[] };
};
