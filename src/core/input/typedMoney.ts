import { z } from 'zod';
import { readNumber } from './typedNumber';

const SYMBOLS = new Map([
  ['USD', '$'],
  ['EUR', '€'],
  ['GBP', '£'],
]);
const MARK = /[a-z]{0,2}[$€£¥₹₩]|[a-z]{3}|kr\.?|fr\.?|zł|kč/i.source;
const MARKED = new RegExp(`^(${MARK})?\\s*([-+\\d.,' ]*?)(?:[.,]-)?\\s*(${MARK})?$`, 'i');
const AMOUNT = { min: 0, max: 10_000_000 };

export function readCurrency(typed: string): string {
  const text = typed.normalize('NFKC').trim().toUpperCase();
  return [...SYMBOLS].find(([, symbol]) => symbol === text)?.[0] ?? text;
}

export const typedCurrency = z
  .string()
  .transform(readCurrency)
  .refine((code) => /^[A-Z]{3}$/.test(code), 'Use a code such as USD or EUR');

/** Many currencies share "$" or "kr", so only a mark that is surely another's is refused. */
function contradicts(mark: string, currency: string): boolean {
  if (/^[a-z]{3}$/i.test(mark)) return mark.toUpperCase() !== currency;
  return mark === '€' ? currency !== 'EUR' : !mark.includes(SYMBOLS.get(currency) ?? '');
}

/** An optional amount as people type it: "$24.99", "24,99 €", "USD 1,249.50". */
export const typedMoney = (typedCode: string): z.ZodType<number | null, string> =>
  z.string().transform((typed, context) => {
    const text = typed.normalize('NFKC').trim();
    if (text === '') return null;
    const currency = readCurrency(typedCode);
    const [, before, digits, after] = MARKED.exec(text) ?? [];
    const foreign = [before, after].find((mark) => mark && contradicts(mark, currency));
    const reading =
      digits && foreign
        ? { problem: `The currency is ${currency}, not ${foreign}` }
        : readNumber(digits || text, AMOUNT);
    if ('value' in reading) return reading.value;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  });

/** The text of a field. Three decimals would read as thousands, so it has two or four. */
export const amountText = (amount: number | null): string =>
  amount === null ? '' : amount.toFixed(4).replace(/00$/, '');
