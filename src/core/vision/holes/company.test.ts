import { weighByCompany } from './company';
import { DOUBTFUL_BELOW, REPORTED_FROM } from './confidence';

const GROUP = [0, 40, 90].map((x) => [x, 0.99]);
const chancesOf = (marks) =>
  weighByCompany(marks.map(([x, chance]) => ({ cells: [{ x, y: 0 }], chance }))).map(({ chance }) => chance);

test('a faint mark in the group is believed before a plainer one in a far corner', () => {
  const [inGroup, inCorner] = chancesOf([[130, 0.45], [900, 0.7], ...GROUP]);
  expect(inGroup).toBeGreaterThan(REPORTED_FROM);
  expect(inCorner).toBeLessThan(REPORTED_FROM);
});

test('a plain flyer stays confident however far it went', () => {
  expect(chancesOf([[5000, 0.97], ...GROUP])[0]).toBeGreaterThan(DOUBTFUL_BELOW);
});

test('unsure marks do not vouch for each other', () => {
  expect(chancesOf([0, 30, 60].map((x) => [x, 0.85]))).toEqual([0.85, 0.85, 0.85]);
});
