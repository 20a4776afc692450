import fc from 'fast-check';
import { typedInches, typedLength } from './typedLength';
import { readNumber } from './typedNumber';

const ANY = { min: -100_000, max: 10_000_000 };

test.each([
  ['.308', ANY, 0.308],
  ['0,308', ANY, 0.308],
  [' 0, 308 ', ANY, 0.308],
  ['24,99', ANY, 24.99],
  ['−5', ANY, -5],
  ['1 000', ANY, 1000],
  ['1\u202f000', ANY, 1000],
  ['1,234.50', ANY, 1234.5],
  ['1.234,50', ANY, 1234.5],
  ['1,000,000', ANY, 1e6],
  ['1,000', { ...ANY, whole: true }, 1000],
  ['1,250', { min: 0.1, max: 48 }, 1.25],
])('%s is read as meant', (typed, rule, value) => {
  expect(readNumber(typed, rule)).toEqual({ value });
});

test.each([
  ['1,000', { min: 1, max: 2000 }, 'Type 1000 or 1'],
  ['1.234', ANY, 'Type 1234 or 1.2340'],
  ['', ANY, 'Enter a number'],
  ['1 5', ANY, 'not a number'],
  ['1.2.3', ANY, 'not a number'],
  ['1e3', ANY, 'not a number'],
  ['2.5', { ...ANY, whole: true }, 'whole number'],
  ['2001', { min: 1, max: 2000, unit: 'yd' }, 'Must be 1–2,000 yd'],
])('%s is refused with the reason', (typed, rule, reason) => {
  expect(readNumber(typed, rule)).toEqual({ problem: expect.stringContaining(reason) });
});

test('a length that a field starts with is read back unchanged, in either unit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 48_000 }), fc.boolean(), (thousandths, metric) => {
      const units = { metric, mils: false };
      const inches = thousandths / 1000;
      expect(typedInches({ min: 0.1, max: 48 }, units).parse(typedLength(inches, units))).toBeCloseTo(
        inches,
        3,
      );
    }),
    { seed: 2 },
  );
});
