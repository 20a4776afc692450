import { existsSync, readFileSync } from 'node:fs';
import { measureGroup } from '@/core/measure/group';
import { sumsOf } from './pool';
import { sigmaRatio } from './ratio';
import { estimateSigma, PER_SIGMA } from './sigma';

// Real groups with the figures of the R package shotGroups. The data is GPL, so it is not in the project.
const FILE = '../shared/reference/shot-groups.json';
const reference = existsSync(FILE) ? JSON.parse(readFileSync(FILE, 'utf8')) : null;
const withReference = reference ? test : test.skip;

const shotsOf = (name) =>
  reference.groups.find((group) => group.name === name).shots.map(([x, y]) => ({ x, y }));

function expectAgreement(actual, expected) {
  expect(actual).toHaveLength(expected.length);
  actual.forEach((value, index) => {
    expect(Math.abs(value - expected[index])).toBeLessThanOrEqual(1e-9 * Math.abs(expected[index]) + 1e-12);
  });
}

withReference('42 real groups give the centre, spread, mean radius and σ that shotGroups gives', () => {
  expect(reference.groups).toHaveLength(42);
  for (const { name, expected, derived } of reference.groups) {
    const metrics = measureGroup(shotsOf(name), { bulletDiameterIn: 0.308, distanceYd: 100 });
    expectAgreement(
      [metrics.windageIn, metrics.elevationIn, metrics.esIn, metrics.meanRadiusIn],
      [...expected.centre, expected.extremeSpread, expected.meanDistToCentre],
    );
    const { value, interval } = estimateSigma(sumsOf(shotsOf(name)));
    expectAgreement(
      [value, ...interval, value * PER_SIGMA.meanRadius, value * PER_SIGMA.cep50, value * PER_SIGMA.r95],
      [
        expected.rayleighSigma.value,
        ...derived.sigmaCi95Exact,
        expected.rayleighMeanRadius.value,
        expected.cep50.value,
        expected.cep95,
      ],
    );
  }
});

withReference("12 real pairs give the ratio, interval and p of R's F test", () => {
  expect(reference.comparisons).toHaveLength(12);
  for (const { a, b, derived } of reference.comparisons) {
    const { value, interval, p } = sigmaRatio([[sumsOf(shotsOf(a)), sumsOf(shotsOf(b))]]);
    expectAgreement(
      [value, ...interval(), p],
      [derived.sigmaRatio, ...derived.sigmaRatioCi95, derived.pTwoSided],
    );
  }
});
