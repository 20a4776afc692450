import type { FieldProps } from './Field';

export interface DayFieldProps extends FieldProps {
  /** A calendar day such as 2027-01-31, or empty. */
  value: string;
  onChange: (day: string) => void;
}
