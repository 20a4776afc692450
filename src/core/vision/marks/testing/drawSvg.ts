import sharp from 'sharp';

function element(shape) {
  if (shape.kind === 'polygon')
    return `<polygon points="${shape.points.map(({ x, y }) => `${x},${y}`).join(' ')}" fill="${shape.ink}"/>`;
  if (shape.kind === 'text') return '';
  const { from, to, width, ink } = shape;
  return `<path d="M${from.x} ${from.y}L${to.x} ${to.y}" stroke="${ink}" stroke-width="${width}"/>`;
}

/** A square-on picture, 12 by 16 inches, of a page lying in the middle of a brown board. Text is left out. */
export function scan({ width, height, shapes }, pxPerInch = 80) {
  const svg = `<svg width="${12 * pxPerInch}" height="${16 * pxPerInch}" viewBox="-6 -8 12 16">
    <rect x="-6" y="-8" width="12" height="16" fill="#a07850"/>
    <rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" fill="#fff"/>
    ${shapes.map(element).join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
