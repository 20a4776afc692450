import { randomUUID } from 'node:crypto';
import { measureTarget } from '@/core/measure/group';
import type { Ammunition, Firearm } from '@/types/gear.types';
import type { Session } from '@/types/session.types';
import { targetSchema } from '@/types/target.types';
import type { Target } from '@/types/target.types';
import { blankAmmunition, blankFirearm, blankSession } from '../blanks';
import { baseFields } from '../fields';

export const makeFirearm = (fields: Partial<Firearm> = {}): Firearm => ({
  ...blankFirearm(randomUUID(), 'Test rifle'),
  ...fields,
});

export const makeAmmunition = (fields: Partial<Ammunition> = {}): Ammunition => ({
  ...blankAmmunition(randomUUID(), 'Test load'),
  ...fields,
});

export const makeSession = (fields: Partial<Session> = {}): Session => ({
  ...blankSession(randomUUID(), '2026-05-01'),
  ...fields,
});

// prettier-ignore
const FIVE_SHOTS = [[0, 0], [1, 0], [0.5, 0.4], [0.4, -0.3], [0.6, 0.1]];

/** An analysed target without a photo. `inches` are its shots, right of and above the aim. */
export function makeTarget(fields: Partial<Target> = {}, inches: number[][] = FIVE_SHOTS): Target {
  const target = targetSchema.parse({
    ...baseFields(randomUUID()),
    kind: 'target',
    status: 'analyzed',
    sessionId: null,
    firearmId: null,
    ammoId: null,
    photoLocalUri: '',
    photoRemoteUrl: null,
    format: 'custom',
    calibrated: 'manual',
    pxPerInch: 100,
    poaX: 500,
    poaY: 500,
    distanceYd: 100,
    bulletDiameterIn: 0.308,
    shotsFired: inches.length,
    shots: inches.map(([x = 0, y = 0], index) => ({
      index,
      x: 500 + 100 * x,
      y: 500 - 100 * y,
      source: 'user',
      confidence: null,
    })),
    ...fields,
  });
  return { ...target, metrics: measureTarget(target) };
}
