import type { z } from 'zod';

/** A form's first texts and its rules, which may depend on what is typed in other fields. */
export interface FormSpec<Schema extends z.ZodType> {
  initial: z.input<Schema>;
  schemaFor: (values: z.input<Schema>) => Schema;
}

export interface Submission<Parsed> {
  all: Parsed;
  /** Saving only these keeps an untouched field from being rounded, or from undoing what synced meanwhile. */
  changed: Partial<Parsed>;
}

export const fieldText = (value: number | null): string => (value === null ? '' : String(value));
