import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInks } from '@/theme/ground';
import { space } from '@/theme/spacing';
import { Txt } from './Txt';

/** Any larger, and a figure would break across lines. */
const LARGEST_TEXT = 1.3;

interface Props {
  label: string;
  headings: string[];
  /** A row's first cell names it. A cell's later lines are drawn smaller. */
  rows: string[][];
  /** The first column's width, against 1 for each of the others. */
  firstWeight?: number;
}

export function Table({ label, headings, rows, firstWeight = 1 }: Props): ReactElement {
  const borderColor = useInks().rule;
  const cellStyle = (column: number): { flex: number; alignItems: 'flex-start' | 'flex-end' } =>
    column === 0 ? { flex: firstWeight, alignItems: 'flex-start' } : { flex: 1, alignItems: 'flex-end' };
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        {headings.map((heading, column) => (
          <View key={column} role="columnheader" style={cellStyle(column)}>
            <Txt look="caption" tone="muted" style={column > 0 && styles.right}>
              {heading}
            </Txt>
          </View>
        ))}
      </View>
      {rows.map((cells, row) => (
        <View key={row} role="row" style={[styles.row, styles.ruled, { borderColor }]}>
          {cells.map((cell, column) => (
            <View key={column} role="cell" style={cellStyle(column)}>
              {cell.split('\n').map((line, index) => (
                <Txt
                  key={index}
                  maxFontSizeMultiplier={LARGEST_TEXT}
                  look={index === 0 ? 'label' : 'caption'}
                  tone={index === 0 ? 'main' : 'muted'}
                  style={[styles.line, column > 0 && styles.right]}
                >
                  {line}
                </Txt>
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, paddingVertical: space.s },
  ruled: { borderTopWidth: 1 },
  line: { maxWidth: '100%' },
  right: { textAlign: 'right' },
});
