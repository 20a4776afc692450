import { GlobalFonts } from '@napi-rs/canvas';
import type { Point } from '@/types/geometry.types';
import { line, ORIGIN, placed, type Brush } from './brush';
import type { Random } from './random';

// Fonts come from packages, never from the system, so that every machine draws the same pictures.
function register(file: string): string {
  const family = file.replace(/\W/g, '');
  GlobalFonts.registerFromPath(require.resolve(file), family);
  return family;
}

export const PLAIN_FONT = register('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
export const BOLD_FONT = register('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');
const THIN_FONT = register('dejavu-fonts-ttf/ttf/DejaVuSans-ExtraLight.ttf');
const FONTS = [
  PLAIN_FONT,
  BOLD_FONT,
  THIN_FONT,
  ...['Sans', 'Sans-Bold', 'SansMono', 'Serif', 'Serif-BoldItalic'].map((name) =>
    register(`dejavu-fonts-ttf/ttf/DejaVu${name}.ttf`),
  ),
  ...['300Light', '500Medium', '900Black'].map((weight) =>
    register(`@expo-google-fonts/roboto-slab/${weight}/RobotoSlab_${weight}.ttf`),
  ),
];
const ICON_FOLDER = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_SETS = ['MaterialCommunityIcons', 'FontAwesome', 'Fontisto', 'Ionicons', 'Entypo'].map((name) => ({
  font: register(`${ICON_FOLDER}/Fonts/${name}.ttf`),
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  codes: Object.values<number>(require(`${ICON_FOLDER}/glyphmaps/${name}.json`)),
}));
const LETTERS = [...'abcdeeefghiklmnooopqrstuwy      ABCDEGHMOOQRSTWX00123456788899.,:-/#@©®%*&+°אבםסשДЖФЯ'];
const DRAWN_SIZE = 40;

export const anyFont = (random: Random): string => random.pick(FONTS);

export const anyWords = (random: Random, length: number): string =>
  Array.from({ length }, () => random.pick(LETTERS)).join('');

/** With `outline`, a share of the size, the letters are traced in a line that wide instead of filled. */
export function write(
  brush: Brush,
  text: string,
  at: Point,
  size: number,
  font: string,
  style: string,
  outline: number = 0,
): void {
  const { ctx } = brush;
  placed(brush, at, 0, () => {
    ctx.scale(size / DRAWN_SIZE, size / DRAWN_SIZE);
    ctx.font = `${DRAWN_SIZE}px ${font}`;
    ctx.textAlign = 'center';
    ctx.textBaseline = 'middle';
    ctx.fillStyle = ctx.strokeStyle = style;
    ctx.lineWidth = outline * DRAWN_SIZE;
    if (outline) ctx.strokeText(text, 0, 0);
    else ctx.fillText(text, 0, 0);
  });
}

export function drawLogo(brush: Brush, at: Point, size: number, style: string): void {
  const { font, codes } = brush.random.pick(ICON_SETS);
  write(brush, String.fromCodePoint(brush.random.pick(codes)), at, size, font, style);
}

/** Scores and dates: figures in pencil or marker, each bent its own way. */
export function drawWrittenDigits(brush: Brush, size: number, style: string): void {
  const { ctx, random } = brush;
  const nib = random.pick([0, random.scale(0.02, 0.13)]);
  random.times(1, 5, (place) =>
    placed(brush, { x: place * size * 0.6, y: random.normal(size / 12) }, random.normal(0.12), () => {
      ctx.transform(random.between(0.7, 1.2), random.normal(0.12), random.normal(0.2), 1, 0, 0);
      const sign = random.pick([...'002335668899aegoxO']);
      withBallpoint(brush, () => write(brush, sign, ORIGIN, size, THIN_FONT, style, nib));
    }),
  );
}

/** Loops and strokes along the x axis, as a pen leaves them. */
export function drawHandwriting(brush: Brush, size: number, width: number, style: string): void {
  const { random } = brush;
  const slant = random.between(-0.1, 0.5);
  random.times(1, 7, (letter) => {
    const [across, down] = [random.between(2, 9), random.between(2, 9)];
    const [phaseX, phaseY] = [random.angle(), random.angle()];
    const drift = random.between(0, 0.7);
    const stroke = Array.from({ length: 20 }, (_, step) => {
      const y = 0.5 * Math.sin((down * step) / 19 + phaseY);
      const x = 0.28 * Math.sin((across * step) / 19 + phaseX) + (drift * step) / 19 - slant * y;
      return { x: size * (x + 0.8 * letter), y: size * y };
    });
    withBallpoint(brush, () => line(brush, stroke, width, style));
  });
}

/** A ballpoint's ink comes unevenly, and its loops then look like the fibres around a hole. */
function withBallpoint({ ctx, random }: Brush, draw: () => void): void {
  ctx.save();
  ctx.globalAlpha = random.between(0.4, 1);
  draw();
  ctx.setLineDash(Array.from({ length: 6 }, () => random.scale(0.08, 0.8)));
  draw();
  ctx.restore();
}
