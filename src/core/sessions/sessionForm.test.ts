import { makeSession } from '@/core/records/testing/makeRecords';
import { formatPressure, formatTemperature, formatWind } from './conditions';
import { sessionForm } from './sessionForm';

const METRIC = { metric: true, mils: false };
const { initial, schemaFor } = sessionForm(makeSession(), METRIC);
const read = (typed) => schemaFor(initial).safeParse({ ...initial, ...typed });

test('metric conditions are stored in °F, mph and inHg, and shown as they were typed', () => {
  const { data } = read({ tempF: '−10', windMph: '4,5', pressureInHg: '1013', windDirDeg: '360' });
  expect(data).toMatchObject({
    tempF: 14,
    windMph: expect.closeTo(10.07),
    pressureInHg: expect.closeTo(29.91),
    windDirDeg: 0,
  });
  expect([
    formatTemperature(data.tempF, METRIC),
    formatWind(data.windMph, METRIC),
    formatPressure(data.pressureInHg, METRIC),
  ]).toEqual(['-10 °C', '4.5 m/s', '1013 hPa']);
});

test('each field names what is wrong, in the unit that is typed', () => {
  const { error } = read({ date: '', tempF: '90', pressureInHg: '29.9' });
  expect(error.issues.map(({ message }) => message)).toEqual([
    'Choose a date',
    'Must be -60 to 60 °C',
    'Must be 508–1,118 hPa',
  ]);
});
