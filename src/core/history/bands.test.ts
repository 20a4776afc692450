import fc from 'fast-check';
import { typedIn } from '@/core/input/scales';
import { makeSession } from '@/core/records/testing/makeRecords';
import { conditionScales } from '@/core/sessions/conditions';
import { bandLabels, bandsOf, CONDITIONS } from './bands';

const label = (condition, fields, metric = false) =>
  bandLabels(condition, { mils: false, metric })[bandsOf(makeSession(fields))[condition]];

test('every recorded value falls in a band, and a missing one in none', () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const conditions = fc.record({
    windMph: number(0, 200),
    windDirDeg: number(0, 359),
    tempF: number(-80, 150),
    humidityPct: number(0, 100),
    pressureInHg: number(10, 35),
    light: fc.constantFrom('sun', 'overcast', 'low'),
  });
  fc.assert(
    fc.property(conditions, fc.boolean(), (fields, metric) =>
      CONDITIONS.every((name) => label(name, fields, metric)),
    ),
    { seed: 1 },
  );
  expect(Object.values(bandsOf(makeSession()))).toEqual(CONDITIONS.map(() => null));
});

test('a value on an edge is in the band that its label says, in the unit it was typed in', () => {
  expect([0, 5, 5.1].map((windMph) => label('wind', { windMph }))).toEqual([
    '0–5 mph',
    '0–5 mph',
    'Over 5 mph',
  ]);
  expect([44, 45, 314, 315].map((windDirDeg) => label('windDirection', { windDirDeg }))).toEqual([
    'Headwind',
    'Wind from the right',
    'Wind from the left',
    'Headwind',
  ]);
  const scales = conditionScales({ mils: false, metric: true });
  const typed = (condition, field, values) =>
    values.map((value) =>
      label(condition, { [field]: typedIn(scales[field], -99, 999).parse(String(value)) }, true),
    );
  expect(typed('wind', 'windMph', [2.2, 2.3])).toEqual(['0–2.2 m/s', 'Over 2.2 m/s']);
  expect(typed('temperature', 'tempF', [10, 10.1])).toEqual(['Over 0 to 10 °C', 'Over 10 to 20 °C']);
  expect(typed('pressure', 'pressureInHg', [900, 1000, 1020, 1021])).toEqual(
    bandLabels('pressure', { metric: true }),
  );
});
