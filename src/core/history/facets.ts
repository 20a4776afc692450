import { formatDistance } from '@/core/measure/formatting';
import { ammunitionName, joinParts } from '@/core/records/names';
import type { Catalog, Condition, Facet, Facets } from '@/types/history.types';
import type { Units } from '@/types/settings.types';
import { BANDINGS, bandLabels, CONDITIONS } from './bands';

type FacetValue = Facets[Facet];

const FACETS: Facet[] = ['firearmId', 'ammoId', 'distanceYd', ...CONDITIONS];

export const NOT_RECORDED = 'Not recorded';

const TITLES = { firearmId: 'Firearm', ammoId: 'Ammunition', distanceYd: 'Distance' };

export const isCondition = (facet: Facet): facet is Condition => facet in BANDINGS;

export const facetTitle = (facet: Facet): string =>
  isCondition(facet) ? BANDINGS[facet].title : TITLES[facet];

export function facetLabel(facet: Facet, value: FacetValue, catalog: Catalog, units: Units): string {
  if (isCondition(facet)) return bandLabels(facet, units)[value as number] ?? NOT_RECORDED;
  if (facet === 'firearmId') return catalog.firearms.get(value as string)?.name ?? 'No firearm';
  if (facet === 'distanceYd') {
    return formatDistance(value as number, catalog.distances.get(value as number) ?? 'yd');
  }
  const ammo = catalog.ammunition.get(value as string);
  return ammo ? ammunitionName(ammo) : 'No ammunition';
}

/** The same where no heading says which facet it is: "Wind over 5 mph". */
export function facetName(facet: Facet, value: FacetValue, catalog: Catalog, units: Units): string {
  const label = facetLabel(facet, value, catalog, units);
  if (!isCondition(facet) || (value !== null && !/\d/.test(label))) return label;
  return `${facetTitle(facet)} ${label.charAt(0).toLowerCase()}${label.slice(1)}`;
}

/** Names every facet that is given. */
export const facetsName = (facets: Partial<Facets>, catalog: Catalog, units: Units): string =>
  joinParts(
    ...FACETS.map((facet) => {
      const value = facets[facet];
      return value !== undefined && facetName(facet, value, catalog, units);
    }),
  );

/** Every value that a facet can be filtered by. */
export function facetValues(facet: Facet, { firearms, ammunition, distances }: Catalog): FacetValue[] {
  if (isCondition(facet)) return [...BANDINGS[facet].labels.keys(), null];
  if (facet === 'distanceYd') return [...distances.keys()];
  return [...(facet === 'firearmId' ? firearms : ammunition).keys(), null];
}

export const pickFacets = (from: Partial<Facets>, facets: readonly Facet[]): Partial<Facets> =>
  Object.fromEntries(facets.map((facet) => [facet, from[facet]]));

/** Equal for two things that agree in these facets. */
export const facetsKey = (from: Partial<Facets>, facets: readonly Facet[]): string =>
  facets.map((facet) => from[facet]).join('|');
