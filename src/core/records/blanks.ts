import type { Ammunition, Firearm, LedgerEntry, MaintenanceTask } from '@/types/gear.types';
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
    openingRounds: null,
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
    stockKnown: false,
    opening: null,
    lowStockAt: null,
    recipe: null,
    notes: '',
    archivedAt: null,
  };
}

export function blankEntry(id: string, type: LedgerEntry['type'], happenedAt: string): LedgerEntry {
  return {
    ...baseFields(id),
    kind: 'ledgerEntry',
    type,
    ammoId: null,
    firearmId: null,
    happenedAt,
    rounds: 0,
    price: null,
    note: '',
  };
}

export function blankTask(id: string, firearmId: string, lastDoneAt: string): MaintenanceTask {
  return {
    ...baseFields(id),
    kind: 'maintenanceTask',
    firearmId,
    title: 'Clean',
    intervalRounds: null,
    intervalDays: null,
    lastDoneAt,
    lastDoneRoundCount: 0,
    startRounds: 0,
    cleaning: true,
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
