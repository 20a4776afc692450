import { MAX_HOLES } from '@/constants/limits';
import { distance } from '@/core/geometry/points';
import { unplacedShots } from '@/core/measure/group';
import { assignToBulls } from '@/core/sheets/assignToBulls';
import type { Point } from '@/types/geometry.types';
import type { Shot, Worksheet } from '@/types/target.types';
import type { FoundHole } from '@/types/vision.types';
import { bullsOf, changeLoads } from './bulls';
import { bulletPxOf, withProgress } from './newWorksheet';

const PLAIN_SHOT = { index: 0, bull: 0, bullUncertain: false, flyer: false, estimated: false };
const BY_USER = { source: 'user', confidence: null, estimated: false } as const;

const userShot = ({ x, y }: Point): Shot => ({ ...PLAIN_SHOT, ...BY_USER, x, y });

export function withShots(sheet: Worksheet, shots: readonly Shot[]): Worksheet {
  const numbered = shots.slice(0, MAX_HOLES).map((shot, index) => ({ ...shot, index }));
  return changeLoads({ ...sheet, shots: numbered }, () => ({}));
}

const corrected = (sheet: Worksheet, shots: readonly Shot[]): Worksheet =>
  withProgress(withShots(sheet, shots), { corrected: true, searched: true });

/** Gives a bull to the chosen shots. The others keep theirs, and still show where the rifle hits. */
export function givenBulls(
  shots: Shot[],
  aims: Point[],
  chosen: (shot: Shot) => boolean = () => true,
): Shot[] {
  const assignments = assignToBulls(shots, aims);
  return shots.map((shot, index) => {
    const { bull = 0, ambiguous = false } = assignments[index] ?? {};
    return chosen(shot) ? { ...shot, bull, bullUncertain: ambiguous } : shot;
  });
}

export function addShot(sheet: Worksheet, at: Point): Worksheet {
  const added = userShot(at);
  return corrected(
    sheet,
    givenBulls([...sheet.shots, added], sheet.aims, (shot) => shot === added),
  );
}

export const removeShot = (sheet: Worksheet, index: number): Worksheet =>
  corrected(
    sheet,
    sheet.shots.filter((_, other) => other !== index),
  );

const changeShot = (sheet: Worksheet, index: number, change: Partial<Shot>): Worksheet =>
  corrected(
    sheet,
    sheet.shots.map((shot, other) => (other === index ? { ...shot, ...change } : shot)),
  );

export const moveShot = (sheet: Worksheet, index: number, { x, y }: Point): Worksheet =>
  changeShot(sheet, index, { ...BY_USER, x, y });

export const confirmShot = (sheet: Worksheet, index: number): Worksheet =>
  changeShot(sheet, index, { ...BY_USER, bullUncertain: false });

export const setFlyer = (sheet: Worksheet, index: number, flyer: boolean): Worksheet =>
  changeShot(sheet, index, { flyer });

export const moveToBull = (sheet: Worksheet, index: number, bull: number): Worksheet =>
  changeShot(sheet, index, { bull, bullUncertain: false });

/** Another shot through the same hole. */
export function repeatShot(sheet: Worksheet, index: number): Worksheet {
  const shot = sheet.shots[index];
  return shot ? corrected(sheet, [...sheet.shots, { ...userShot(shot), bull: shot.bull }]) : sheet;
}

/** The finder's least certain holes beyond each bull's count. Where a hole lies plays no part. */
export const leastCertainSurplus = (sheet: Worksheet): Shot[] =>
  bullsOf(sheet).flatMap((bull) =>
    bull.shots
      .filter((shot) => shot.source === 'ai')
      .sort((a, b) => (a.confidence ?? 0) - (b.confidence ?? 0))
      .slice(0, Math.max(0, -unplacedShots(bull))),
  );

export function dropLeastCertain(sheet: Worksheet): Worksheet {
  const dropped = leastCertainSurplus(sheet);
  return corrected(
    sheet,
    sheet.shots.filter((shot) => !dropped.includes(shot)),
  );
}

/** Replaces what an earlier search found. Holes that the user placed stay, and are not found twice. */
export function withFoundHoles(sheet: Worksheet, holes: readonly FoundHole[]): Worksheet {
  const kept = sheet.shots.filter((shot) => shot.source === 'user' || shot.flyer);
  const found = holes
    .filter((hole) => kept.every((shot) => distance(shot, hole) > bulletPxOf(sheet) / 2))
    .map(({ x, y, confidence, estimated }): Shot => ({
      ...PLAIN_SHOT,
      source: 'ai',
      x,
      y,
      confidence,
      estimated,
    }));
  const shots = givenBulls([...kept, ...found], sheet.aims, (shot) => found.includes(shot));
  const inReadingOrder = shots.sort((a, b) => a.bull - b.bull || a.y - b.y);
  return withProgress(withShots(sheet, inReadingOrder), { searched: true });
}
