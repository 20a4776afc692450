import type { Paper } from './sheet.types';
import type { BullLoad, DistanceUnit } from './target.types';

export interface Units {
  /** Show mils beside MOA. */
  mils: boolean;
  /** Show and take mm, °C, m/s and hPa. */
  metric: boolean;
}

/** What Setup offers for the next target. */
export interface LastSetup {
  firearmId: string | null;
  ammoId: string | null;
  distanceYd: number;
  distanceUnit: DistanceUnit;
  bulletDiameterIn: number;
  shotsFired: number;
  /** The loads of the last sheet with several bulls. */
  bulls: BullLoad[];
}

export interface Settings {
  units: Units;
  reminders: boolean;
  /** The paper last chosen for printing. */
  paper: Paper | null;
  /** The last known size of a print: 0.94 is 94%. */
  printScale: number;
  /** The range session in which the user last confirmed that size. */
  printScaleConfirmedIn: string | null;
  lastSetup: LastSetup;
  installationId: string;
}
