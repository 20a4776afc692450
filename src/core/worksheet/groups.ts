import { SHOTS_FIRED } from '@/constants/limits';
import { aimOf, measureTarget } from '@/core/measure/group';
import { photoIdOf } from '@/core/records/fields';
import type { BullLoad, Target, Worksheet } from '@/types/target.types';
import { shotBullsOf } from './bulls';
import type { Bull } from './bulls';
import { NO_PROGRESS } from './newWorksheet';

const sum = (bulls: readonly Bull[], count: 'shotsFired' | 'shotsOffPaper'): number =>
  bulls.reduce((total, bull) => total + bull[count], 0);

/** One shot at each bull makes no groups unless they are combined, so that is the default there. */
export function isCombined(sheet: Worksheet): boolean {
  const bulls = shotBullsOf(sheet);
  return sheet.progress.combine ?? (bulls.length > 1 && bulls.every(({ shots }) => shots.length === 1));
}

function partition(sheet: Worksheet): Bull[][] {
  const combined = isCombined(sheet);
  const parts: Bull[][] = [];
  for (const bull of shotBullsOf(sheet).filter(({ shots }) => shots.length > 0)) {
    const fits = (part: Bull[]): boolean =>
      part[0]?.ammoId === bull.ammoId && sum([...part, bull], 'shotsFired') <= SHOTS_FIRED.max;
    const part = combined && parts.find(fits);
    if (part) part.push(bull);
    else parts.push([bull]);
  }
  return parts;
}

/** The analysed targets that a sheet makes. They all still carry the sheet's id. */
export function groupsOf(sheet: Worksheet): Target[] {
  return partition(sheet).map((bulls) => {
    const aim = aimOf(sheet, bulls[0]?.index ?? 0);
    const group: Target = {
      ...sheet,
      status: 'analyzed',
      progress: null,
      ammoId: bulls[0]?.ammoId ?? null,
      poaX: aim.x,
      poaY: aim.y,
      shotsFired: sum(bulls, 'shotsFired'),
      shotsOffPaper: sum(bulls, 'shotsOffPaper'),
      shots: bulls.flatMap(({ shots }) => shots).sort((a, b) => a.index - b.index),
    };
    return { ...group, metrics: measureTarget(group) };
  });
}

export const bullNumbersOf = ({ shots }: Target): number[] =>
  [...new Set(shots.map(({ bull }) => bull + 1))].sort((a, b) => a - b);

export function bullsName(group: Target): string {
  const numbers = bullNumbersOf(group);
  return `${numbers.length > 1 ? 'Bulls' : 'Bull'} ${numbers.join(', ')}`;
}

/** A combined target does not say which bull its missing shots were fired at, so its first bull takes them. */
function loadOf(bull: number, targets: readonly Target[]): BullLoad | null {
  const target = targets.find(({ shots }) => shots.some((shot) => shot.bull === bull));
  if (!target) return null;
  const { ammoId, shotsFired, shotsOffPaper, shots } = target;
  const [first = 1, ...others] = bullNumbersOf(target).map((number) => number - 1);
  let spare = shotsFired - 1 - others.length;
  const fired = new Map<number, number>();
  for (const other of others) {
    const extra = Math.max(0, Math.min(spare, shots.filter((shot) => shot.bull === other).length - 1));
    fired.set(other, 1 + extra);
    spare -= extra;
  }
  return bull === first
    ? { ammoId, shotsFired: 1 + Math.max(0, spare), shotsOffPaper }
    : { ammoId, shotsFired: fired.get(bull) ?? 1, shotsOffPaper: 0 };
}

/** The sheet that these targets of one photo came from. */
export function joinTargets(targets: readonly Target[]): Worksheet | null {
  const [first] = targets;
  if (!first) return null;
  const photoId = photoIdOf(first);
  if (first.progress) return { ...first, photoId, progress: first.progress };
  const aims = first.aims.length || first.pxPerInch === null ? first.aims : [aimOf(first, 0)];
  const unshot = { ammoId: first.ammoId, shotsFired: first.shotsFired, shotsOffPaper: 0 };
  const shots = targets.flatMap((target) => target.shots).sort((a, b) => a.index - b.index);
  return {
    ...first,
    photoId,
    aims,
    shots: shots.map((shot, index) => ({ ...shot, index })),
    reviewed: targets.every(({ reviewed }) => reviewed),
    progress: {
      ...NO_PROGRESS,
      marks: first.calibrated === 'auto' ? 'found' : 'not-found',
      setupConfirmed: true,
      searched: shots.length > 0,
      corrected: shots.length > 0,
      bulls: aims.length > 1 ? aims.map((_, bull) => loadOf(bull, targets) ?? unshot) : [],
      combine: targets.some((target) => bullNumbersOf(target).length > 1),
    },
  };
}

/** Gives each group the identity of the stored target for its bull, so that an edit is not a new target. */
export function matchToStored(
  groups: readonly Target[],
  stored: readonly Target[],
  newId: () => string,
): Target[] {
  const free = new Set(stored);
  const take = (fits: (target: Target) => boolean): Target | undefined => {
    const target = [...free].find(fits);
    if (target) free.delete(target);
    return target;
  };
  const sameBull = groups.map((group) =>
    take((target) => target.status === 'analyzed' && bullNumbersOf(target)[0] === bullNumbersOf(group)[0]),
  );
  return groups.map((group, index) => {
    const match = sameBull[index] ?? take(() => true);
    const { id = newId(), createdAt = group.createdAt, photoRemoteUrl = group.photoRemoteUrl } = match ?? {};
    return { ...group, id, createdAt, photoRemoteUrl };
  });
}
