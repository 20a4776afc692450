import { PDFDocument, PrintScaling } from 'pdf-lib/cjs';
import { boundsOf } from '@/core/geometry/points';
import { describeSheet } from './describeSheet';
import { CODE_CELLS, CODEWORDS } from './formatCode';
import { SQUARE_CENTRES, SQUARE_SIDE } from './layout';
import { sheetPdf } from './sheetPdf';

const pointsOf = (shape) => shape.points ?? (shape.at ? [shape.at] : [shape.from, shape.to]);

describe.each(CODEWORDS)('$format on $paper', ({ format, paper }) => {
  const { width, height, shapes } = describeSheet(format, paper);

  test('keeps a quarter of an inch from the edge of the page, and from each square', () => {
    for (const { x, y } of shapes.flatMap(pointsOf)) {
      expect(Math.abs(x)).toBeLessThanOrEqual(width / 2 - 0.25);
      expect(Math.abs(y)).toBeLessThanOrEqual(height / 2 - 0.25);
    }
    for (const centre of SQUARE_CENTRES) {
      const near = shapes.filter((shape) => {
        const box = boundsOf(pointsOf(shape));
        const gapX = Math.max(box.x - centre.x, centre.x - box.x - box.width);
        const gapY = Math.max(box.y - centre.y, centre.y - box.y - box.height);
        return Math.max(gapX, gapY) < SQUARE_SIDE / 2 + 0.25;
      });
      expect(near).toHaveLength(1);
    }
  });

  test('is one page of that paper, which asks not to be scaled', async () => {
    const pdf = await PDFDocument.load(await sheetPdf(format, paper));
    const [points, tall] = paper === 'letter' ? [612, 792] : [595.28, 841.89];
    expect(pdf.getPages().map((page) => page.getSize())).toEqual([
      { width: expect.closeTo(points), height: expect.closeTo(tall) },
    ]);
    expect(pdf.catalog.getViewerPreferences().getPrintScaling()).toBe(PrintScaling.None);
  });
});

test('the sight-in sheet counts clicks for 100 yd', () => {
  const text = describeSheet('app_sightin', 'letter')
    .shapes.map((shape) => shape.text ?? '')
    .join(' ');
  expect(text).toContain('1/4 MOA clicks 2 4 6 8 10 11 0.1 mil clicks 1 3 4 6 7 8');
});

test('any two strips of the code differ in 8 cells, in either direction', () => {
  const strips = CODEWORDS.flatMap(({ top, bottom }) => [top, bottom]).flatMap((strip) => [
    [...strip],
    [...strip].reverse(),
  ]);
  strips.forEach((strip, index) => {
    expect(strip).toHaveLength(CODE_CELLS);
    for (const other of strips.slice(index + 1))
      expect(strip.filter((bit, cell) => bit !== other[cell]).length).toBeGreaterThanOrEqual(8);
  });
});
