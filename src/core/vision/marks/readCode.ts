import {
  barCentre,
  bitsOf,
  CODE_CELLS,
  CODEWORDS,
  STRIPS,
  type Codeword,
  type Strip,
} from '@/core/sheets/formatCode';
import type { Point } from '@/types/geometry.types';
import { NOISE_FLOOR, type Sampler } from './picture';
import { quantile } from './quantile';

/** The signs by which x and y must be multiplied to set the sheet upright and unmirrored. */
export type Flip = Point;

export type CodeReading =
  | { kind: 'read'; word: Codeword; flip: Flip; bothStrips: boolean }
  /** Clean bars that spell no word of this release, such as those of a later layout. */
  | { kind: 'foreign' }
  | { kind: 'unreadable' };

const FLIPS: Flip[] = [1, -1].flatMap((x) => [1, -1].map((y) => ({ x, y })));
const CELLS = Array.from({ length: CODE_CELLS }, (_, cell) => cell);

/** Bowed paper moves the middle of a strip, but not the squares at its ends. */
const BOWS_ALONG = [0, -0.09, 0.09, -0.18, 0.18];
const BOWS_ACROSS = [0, -0.05, 0.05, -0.1, 0.1, -0.16, 0.16];
const HALF_SPAN = 3.5;

const LEAST_CONTRAST = 0.05;
/** A cell with less than this share of the strip's usual contrast is left blank. */
const CLEAR_SHARE = 0.3;
/** Scores are right cells less wrong ones. Chance bars reach either about once in a thousand sheets. */
const ONE_STRIP_SCORE = 17;
const TWO_STRIP_SCORE = 27;
const SECOND_STRIP_SCORE = 12;
const LEAD_OVER_NEXT = 7;
/** Between them, the strips of a foreign code have this many clear cells. */
const FOREIGN_CELLS = 38;

/** Each cell as 1, -1 for a zero, or 0 when it cannot be told. */
function readStrip(sample: Sampler, strip: Strip): number[] {
  const halves = CELLS.map((cell) => ({
    one: barCentre(strip, cell, true),
    zero: barCentre(strip, cell, false),
  }));
  const contrastsAt = (along: number, across: number): number[] =>
    halves.map(({ one, zero }) => {
      const sag = 1 - (one.x / HALF_SPAN) ** 2;
      const x = one.x + along * sag;
      const outer = sample(x, one.y + across * sag);
      const inner = sample(x, zero.y + across * sag);
      return (inner - outer) / (inner + outer + 2 * NOISE_FLOOR) || 0;
    });
  const clearest = (choices: number[], read: (choice: number) => number[]): number => {
    const strengths = choices.map((choice) =>
      read(choice).reduce((sum, value) => sum + Math.sqrt(Math.abs(value)), 0),
    );
    return choices[strengths.indexOf(Math.max(...strengths))]!;
  };

  const across = clearest(BOWS_ACROSS, (bow) => contrastsAt(0, bow));
  const contrasts = contrastsAt(
    clearest(BOWS_ALONG, (bow) => contrastsAt(bow, across)),
    across,
  );
  const clear = Math.max(LEAST_CONTRAST, CLEAR_SHARE * quantile(contrasts.map(Math.abs), 0.7));
  return contrasts.map((contrast) => (Math.abs(contrast) > clear ? Math.sign(contrast) : 0));
}

/** Reads the format, the paper and which way is up. */
export function readCode(sample: Sampler): CodeReading {
  const seen = STRIPS.map((strip) => ({ strip, cells: readStrip(sample, strip) }));
  const [best, next] = CODEWORDS.flatMap((word) =>
    FLIPS.map((flip) => {
      const scores = seen.map(({ strip, cells }) => {
        const bits = bitsOf(word, (strip * flip.y) as Strip);
        if (flip.x < 0) bits.reverse();
        return cells.reduce((sum, cell, index) => sum + (bits[index] ? cell : -cell), 0);
      });
      // A covered strip says nothing against a word.
      return {
        word,
        flip,
        strongest: Math.max(...scores),
        weakest: Math.min(...scores),
        total: scores.reduce((sum, score) => sum + Math.max(0, score), 0),
      };
    }),
  ).sort((a, b) => b.total - a.total);

  const strong = best!.strongest >= ONE_STRIP_SCORE || best!.total >= TWO_STRIP_SCORE;
  if (strong && best!.total - next!.total >= LEAD_OVER_NEXT)
    return {
      kind: 'read',
      word: best!.word,
      flip: best!.flip,
      bothStrips: best!.weakest >= SECOND_STRIP_SCORE,
    };
  const clearCells = seen.flatMap(({ cells }) => cells).filter(Boolean).length;
  return { kind: clearCells >= FOREIGN_CELLS ? 'foreign' : 'unreadable' };
}
