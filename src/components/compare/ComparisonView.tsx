import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { listContent } from '@/components/shared/Screen';
import { Txt } from '@/components/shared/Txt';
import { roundStep } from '@/core/history/axis';
import { trimmed } from '@/core/measure/formatting';
import type { Comparison } from '@/hooks/compare/useComparison';
import { PLOTTED_GROUPS } from '@/hooks/compare/usePooledShots';
import { space } from '@/theme/spacing';
import { FlyerToggle } from './FlyerToggle';
import { IntervalChart } from './IntervalChart';
import { SideCard } from './SideCard';
import { VerdictCard } from './VerdictCard';

/** Holds all but 2 in 1,000 of the widest side's shots. */
const REACH_IN_SIGMAS = 3.5;
const LEAST_SIGMA = 0.05;

export function ComparisonView({ comparison }: { comparison: Comparison }): ReactElement {
  const { dimension, sides, verdict } = comparison;
  const reach = REACH_IN_SIGMAS * Math.max(LEAST_SIGMA, ...sides.map(({ sigma }) => sigma?.value ?? 0));
  const plotScale = { reach, gridStep: roundStep(reach, 4) };
  return (
    <FlatList
      key={dimension}
      data={sides}
      keyExtractor={({ key }) => key}
      initialNumToRender={2}
      windowSize={7}
      contentContainerStyle={[listContent, styles.list]}
      ListHeaderComponent={
        <View style={styles.header}>
          <VerdictCard verdict={verdict} />
          <IntervalChart sides={sides} />
          <Txt look="caption" tone="muted">
            Each plot lays up to {PLOTTED_GROUPS} of the latest groups centre on centre, on a{' '}
            {trimmed(plotScale.gridStep, 2)} MOA grid. The ring is the mean radius.
          </Txt>
        </View>
      }
      renderItem={({ item }) => <SideCard side={item} comparison={comparison} plotScale={plotScale} />}
      ListFooterComponent={<FlyerToggle />}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingTop: space.xs }, header: { gap: space.m } });
