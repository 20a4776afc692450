import type { Paper } from '@/types/sheet.types';

/** Where Letter is the usual paper. */
const LETTER_REGIONS = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)(-|$)/;

/** The paper most likely to be in the printer, for a locale such as "en-GB". */
export const usualPaper = (locale: string): Paper =>
  locale === 'en' || LETTER_REGIONS.test(locale) ? 'letter' : 'a4';
