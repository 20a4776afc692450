import { LIGHT_NAMES } from '@/core/sessions/conditions';
import type { Bands, Condition } from '@/types/history.types';
import type { Session } from '@/types/session.types';
import type { Units } from '@/types/settings.types';

interface Banding {
  title: string;
  labels: string[];
  metricLabels?: string[];
  bandOf: (session: Session) => number | null;
}

/** A value on an edge belongs to the band below. Rounding keeps 10 °C on its edge after conversion. */
const among = (edges: number[], value: number | null): number | null =>
  value === null ? null : edges.filter((edge) => Number(value.toFixed(2)) > edge).length;

const LIGHTS = ['sun', 'overcast', 'low'] as const;

/** Stores keep each session's bands, so a change to an edge needs a migration. */
export const BANDINGS: Record<Condition, Banding> = {
  wind: {
    title: 'Wind',
    labels: ['0–5 mph', 'Over 5 mph'],
    metricLabels: ['0–2.2 m/s', 'Over 2.2 m/s'],
    bandOf: ({ windMph }) => among([5], windMph),
  },
  windDirection: {
    title: 'Wind direction',
    labels: ['Headwind', 'Wind from the right', 'Tailwind', 'Wind from the left'],
    bandOf: ({ windDirDeg }) => (windDirDeg === null ? null : Math.floor((windDirDeg + 45) / 90) % 4),
  },
  temperature: {
    title: 'Temperature',
    labels: ['Up to 32 °F', 'Over 32 to 50 °F', 'Over 50 to 68 °F', 'Over 68 to 86 °F', 'Over 86 °F'],
    metricLabels: ['Up to 0 °C', 'Over 0 to 10 °C', 'Over 10 to 20 °C', 'Over 20 to 30 °C', 'Over 30 °C'],
    bandOf: ({ tempF }) => among([32, 50, 68, 86], tempF),
  },
  humidity: {
    title: 'Humidity',
    labels: ['0–40%', 'Over 40 to 70%', 'Over 70%'],
    bandOf: ({ humidityPct }) => among([40, 70], humidityPct),
  },
  pressure: {
    title: 'Pressure',
    labels: ['Up to 26.58 inHg', 'Over 26.58 to 29.53 inHg', 'Over 29.53 to 30.12 inHg', 'Over 30.12 inHg'],
    metricLabels: ['Up to 900 hPa', 'Over 900 to 1000 hPa', 'Over 1000 to 1020 hPa', 'Over 1020 hPa'],
    bandOf: ({ pressureInHg }) => among([26.58, 29.53, 30.12], pressureInHg),
  },
  light: {
    title: 'Light',
    labels: LIGHTS.map((light) => LIGHT_NAMES[light]),
    bandOf: ({ light }) => light && LIGHTS.indexOf(light),
  },
};

export const CONDITIONS = Object.keys(BANDINGS) as Condition[];

export const bandsOf = (session: Session): Bands =>
  Object.fromEntries(CONDITIONS.map((name) => [name, BANDINGS[name].bandOf(session)])) as Bands;

export function bandLabels(condition: Condition, { metric }: Units): string[] {
  const { labels, metricLabels = labels } = BANDINGS[condition];
  return metric ? metricLabels : labels;
}
