import type { Paper } from '@/types/sheet.types';

/** The regions whose paper size is Letter in Unicode's locale data (CLDR). */
const LETTER_REGIONS = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)(-|$)/;

/** The paper most likely to be in the printer, for a locale such as "en-GB". */
export const usualPaper = (locale: string): Paper =>
  locale === 'en' || LETTER_REGIONS.test(locale) ? 'letter' : 'a4';
