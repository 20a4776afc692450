import fc from 'fast-check';
import { fitHomography } from '@/core/geometry/homography';
import { cornersOf } from '@/core/geometry/points';
import { invert, project, rotation } from '@/core/geometry/transform';
import { offsetFrom } from '@/core/measure/group';
import { withCalibration } from './calibration';
import { calibrationFrom, markingsOf, turnToHandles } from './markings';
import { addShot, withFoundHoles } from './shots';
import { blankWorksheet } from './testing/makeWorksheet';

const LETTER = { width: 8.5, height: 11 };
const start = markingsOf(blankWorksheet(), { width: 1000, height: 1000 });
const inchesOf = (hole, { photoToSheet, aims, pxPerInch }) =>
  offsetFrom(aims[0], project(photoToSheet, hole), pxPerInch);
const near = ({ x, y }) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });

test("four corners and the sheet's size remove perspective, in whatever order the handles lie", () => {
  const slip = fc.array(fc.integer({ min: -90, max: 90 }), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(
      slip,
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      fc.boolean(),
      (slips, order, onItsSide) => {
        const paper = cornersOf(onItsSide ? { width: 11, height: 8.5 } : LETTER);
        const seen = paper.map(({ x, y }, corner) => ({
          x: 200 * x + slips[corner],
          y: 200 * y + slips[corner + 4],
        }));
        const toPhoto = fitHomography(paper, seen);
        const aims = [project(toPhoto, { x: 4, y: 5 })];
        const calibration = calibrationFrom({
          ...start,
          corners: order.map((corner) => seen[corner]),
          sheetIn: LETTER,
          aims,
        });
        expect(inchesOf(project(toPhoto, { x: 5, y: 3 }), calibration)).toEqual(near({ x: 1, y: 2 }));
      },
    ),
    { seed: 6 },
  );
});

test('levelling to the handles makes windage follow the target, not the photo', () => {
  const tilted = (point) => project(rotation(0.2), point);
  const marked = {
    ...start,
    ends: [tilted({ x: 400, y: 0 }), { x: 0, y: 0 }],
    lengthIn: 4,
    aims: [{ x: 0, y: 0 }],
  };
  const calibration = calibrationFrom({ ...marked, turnDeg: turnToHandles(marked) });
  expect(inchesOf(tilted({ x: 100, y: 0 }), calibration)).toEqual(near({ x: 1, y: 0 }));
});

test('what is missing is asked for in order', () => {
  const close = [
    { x: 0, y: 0 },
    { x: 49, y: 0 },
  ];
  expect(calibrationFrom(start)).toMatchObject({ step: 'scale' });
  expect(calibrationFrom({ ...start, lengthIn: 1, ends: close }).problem).toContain('at least 50 px');
  expect(calibrationFrom({ ...start, lengthIn: 1 })).toMatchObject({ step: 'aim' });
});

test('a new calibration leaves corrected holes where they are on the photo', () => {
  const marked = { ...start, lengthIn: 4, aims: [{ x: 500, y: 500 }] };
  const sheet = addShot(withCalibration(blankWorksheet(), calibrationFrom(marked)), { x: 620, y: 410 });
  const turned = withCalibration(sheet, calibrationFrom({ ...marked, turnDeg: 90 }));
  expect(project(invert(turned.photoToSheet), turned.shots[0])).toEqual(near({ x: 620, y: 410 }));
  expect(turned.progress.searched).toBe(true);
});

test('corners drawn later leave out the found holes beyond them, and none that the user placed', () => {
  const marked = { ...start, lengthIn: 4, aims: [{ x: 500, y: 500 }] };
  const holes = [50, 300].map((x) => ({ x, y: 300, confidence: 1, estimated: false }));
  const found = withFoundHoles(withCalibration(blankWorksheet(), calibrationFrom(marked)), holes);
  const corners = cornersOf({ x: 200, y: 200, width: 600, height: 600 });
  const kept = withCalibration(addShot(found, { x: 900, y: 900 }), calibrationFrom({ ...marked, corners }));
  expect(kept.shots.map(({ x }) => x)).toEqual([300, 900]);
});
