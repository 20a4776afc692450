import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/shared/Txt';
import { metricRows } from '@/core/history/sideBySide';
import { useUnits } from '@/hooks/useUnits';
import { useFlyers } from '@/stores/flyerStore';
import { inks } from '@/theme/palette';
import { space } from '@/theme/spacing';
import type { Target } from '@/types/target.types';
import { Mark } from './Mark';

/** Each row's name sits above its figures, which leaves room for four columns on a narrow phone. */
export function MetricColumns({ targets }: { targets: Target[] }): ReactElement {
  const rows = metricRows(targets, useFlyers(), useUnits());
  return (
    <View role="table" aria-label="Figures">
      <View role="row" style={styles.row}>
        {targets.map(({ id }, index) => (
          <View key={id} role="columnheader" style={styles.column}>
            <Mark index={index} />
          </View>
        ))}
      </View>
      {rows.map(({ label, columns }) => (
        <View key={label} role="row" style={[styles.row, styles.ruled]}>
          <View role="rowheader" style={styles.label}>
            <Txt look="caption" tone="accent">
              {label}
            </Txt>
          </View>
          {columns.map(([first, ...others], column) => (
            <View key={column} role="cell" style={styles.column}>
              <Txt look={targets.length > 3 ? 'label' : 'strong'}>{first}</Txt>
              {others.map((reading) => (
                <Txt key={reading} look="caption" tone="muted">
                  {reading}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, paddingVertical: space.s },
  ruled: { borderTopWidth: 1, borderColor: inks.navy.rule },
  label: { width: '100%' },
  column: { flex: 1, minWidth: 40 },
});
