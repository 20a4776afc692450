import { checkRulerSchema } from './checkRuler';

test.each([
  ['6', 'in', 1],
  [' 5,64 ', 'in', 0.94],
  ['5.625', 'in', 0.938],
  ['5 5/8', 'in', 0.938],
  ['5-5/8', 'in', 0.938],
  ['5⅝', 'in', 0.938],
  ['15.24', 'cm', 1],
  ['14,3', 'cm', 0.938],
])('%s %s is a scale of %d', (measured, unit, printScale) => {
  expect(checkRulerSchema.parse({ measured, unit })).toEqual({ printScale });
});

test.each([
  ['', 'in', 'Enter a number'],
  ['15.2', 'in', 'Must be 4.2–6.6 in'],
  ['143', 'cm', 'Must be 10.7–16.8 cm'],
  ['5 1/0', 'in', '"5 1/0" is not a number'],
])('"%s" %s is refused', (measured, unit, message) => {
  expect(checkRulerSchema.safeParse({ measured, unit }).error.issues).toMatchObject([
    { path: ['measured'], message },
  ]);
});
