import fc from 'fast-check';
import { boundsOf } from '@/core/geometry/points';
import { PAPER_SIZES } from './layout';
import { measurePaper } from './measurePaper';

const papers = fc.constantFrom('letter', 'a4');
const lines = (...reaches) => reaches.map((reach) => ({ reach, slope: 0 }));

function edgesOf(paper, scale, [left, right, top, bottom] = [0, 0, 0, 0]) {
  const { width, height } = PAPER_SIZES[paper];
  const edge = (size, cut) => lines((size / 2 - cut) / scale);
  return {
    left: edge(width, left),
    right: edge(width, right),
    top: edge(height, top),
    bottom: edge(height, bottom),
  };
}

test('a shrunken print is measured on either paper, whichever it was made for', () => {
  fc.assert(
    fc.property(papers, papers, fc.integer({ min: 86, max: 100 }), (madeFor, printedOn, percent) => {
      expect(measurePaper(edgesOf(printedOn, percent / 100), madeFor).printScale).toBe(percent / 100);
    }),
    { seed: 1 },
  );
});

test('no cutting or folding of a true-size print causes a correction', () => {
  const cut = fc.oneof(fc.constant(0), fc.double({ min: 0, max: 1.2, noNaN: true }));
  fc.assert(
    fc.property(papers, fc.tuple(cut, cut, cut, cut), (paper, cuts) => {
      expect([null, 1]).toContain(measurePaper(edgesOf(paper, 1, cuts), paper).printScale);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('A4 folded to the shape of Letter is not measured, and the outline stops at the fold', () => {
  const { printScale, outline } = measurePaper(edgesOf('a4', 1, [0, 0, 0, 0.99]), 'a4');
  expect(printScale).toBeNull();
  const { y, height } = boundsOf(outline);
  expect(y + height).toBeCloseTo(4.8, 1);
});

test('a line of tape or shadow inside the edge is passed over', () => {
  const edges = edgesOf('letter', 0.94);
  expect(measurePaper({ ...edges, top: [...lines(4.6), ...edges.top] }, 'letter').printScale).toBe(0.94);
});

test('with an edge out of sight there is no scale, and the outline stays on either paper', () => {
  const { printScale, outline } = measurePaper({ ...edgesOf('letter', 1), left: [], top: lines(7) }, null);
  expect(printScale).toBeNull();
  expect(boundsOf(outline).x).toBeGreaterThan(-PAPER_SIZES.a4.width / 2);
  expect(boundsOf(outline).y).toBeGreaterThan(-PAPER_SIZES.letter.height / 2);
});
