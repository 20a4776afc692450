import { seededShooter } from '@/core/stats/testing/shooter';
import type { Session } from '@/types/session.types';
import type { Target } from '@/types/target.types';
import { baseFields } from '../fields';
import { makeAmmunition, makeFirearm, makeSession, makeTarget } from './makeRecords';

const DAY_MS = 86_400_000;
const LAST_DAY = Date.parse('2026-11-28T10:00:00Z');
const TARGETS_PER_SESSION = 8;
const RANGES = ['Cedar Ridge', 'Bald Eagle Rifle Club', 'North quarry'];

/** `sigma` is in MOA. A load is its name, lot, price of a box and how much it widens the firearm's groups. */
const GUNS = [
  {
    firearm: { name: 'Tikka T3x CTR', caliber: '6.5 Creedmoor' },
    bullet: 0.264,
    sigma: 0.24,
    distances: [100, 100, 100, 300],
    loads: [
      ['Hornady 140 ELD Match', 'A417', 38, 1.3],
      ['Hornady 140 ELD Match', 'B902', 40, 1],
      ['Berger 140 Hybrid, 41.5 gr', '', 24, 0.92],
    ],
  },
  {
    firearm: { name: 'Bergara B-14 HMR', caliber: '.308 Win' },
    bullet: 0.308,
    sigma: 0.33,
    distances: [100, 100, 200],
    loads: [
      ['Federal Gold Medal 168', '', 34, 1],
      ['PPU 150 SP', '', 19, 1.7],
    ],
  },
  {
    firearm: { name: 'CZ 457 Varmint', caliber: '.22 LR' },
    bullet: 0.223,
    sigma: 0.3,
    distances: [50],
    loads: [
      ['Lapua Center-X', '', 6, 1],
      ['CCI Standard Velocity', '', 2, 1.4],
    ],
  },
] as const;

/**
 * The same shooter's history every time: up to six years of sessions of eight targets.
 * The shooter improves, wind opens groups, and a few sessions lack some conditions.
 */
export function makeHistory(targetCount: number) {
  const { uniform, inches, pick } = seededShooter(1);
  const sessionCount = Math.ceil(targetCount / TARGETS_PER_SESSION);
  const gapDays = Math.min(21, 2190 / sessionCount);
  const timeOf = (session: number): number =>
    LAST_DAY - Math.round((sessionCount - 1 - session) * gapDays) * DAY_MS;
  let made = 0;
  const base = (time: number) =>
    baseFields(`00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`, new Date(time).toISOString());
  const between = (low: number, high: number): number | null =>
    uniform() < 0.12 ? null : Math.round(low + uniform() * (high - low));

  const guns = GUNS.map((gun) => ({
    ...gun,
    firearm: makeFirearm({ ...base(timeOf(-1)), ...gun.firearm }),
    loads: gun.loads.map(([name, lot, costPerBox, widening]) => {
      const fields = { name, lot, costPerBox, caliber: gun.firearm.caliber, bulletDiameterIn: gun.bullet };
      return { widening, ammo: makeAmmunition({ ...base(timeOf(-1)), ...fields }) };
    }),
  }));

  const sessions: Session[] = Array.from({ length: sessionCount }, (_, index) =>
    makeSession({
      ...base(timeOf(index)),
      date: new Date(timeOf(index)).toISOString().slice(0, 10),
      locationName: pick(RANGES),
      tempF: between(25, 95),
      windMph: between(0, 12),
      windDirDeg: between(0, 359),
      humidityPct: between(15, 95),
      pressureInHg: 29 + Math.round(uniform() * 140) / 100,
      light: pick(['sun', 'overcast', 'low', null] as const),
    }),
  );

  const targets: Target[] = Array.from({ length: targetCount }, (_, index) => {
    const sessionIndex = Math.floor(index / TARGETS_PER_SESSION);
    const session = sessions[sessionIndex]!;
    const gun = guns[Math.floor(index / 4) % guns.length]!;
    const { ammo, widening } = pick(gun.loads);
    const distanceYd = pick<number>(gun.distances);
    const skill = 1.5 - (0.5 * index) / targetCount;
    const inchesPerMoa = distanceYd * 0.01047;
    const sigma = gun.sigma * widening * skill * (1 + (session.windMph ?? 0) / 30) * inchesPerMoa;
    const shift: [number, number] = [0.2 * inchesPerMoa, (widening - 1) * inchesPerMoa];
    return makeTarget(
      {
        ...base(timeOf(sessionIndex) + (index % TARGETS_PER_SESSION) * 600_000),
        sessionId: session.id,
        firearmId: gun.firearm.id,
        ammoId: ammo.id,
        distanceYd,
        bulletDiameterIn: gun.bullet,
      },
      inches(pick([3, 5, 5, 5, 10]), sigma, shift),
    );
  });

  const firearms = guns.map(({ firearm }) => firearm);
  const ammunition = guns.flatMap(({ loads }) => loads.map(({ ammo }) => ammo));
  return {
    firearms,
    ammunition,
    sessions,
    targets,
    records: [...firearms, ...ammunition, ...sessions, ...targets],
  };
}
