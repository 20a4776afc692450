import { SHOTS_FIRED } from '@/constants/limits';
import { unplacedShots } from '@/core/measure/group';
import type { BullLoad, Shot, Worksheet } from '@/types/target.types';
import { withProgress } from './newWorksheet';

export interface Bull extends BullLoad {
  index: number;
  shots: Shot[];
}

export const hasSeveralBulls = (sheet: Worksheet): boolean => sheet.aims.length > 1;

/** Every bull of the sheet. One without a load of its own takes Setup's. */
export function bullsOf(sheet: Worksheet): Bull[] {
  const { ammoId, shotsFired, shotsOffPaper, aims, shots, progress } = sheet;
  if (!hasSeveralBulls(sheet)) return [{ index: 0, ammoId, shotsFired, shotsOffPaper, shots }];
  const loads = progress.bulls.length === aims.length ? progress.bulls : [];
  return aims.map((_, index) => ({
    ...(loads[index] ?? { ammoId, shotsFired, shotsOffPaper: 0 }),
    index,
    shots: shots.filter((shot) => shot.bull === index),
  }));
}

/** Among several bulls, one without holes was not shot at. */
export const shotBullsOf = (sheet: Worksheet): Bull[] =>
  bullsOf(sheet).filter((bull) => bull.shots.length > 0 || !hasSeveralBulls(sheet));

export function changeLoads(sheet: Worksheet, change: (bull: Bull) => Partial<BullLoad>): Worksheet {
  const loads = bullsOf(sheet).map((bull): BullLoad => {
    const load = { ...bull, ...change(bull) };
    const shotsFired = Math.min(Math.max(load.shotsFired, SHOTS_FIRED.min), SHOTS_FIRED.max);
    // A shot that turns up on the paper is no longer off it.
    const shotsOffPaper = Math.max(0, Math.min(load.shotsOffPaper, shotsFired - bull.shots.length));
    return { ammoId: load.ammoId, shotsFired, shotsOffPaper };
  });
  return hasSeveralBulls(sheet) ? withProgress(sheet, { bulls: loads }) : { ...sheet, ...loads[0] };
}

export interface Tally {
  holes: number;
  fired: number;
  offPaper: number;
  /** Counted bull by bull, so that one bull's surplus does not hide another's shortage. */
  missing: number;
  surplus: number;
}

export function tallyOf(sheet: Worksheet): Tally {
  const shot = shotBullsOf(sheet);
  const total = (count: (bull: Bull) => number): number =>
    (shot.length ? shot : bullsOf(sheet)).reduce((sum, bull) => sum + count(bull), 0);
  return {
    holes: sheet.shots.length,
    fired: total((bull) => bull.shotsFired),
    offPaper: total((bull) => bull.shotsOffPaper),
    missing: total((bull) => Math.max(0, unplacedShots(bull))),
    surplus: total((bull) => Math.max(0, -unplacedShots(bull))),
  };
}

const changeShotBulls = (sheet: Worksheet, change: (bull: Bull) => Partial<BullLoad>): Worksheet =>
  changeLoads(sheet, (bull) => (bull.shots.length ? change(bull) : {}));

export const raiseShotsFired = (sheet: Worksheet): Worksheet =>
  changeShotBulls(sheet, (bull) => ({ shotsFired: Math.max(bull.shotsFired, bull.shots.length) }));

export const lowerShotsFired = (sheet: Worksheet): Worksheet =>
  changeShotBulls(sheet, (bull) => ({ shotsFired: bull.shotsFired - Math.max(0, unplacedShots(bull)) }));

export const markRestOffPaper = (sheet: Worksheet): Worksheet =>
  changeShotBulls(sheet, (bull) => ({ shotsOffPaper: bull.shotsFired - bull.shots.length }));
