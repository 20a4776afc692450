import { centroid, distance } from '@/core/geometry/points';
import { offsetsOf } from '@/core/measure/group';
import { inchesToMoa } from '@/core/measure/units';
import { shotAt } from '@/core/records/fields';
import type { Ammunition, Firearm } from '@/types/gear.types';
import type { Session } from '@/types/session.types';
import type { Target } from '@/types/target.types';

export interface ExportedTarget {
  target: Target;
  day: string;
  firearm?: Firearm;
  ammo?: Ammunition;
  session?: Session;
}

export type Row = Record<string, string | number | boolean | null | undefined>;

const identity = ({ target, day, firearm, ammo }: ExportedTarget): Row => ({
  target_id: target.id,
  date: day,
  firearm: firearm?.name,
  ammunition: ammo?.name,
  lot: ammo?.lot,
  distance_yd: target.distanceYd,
});

const lengthAndAngle = (name: string, inches: number | null | undefined, distanceYd: number): Row => ({
  [`${name}_in`]: inches,
  [`${name}_moa`]: inches && inchesToMoa(inches, distanceYd),
});

export function targetRow(exported: ExportedTarget): Row {
  const { target, ammo, session } = exported;
  const { metrics, distanceYd, shots } = target;
  return {
    ...identity(exported),
    bullet_diameter_in: target.bulletDiameterIn,
    shots_fired: target.shotsFired,
    holes: shots.length,
    shots_off_paper: target.shotsOffPaper,
    flyers: shots.filter(({ flyer }) => flyer).length,
    ...lengthAndAngle('group', metrics?.groupIn, distanceYd),
    ...lengthAndAngle('extreme_spread', metrics?.esIn, distanceYd),
    ...lengthAndAngle('mean_radius', metrics?.meanRadiusIn, distanceYd),
    ...lengthAndAngle('windage', metrics?.windageIn, distanceYd),
    ...lengthAndAngle('elevation', metrics?.elevationIn, distanceYd),
    cost_per_round: ammo?.costPerBox && ammo.costPerBox / ammo.roundsPerBox,
    currency: ammo?.currency,
    location: session?.locationName,
    temperature_f: session?.tempF,
    wind_mph: session?.windMph,
    wind_direction_deg: session?.windDirDeg,
    humidity_pct: session?.humidityPct,
    pressure_inhg: session?.pressureInHg,
    light: session?.light,
    session_notes: session?.notes,
    calibrated: target.calibrated,
    reviewed: target.reviewed,
    shot_at: shotAt(target),
  };
}

export function shotRows(exported: ExportedTarget): Row[] {
  const { shots, distanceYd } = exported.target;
  const offsets = offsetsOf(exported.target, shots);
  const centre = centroid(offsets);
  const shared = identity(exported);
  return offsets.map((offset, index) => ({
    ...shared,
    shot: index + 1,
    ...lengthAndAngle('right', offset.x, distanceYd),
    ...lengthAndAngle('up', offset.y, distanceYd),
    from_aim_in: Math.hypot(offset.x, offset.y),
    from_centre_in: distance(offset, centre),
    flyer: shots[index]?.flyer,
    estimated: shots[index]?.estimated,
    placed_by: shots[index]?.source,
    confidence: shots[index]?.confidence,
  }));
}
