import { format, parseISO } from 'date-fns';
import { dayAtTime } from './timeline';

interface TimeAxis {
  domain: [number, number];
  ticks: number[];
  label: (time: number) => string;
}

const MARGIN = 0.05;
/** Inside the ends, where a label has room on both sides. */
const TICKS_AT = [0.1, 0.5, 0.9];
const MOST_DAYS_NAMED = 180;

/** For times in days since 1970. A single day sits in the middle. */
export function timeAxis(times: readonly number[]): TimeAxis {
  const first = Math.min(...times);
  const span = Math.max(...times) - first;
  const margin = Math.max(0.5, span * MARGIN);
  return {
    domain: [first - margin, first + span + margin],
    ticks: [...new Set(TICKS_AT.map((share) => Math.round(first + share * span)))],
    label: (time) => format(parseISO(dayAtTime(time)), span > MOST_DAYS_NAMED ? 'MMM yyyy' : 'd MMM'),
  };
}
