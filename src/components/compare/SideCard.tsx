import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { ValueRow } from '@/components/shared/ValueRow';
import { intervalText, meanRadiusOf, shiftText, sideFacts } from '@/core/history/sideFacts';
import type { Side } from '@/core/history/sides';
import { formatMils, formatMoa } from '@/core/measure/formatting';
import { joinParts, plural } from '@/core/records/names';
import type { Comparison } from '@/hooks/compare/useComparison';
import { usePooledShots } from '@/hooks/compare/usePooledShots';
import { useUnits } from '@/hooks/useUnits';
import { space } from '@/theme/spacing';
import { ShotPlot } from './ShotPlot';

interface Props {
  side: Side;
  comparison: Comparison;
  /** The same for every side. */
  plotScale: { reach: number; gridStep: number };
}

const MANY_SHOTS = 40;

export function SideCard({ side, comparison, plotScale }: Props): ReactElement {
  const { navigate } = useNavigation();
  const units = useUnits();
  const { scope, catalog, sides, dimension } = comparison;
  const filter = { ...scope.filter, ...side.facets };
  const shots = usePooledShots({ ...scope, filter }) ?? [];
  const radius = meanRadiusOf(side);
  const shift = shiftText(side, sides, dimension, units);
  const open = (): void => navigate('TargetList', { title: side.name, filter });
  return (
    <Card testID="side" onPress={open}>
      <Row>
        <View style={styles.fill}>
          <Txt look="cardTitle">{side.name}</Txt>
          <Txt look="secondary" tone="accent">
            {joinParts(plural(side.sums.groups, 'group'), plural(side.sums.shots, 'shot'))}
          </Txt>
        </View>
        <Icon name="chevron-right" tone="accent" />
      </Row>
      <Row style={styles.summary}>
        <View style={styles.plot}>
          <ShotPlot
            label="Pooled shots"
            groups={[shots]}
            ring={radius?.value}
            markRadius={shots.length > MANY_SHOTS ? 5 : 8}
            {...plotScale}
          />
        </View>
        <View style={styles.fill}>
          <Txt look="secondary" tone="muted">
            Mean radius
          </Txt>
          <Txt look="heading">{formatMoa(radius?.value ?? null)}</Txt>
          {radius && units.mils && <Txt look="label">{formatMils(radius.value)}</Txt>}
          <Txt look="secondary" tone="muted">
            {radius ? intervalText(radius.interval) : 'Single shots have no size'}
          </Txt>
        </View>
      </Row>
      {sideFacts(side, catalog, units).map(([label, value]) => (
        <ValueRow key={label} label={label} value={value} />
      ))}
      {!!shift && (
        <Txt look="secondary" tone="accent">
          {shift}
        </Txt>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { gap: space.l },
  plot: { width: '44%', maxWidth: 200 },
});
