import { z } from 'zod';
import { readNumber } from '@/core/input/typedNumber';
import { MM_PER_INCH } from '@/core/measure/units';
import { CHECK_RULER_IN } from './layout';

export type RulerUnit = 'in' | 'cm';

const PER_INCH: Record<RulerUnit, number> = { in: 1, cm: MM_PER_INCH / 10 };
/** Outside these, the wrong unit or the wrong line is far likelier than such a print. */
const LIKELY_SCALES = { least: 0.7, most: 1.1 };
const FRACTION = /^\s*(\d+)[\s-]+(\d+)\s*\/\s*([1-9]\d*)\s*$/;

export const checkRulerLength = (unit: RulerUnit): number =>
  Number((CHECK_RULER_IN * PER_INCH[unit]).toFixed(2));

/** Inch rulers are read in fractions: "5 5/8" or "5⅝". */
function asDecimal(typed: string): string {
  const plain = typed
    .replace(/[¼-¾⅐-⅞]/, ' $&')
    .normalize('NFKC')
    .replace('⁄', '/');
  const [, whole, over, under] = FRACTION.exec(plain) ?? [];
  return whole ? (Number(whole) + Number(over) / Number(under)).toFixed(4) : typed;
}

/** From the check ruler's length as typed to the size of the print, where 0.94 is 94%. */
export const checkRulerSchema = z
  .object({ measured: z.string(), unit: z.enum(['in', 'cm']) })
  .transform(({ measured, unit }, context) => {
    const nominal = checkRulerLength(unit);
    const limit = (scale: number): number => Number((nominal * scale).toFixed(1));
    const reading = readNumber(asDecimal(measured), {
      min: limit(LIKELY_SCALES.least),
      max: limit(LIKELY_SCALES.most),
      unit,
    });
    if ('value' in reading) return { printScale: Number((reading.value / nominal).toFixed(3)) };
    context.addIssue({ code: 'custom', path: ['measured'], message: reading.problem });
    return z.NEVER;
  });
