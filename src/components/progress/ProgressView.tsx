import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FlyerToggle } from '@/components/compare/FlyerToggle';
import { Card } from '@/components/shared/Card';
import { EmptyState } from '@/components/shared/EmptyState';
import { Section } from '@/components/shared/Section';
import { Segments } from '@/components/shared/Segments';
import { Txt } from '@/components/shared/Txt';
import { daysLabel } from '@/core/history/filters';
import type { Dot, Timeline } from '@/core/history/timeline';
import type { ProgressReport } from '@/hooks/compare/useProgress';
import { space } from '@/theme/spacing';
import type { HistoryFilter, SizeMetric } from '@/types/history.types';
import { PairTable } from './PairTable';
import { ProgressChart } from './ProgressChart';
import { TrendCard } from './TrendCard';

interface Props {
  report: ProgressReport;
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

const NAMES: Record<SizeMetric, string> = {
  groupMoa: 'Group size',
  esMoa: 'Extreme spread',
  meanRadiusMoa: 'Mean radius',
};
const METRICS = (Object.keys(NAMES) as SizeMetric[]).map((value) => ({ value, label: NAMES[value] }));

const legendOf = ({ lineBy, targets }: Timeline): string =>
  targets
    ? `The line is each ${lineBy}’s average. Tap a dot to open its target.`
    : `Each dot is a ${lineBy}’s average. Tap one to list its targets.`;

export function ProgressView({
  report: { pairs, catalog, timeline, trend },
  filter,
  onChange,
}: Props): ReactElement {
  const { navigate } = useNavigation();
  const [metric, setMetric] = useState<SizeMetric>('groupMoa');
  const open = ({ opens }: Dot): void =>
    'targetId' in opens
      ? navigate('OpenTarget', opens)
      : navigate('TargetList', { title: daysLabel(opens) ?? '', filter: { ...filter, ...opens } });
  if (timeline.line.length === 0) {
    return (
      <>
        <EmptyState
          icon="show-chart"
          title="No group sizes yet"
          message="A single shot has no size. Save a group of two or more."
        />
        <FlyerToggle />
      </>
    );
  }
  return (
    <>
      {trend && <TrendCard trend={trend} pair={pairs[0]?.name ?? ''} />}
      <Card style={styles.chart}>
        <Txt role="heading" look="strong">
          {NAMES[metric]} in MOA
        </Txt>
        <ProgressChart
          label={`${NAMES[metric]} over time`}
          timeline={timeline}
          metric={metric}
          onOpen={open}
        />
        <Txt look="caption" tone="muted">
          {legendOf(timeline)}
        </Txt>
      </Card>
      <Segments label="Figure" options={METRICS} value={metric} onChange={setMetric} />
      <Section title="By firearm and ammunition">
        <Txt look="secondary" tone="muted">
          {trend
            ? 'Sizes grow with the shots in a group. The trend allows for that, and for distance.'
            : 'Choose a pair to see whether it is improving.'}
        </Txt>
        <PairTable
          pairs={pairs}
          catalog={catalog}
          metric={metric}
          onChoose={({ name, facets }) =>
            trend
              ? navigate('TargetList', { title: name, filter: { ...filter, ...facets } })
              : onChange({ ...filter, ...facets })
          }
        />
      </Section>
      <FlyerToggle />
    </>
  );
}

const styles = StyleSheet.create({ chart: { padding: space.m } });
