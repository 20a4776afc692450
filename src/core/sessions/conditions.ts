import { scale, withUnit } from '@/core/input/scales';
import { NO_FIGURE } from '@/core/measure/formatting';
import { joinParts } from '@/core/records/names';
import type { Session } from '@/types/session.types';
import type { Units } from '@/types/settings.types';

const IMPERIAL = { tempF: scale('°F', 1), windMph: scale('mph', 1), pressureInHg: scale('inHg', 2) };
const METRIC = {
  tempF: scale('°C', 1, 5 / 9, 32),
  windMph: scale('m/s', 1, 0.44704),
  pressureInHg: scale('hPa', 0, 33.8639),
};

export const conditionScales = ({ metric }: Units): typeof IMPERIAL => (metric ? METRIC : IMPERIAL);

const formatter =
  (field: keyof typeof IMPERIAL) =>
  (value: number | null, units: Units): string =>
    withUnit(value, conditionScales(units)[field]) ?? NO_FIGURE;

export const formatTemperature = formatter('tempF');
export const formatWind = formatter('windMph');
export const formatPressure = formatter('pressureInHg');

export const LIGHT_NAMES = { sun: 'Sun', overcast: 'Overcast', low: 'Low light' } as const;

export const conditionsText = ({ tempF, windMph, light }: Session, units: Units): string =>
  joinParts(
    tempF !== null && formatTemperature(tempF, units),
    windMph !== null && `Wind ${formatWind(windMph, units)}`,
    light && LIGHT_NAMES[light],
  );
