import { palette } from '@/theme/palette';

interface MarkStyle {
  color: string;
  /** An SVG path around (x, y). */
  outline: (x: number, y: number, r: number) => string;
}

const CIRCLE: MarkStyle = {
  color: palette.orange,
  outline: (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`,
};

const MARKS: MarkStyle[] = [
  CIRCLE,
  {
    color: palette.sky,
    outline: (x, y, r) => `M${x - 0.9 * r} ${y - 0.9 * r}h${1.8 * r}v${1.8 * r}h${-1.8 * r}z`,
  },
  { color: palette.green, outline: (x, y, r) => `M${x} ${y - 1.3 * r}l${1.2 * r} ${2 * r}h${-2.4 * r}z` },
  {
    color: palette.white,
    outline: (x, y, r) => `M${x} ${y - 1.3 * r}L${x + 1.1 * r} ${y}L${x} ${y + 1.3 * r}L${x - 1.1 * r} ${y}z`,
  },
];

/** Groups differ in shape as well as colour. */
export const markOf = (index: number): MarkStyle => MARKS[index] ?? CIRCLE;
