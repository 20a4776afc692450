import { fixture, read, worstError } from './testing/fixtures';

// People keep stacks of printed sheets, so every later release must pass this with the photos as they are.
test.each([
  ['one-inch.jpg', 'app_1in', 1],
  ['one-inch-again.jpg', 'app_1in', 1],
  ['five-spot.jpg', 'app_5spot', 1],
  ['one-inch-94.jpg', 'app_1in', expect.closeTo(0.94, 2)],
  ['code-covered.jpg', null, 1],
  ['sight-in-upside-down.jpg', 'app_sightin', 1],
  ['diamond-no-edges.jpg', 'app_diamond', null],
])('layout 1 still reads: %s', async (name, format, printScale) => {
  const reading = await read(fixture(name));
  expect(reading).toMatchObject({ status: 'found', format, printScale });
  expect(worstError(name, reading)).toBeLessThan(0.01);
});
