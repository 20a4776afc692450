import { formatDay, sessionName } from '@/core/records/names';
import type { Catalog, Facet, HistoryFilter } from '@/types/history.types';
import type { Session } from '@/types/session.types';
import type { Units } from '@/types/settings.types';
import { CONDITIONS } from './bands';
import { facetName, facetTitle } from './facets';

export type FilterName = Facet | 'sessionId' | 'dates';

export const FILTERS: FilterName[] = [
  'firearmId',
  'ammoId',
  'sessionId',
  'dates',
  'distanceYd',
  ...CONDITIONS,
];

export const filtersIn = (filter: HistoryFilter): FilterName[] =>
  FILTERS.filter(
    (name) => (name === 'dates' ? (filter.fromDay ?? filter.toDay) : filter[name]) !== undefined,
  );

export const narrows = (filter: HistoryFilter): boolean => filtersIn(filter).length > 0;

export function filterTitle(name: FilterName): string {
  if (name === 'dates') return 'Dates';
  return name === 'sessionId' ? 'Session' : facetTitle(name);
}

export function daysLabel({ fromDay, toDay }: HistoryFilter): string | undefined {
  if (!fromDay) return toDay && `Until ${formatDay(toDay)}`;
  if (!toDay) return `From ${formatDay(fromDay)}`;
  return fromDay === toDay ? formatDay(fromDay) : `${formatDay(fromDay)} – ${formatDay(toDay)}`;
}

interface Names {
  catalog: Catalog;
  units: Units;
  session: Session | null | undefined;
}

/** What one filter is set to, in words that stand alone. Undefined when it is not set. */
export function filterValue(name: FilterName, filter: HistoryFilter, names: Names): string | undefined {
  if (name === 'dates') return daysLabel(filter);
  const value = filter[name];
  if (value === undefined) return undefined;
  if (name === 'sessionId') return names.session ? sessionName(names.session) : 'One session';
  return facetName(name, value, names.catalog, names.units);
}
