import Papa from 'papaparse';
import { shotRows, targetRow } from './columns';
import type { ExportedTarget, Row } from './columns';

export type CsvKind = 'targets' | 'shots';

/** Excel reads UTF-8 only after this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's own pattern misses a formula that has a line break in it. */
const FORMULA = /^[\t\r]|^\s*[=+\-@]/;

const rounded = (value: Row[string]): Row[string] =>
  typeof value === 'number' ? Math.round(value * 1e4) / 1e4 : value;

export function csvOf(kind: CsvKind, targets: readonly ExportedTarget[]): string {
  const rows = kind === 'shots' ? targets.flatMap(shotRows) : targets.map(targetRow);
  const table = {
    fields: Object.keys(rows[0] ?? {}),
    data: rows.map((row) => Object.values(row).map(rounded)),
  };
  const quotes = (value: unknown): boolean => typeof value === 'string' && value !== '';
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA, quotes });
}
