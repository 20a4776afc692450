import { format, parseISO } from 'date-fns';
import type { Ammunition } from '@/types/gear.types';
import type { Session } from '@/types/session.types';
import { sessionDay } from './fields';

/** Takes a calendar day or a time. */
export const formatDay = (when: string): string => format(parseISO(when), 'd MMM yyyy');

export const joinParts = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const plural = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

export const sessionName = (session: Session): string =>
  joinParts(formatDay(sessionDay(session)), session.locationName);

export const ammunitionName = (ammo: Ammunition): string =>
  ammo.lot ? `${ammo.name} (lot ${ammo.lot})` : ammo.name;
