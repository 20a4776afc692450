import { format, parseISO } from 'date-fns';
import type { BaseFields } from '@/types/base.types';
import type { Session } from '@/types/session.types';
import type { Target } from '@/types/target.types';

export function baseFields(id: string, now: string = new Date().toISOString()): BaseFields {
  return { id, ownerId: null, createdAt: now, updatedAt: now, deletedAt: null, syncState: 'local' };
}

/** The present, or just after `floor` when this device's clock is behind it. */
export function timeAfter(floor: string | null | undefined): string {
  return new Date(Math.max(Date.now(), floor ? Date.parse(floor) + 1 : 0)).toISOString();
}

/** The calendar day where the device is, as 2027-01-31. */
export const dayOf = (time: string | Date): string =>
  format(typeof time === 'string' ? parseISO(time) : time, 'yyyy-MM-dd');

export const sessionDay = (session: Pick<Session, 'date'>): string => session.date.slice(0, 10);

export const shotAt = (target: Target): string => target.capturedAt ?? target.createdAt;

export const photoIdOf = (target: Target): string => target.photoId ?? target.id;
