import { SIMULATIONS } from './testing/simulations';

test.each(SIMULATIONS)('$what: $least to $most% of trials', ({ run, least, most }) => {
  const percent = run(2000);
  expect(percent).toBeGreaterThanOrEqual(least);
  expect(percent).toBeLessThanOrEqual(most);
});
