import { DOUBTFUL_BELOW, REPORTED_FROM } from './confidence';
import { findPeaks } from './peaks';
import { mapOfShots } from './testing/mapOfShots';

const SHOT = { x: 51, y: 51 };
const confidences = (shots, look) => findPeaks(mapOfShots(shots, look)).map(({ confidence }) => confidence);

test('a plain hole with an uncertain centre is confident, and a sharp mark that may be no hole is not', () => {
  expect(confidences([SHOT], { height: 0.4, cover: 0.99 })[0]).toBeGreaterThan(DOUBTFUL_BELOW);
  expect(confidences([SHOT], { height: 0.65, cover: 0.85 })[0]).toBeLessThan(DOUBTFUL_BELOW);
});

test('a low peak beside another shot gains nothing from that shot’s opening', () => {
  const look = { height: 0.3, cover: 0.99 };
  expect(confidences([SHOT, { x: 61, y: 51 }], look)[1]).toBeLessThan(REPORTED_FROM);
  expect(confidences([SHOT, { x: 91, y: 51 }], look)[1]).toBeGreaterThan(DOUBTFUL_BELOW);
});
