import { PDFDocument, PrintScaling, rgb, StandardFonts, type RGB } from 'pdf-lib/cjs';
import type { Point } from '@/types/geometry.types';
import type { Ink, Paper, SheetFormat } from '@/types/sheet.types';
import { describeSheet } from './describeSheet';
import { FORMAT_NAMES, PAPER_NAMES } from './layout';

const POINTS_PER_INCH = 72;
const SHARE_BEFORE_ANCHOR = { start: 0, middle: 0.5, end: 1 };

function colourOf(ink: Ink): RGB {
  const channel = (start: number): number => parseInt(ink.slice(start, start + 2), 16) / 255;
  return rgb(channel(1), channel(3), channel(5));
}

/** A one-page vector PDF that asks to be printed at actual size. */
export async function sheetPdf(format: SheetFormat, paper: Paper): Promise<Uint8Array> {
  const { width, height, shapes } = describeSheet(format, paper);
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(`${FORMAT_NAMES[format]} target (${PAPER_NAMES[paper]})`);
  pdf.setCreator('Target Analysis');
  const preferences = pdf.catalog.getOrCreateViewerPreferences();
  preferences.setPrintScaling(PrintScaling.None);
  preferences.setPickTrayByPDFSize(true);

  const page = pdf.addPage([width * POINTS_PER_INCH, height * POINTS_PER_INCH]);
  const regular = pdf.embedStandardFont(StandardFonts.Helvetica);
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const onPage = ({ x, y }: Point): Point => ({
    x: (width / 2 + x) * POINTS_PER_INCH,
    y: (height / 2 - y) * POINTS_PER_INCH,
  });

  for (const shape of shapes) {
    const color = colourOf(shape.ink);
    if (shape.kind === 'polygon') {
      const path = `M ${shape.points.map(({ x, y }) => `${x} ${y}`).join(' L ')} Z`;
      page.drawSvgPath(path, { ...onPage({ x: 0, y: 0 }), scale: POINTS_PER_INCH, color });
    } else if (shape.kind === 'line') {
      const thickness = shape.width * POINTS_PER_INCH;
      page.drawLine({ start: onPage(shape.from), end: onPage(shape.to), thickness, color });
    } else {
      const font = shape.bold ? bold : regular;
      const size = shape.size * POINTS_PER_INCH;
      const { x, y } = onPage(shape.at);
      const before = font.widthOfTextAtSize(shape.text, size) * SHARE_BEFORE_ANCHOR[shape.anchor];
      page.drawText(shape.text, { x: x - before, y, font, size, color });
    }
  }
  return pdf.save();
}
