import { z } from 'zod';

export interface NumberRule {
  min: number;
  max: number;
  whole?: boolean;
  /** Named in the message about the range. */
  unit?: string;
}

type Reading = { value: number } | { problem: string };

const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const MAYBE_THOUSANDS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^(-?[1-9]\d{0,2}(?:([.,' ])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function readDigits(text: string, { max, whole }: NumberRule): Reading {
  const decimal = Number(text.replace(',', '.'));
  if (MAYBE_THOUSANDS.test(text)) {
    const thousands = Number(text.replace(/[.,]/, ''));
    if (whole) return { value: thousands };
    if (Math.abs(thousands) > max) return { value: decimal };
    const clearDecimal = Number.isInteger(decimal * 100) ? decimal : `${decimal.toFixed(3)}0`;
    return { problem: `"${text}" can be read two ways. Type ${thousands} or ${clearDecimal}` };
  }
  if (PLAIN.test(text)) return { value: decimal };
  const [, digits, , decimals = ''] = GROUPED.exec(text) ?? [];
  if (digits) return { value: Number(`${digits.replace(/[.,' ]/g, '')}.${decimals}`) };
  return { problem: `"${text}" is not a number` };
}

/** Reads a number as people type it: "0,308", ".308", " 1 000 ". */
export function readNumber(typed: string, rule: NumberRule): Reading {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace('−', '-')
    .replace(/^\+/, '')
    .replace(/\s*([.,-])\s*/g, '$1');
  if (text === '') return { problem: 'Enter a number' };
  const reading = readDigits(text, rule);
  if ('problem' in reading) return reading;
  const { min, max, whole, unit } = rule;
  if (whole && !Number.isInteger(reading.value)) return { problem: 'Enter a whole number' };
  if (reading.value < min || reading.value > max) {
    const [low, high] = [min, max].map((limit) => limit.toLocaleString('en-US'));
    return { problem: `Must be ${low}${min < 0 ? ' to ' : '–'}${high}${unit ? ` ${unit}` : ''}` };
  }
  return reading;
}

function parsed(typed: string, rule: NumberRule, context: z.RefinementCtx): number {
  const reading = readNumber(typed, rule);
  if ('value' in reading) return reading.value;
  context.addIssue({ code: 'custom', message: reading.problem });
  return z.NEVER;
}

export const typedNumber = (rule: NumberRule): z.ZodType<number, string> =>
  z.string().transform((typed, context) => parsed(typed, rule, context));

/** An empty field is null. */
export const optionalTypedNumber = (rule: NumberRule): z.ZodType<number | null, string> =>
  z.string().transform((typed, context) => (typed.trim() === '' ? null : parsed(typed, rule, context)));
