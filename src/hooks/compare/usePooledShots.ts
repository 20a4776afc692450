import { aboutCentre, anglesOf, countedShots } from '@/core/history/groupFigures';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { latestGroups } from '@/services/storage/history/sums';
import type { Point } from '@/types/geometry.types';
import type { Scope } from '@/types/history.types';

/** More would only fill the plot in. */
export const PLOTTED_GROUPS = 30;

/** The latest groups' shots, in MOA from each group's own centre. */
export const usePooledShots = (scope: Scope): Point[] | undefined =>
  useStoreQuery(['pooledShots', scope], async (db) =>
    (await latestGroups(db, scope, PLOTTED_GROUPS)).flatMap((target) =>
      aboutCentre(anglesOf(target, countedShots(target, scope.flyers))),
    ),
  );
