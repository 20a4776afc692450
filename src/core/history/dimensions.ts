import type { Condition, Facet, HistoryFilter } from '@/types/history.types';
import { CONDITIONS } from './bands';
import { facetTitle, isCondition } from './facets';

export type Dimension = Facet | 'pair';

export const DIMENSIONS: Dimension[] = ['ammoId', 'firearmId', 'pair', 'distanceYd', ...CONDITIONS];

export const dimensionTitle = (dimension: Dimension): string =>
  dimension === 'pair' ? 'Firearm and ammunition' : facetTitle(dimension);

const SIDE_NOUNS: Partial<Record<Dimension, string>> = {
  ammoId: 'loads',
  firearmId: 'firearms',
  pair: 'pairs',
  distanceYd: 'distances',
};

export const sideNoun = (dimension: Dimension): string =>
  SIDE_NOUNS[dimension] ?? `sessions that differ in ${dimensionTitle(dimension).toLowerCase()}`;

/** What tells one side from another. */
export const sideFacets = (dimension: Dimension): Facet[] =>
  dimension === 'pair' ? ['firearmId', 'ammoId'] : [dimension];

export const conditionOf = (dimension: Dimension): Condition | null =>
  dimension !== 'pair' && isCondition(dimension) ? dimension : null;

/** What two sides must have in common for a verdict. Two firearms seldom share a load, so it goes with each. */
export function matchedFacets(dimension: Dimension): Facet[] {
  if (dimension === 'firearmId' || dimension === 'pair') return ['distanceYd'];
  if (dimension === 'ammoId') return ['firearmId', 'distanceYd'];
  return dimension === 'distanceYd' ? ['firearmId', 'ammoId'] : ['firearmId', 'ammoId', 'distanceYd'];
}

/** "firearm, ammunition and distance" */
export function matchedWords(dimension: Dimension, conjunction: 'and' | 'or'): string {
  const words = matchedFacets(dimension).map((facet) => facetTitle(facet).toLowerCase());
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

/** A filter on the very thing that is compared would leave one side. */
export const freedFor = (dimension: Dimension, filter: HistoryFilter): HistoryFilter =>
  dimension === 'pair' ? filter : { ...filter, [dimension]: undefined };

/** Ammunition, unless one load was asked about and the firearm is still open. */
export const firstDimension = ({ firearmId, ammoId }: HistoryFilter): Dimension =>
  ammoId && firearmId === undefined ? 'firearmId' : 'ammoId';
