import type { Ammunition, Firearm } from '@/types/gear.types';
import type { Session } from '@/types/session.types';
import { baseFields } from './fields';

export function blankFirearm(id: string, name: string): Firearm {
  return {
    ...baseFields(id),
    kind: 'firearm',
    name,
    type: 'rifle',
    make: '',
    model: '',
    caliber: '',
    barrelLengthIn: null,
    twistRate: '',
    opticName: '',
    zeroDistanceYd: null,
    totalRounds: 0,
    notes: '',
    click: null,
    archivedAt: null,
  };
}

export function blankAmmunition(id: string, name: string): Ammunition {
  return {
    ...baseFields(id),
    kind: 'ammunition',
    name,
    caliber: '',
    bulletWeightGr: null,
    bulletDiameterIn: null,
    type: 'factory',
    lot: '',
    quantityOnHand: 0,
    costPerBox: null,
    roundsPerBox: 20,
    currency: 'USD',
    archivedAt: null,
  };
}

export function blankSession(id: string, day: string): Session {
  return {
    ...baseFields(id),
    kind: 'session',
    date: day,
    locationName: '',
    tempF: null,
    windMph: null,
    windDirDeg: null,
    humidityPct: null,
    pressureInHg: null,
    light: null,
    notes: '',
  };
}
