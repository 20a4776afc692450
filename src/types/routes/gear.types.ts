import type { Gear, LedgerEntry } from '../gear.types';

/** Without its record's id, a form makes a new one. */
export type GearRoutes = {
  Firearm: { firearmId: string };
  FirearmForm: { firearmId?: string };
  TaskForm: { firearmId: string; taskId?: string };
  Ammunition: { ammoId: string };
  AmmunitionForm: { ammoId?: string; copyOf?: string };
  EntryForm: { type: LedgerEntry['type']; entryId?: string; ammoId?: string; firearmId?: string };
  OpeningForm: { ammoId: string };
  GearHistory: { kind: Gear['kind']; gearId: string };
  Costs: undefined;
  Sessions: undefined;
  Session: { sessionId: string };
  SessionForm: { sessionId?: string };
};
