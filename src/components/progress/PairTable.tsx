import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/shared/Row';
import { Touchable } from '@/components/shared/Touchable';
import { Txt } from '@/components/shared/Txt';
import { facetLabel } from '@/core/history/facets';
import type { Side } from '@/core/history/sides';
import { formatMils, formatMoa, NO_FIGURE } from '@/core/measure/formatting';
import { joinParts, plural } from '@/core/records/names';
import { useUnits } from '@/hooks/useUnits';
import { inks } from '@/theme/palette';
import { space } from '@/theme/spacing';
import type { Catalog, SizeMetric } from '@/types/history.types';

interface Props {
  pairs: Side[];
  catalog: Catalog;
  metric: SizeMetric;
  onChoose: (pair: Side) => void;
}

const NO_BREAK = '\u00A0';

export function PairTable({ pairs, catalog, metric, onChoose }: Props): ReactElement {
  const units = useUnits();
  return (
    <View>
      <Row aria-hidden style={styles.head}>
        {['MOA', 'Average', 'Best'].map((heading, column) => (
          <Txt
            key={heading}
            look="caption"
            tone="muted"
            style={[styles.right, column ? styles.figure : styles.unit]}
          >
            {heading}
          </Txt>
        ))}
      </Row>
      {pairs.map((pair) => {
        const figures = [pair.average?.[metric] ?? null, pair.best?.[metric] ?? null];
        const [average, best] = figures.map(formatMoa);
        return (
          <Touchable
            key={pair.key}
            testID="pair"
            aria-label={`${pair.name}: average ${average}, best ${best}`}
            onPress={() => onChoose(pair)}
            style={styles.row}
          >
            <View style={styles.name}>
              <Txt look="label">{facetLabel('firearmId', pair.facets.firearmId ?? null, catalog, units)}</Txt>
              <Txt look="caption" tone="accent">
                {joinParts(
                  facetLabel('ammoId', pair.facets.ammoId ?? null, catalog, units),
                  plural(pair.sums.sizedGroups, 'group').replace(' ', NO_BREAK),
                )}
              </Txt>
            </View>
            {figures.map((moa, column) => (
              <View key={column} style={styles.figure}>
                <Txt look="strong" style={styles.right}>
                  {moa?.toFixed(2) ?? NO_FIGURE}
                </Txt>
                {units.mils && moa !== null && (
                  <Txt look="caption" tone="muted" style={styles.right}>
                    {formatMils(moa)}
                  </Txt>
                )}
              </View>
            ))}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderColor: inks.navy.rule,
  },
  name: { flex: 1 },
  unit: { flex: 1, textAlign: 'left' },
  figure: { minWidth: 52 },
  right: { textAlign: 'right' },
});
