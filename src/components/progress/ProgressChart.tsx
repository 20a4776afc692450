import { Points, useFont } from '@shopify/react-native-skia';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CartesianChart, Line } from 'victory-native';
import { distance, nearestIndex } from '@/core/geometry/points';
import { ticksTo } from '@/core/history/axis';
import { timeAxis } from '@/core/history/timeAxis';
import type { Dot, Timeline } from '@/core/history/timeline';
import { inks, palette } from '@/theme/palette';
import { space, TOUCH_SIZE } from '@/theme/spacing';
import { faces, fontFiles, textStyles } from '@/theme/typography';
import type { Point } from '@/types/geometry.types';
import type { SizeMetric } from '@/types/history.types';

interface Props {
  label: string;
  timeline: Timeline;
  metric: SizeMetric;
  onOpen: (dot: Dot) => void;
}

type Scales = [x: (time: number) => number, y: (moa: number) => number];

const MANY_DOTS = 60;

export function ProgressChart({ label, timeline, metric, onOpen }: Props): ReactElement {
  const font = useFont(fontFiles[faces.regular], textStyles.caption.fontSize);
  const [scales, setScales] = useState<Scales | null>(null);
  const dots = timeline.targets ?? timeline.line;
  const yTicks = ticksTo(Math.max(...dots.map((dot) => dot[metric])), 5);
  const xAxis = timeAxis(dots.map(({ time }) => time));
  const placed = ([x, y]: Scales): Point[] => dots.map((dot) => ({ x: x(dot.time), y: y(dot[metric]) }));
  const axisLook = { font, labelColor: inks.navy.muted, lineColor: inks.navy.rule };

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(space.m)
    .onEnd((touch, tapped) => {
      const points = scales && tapped ? placed(scales) : [];
      const index = nearestIndex(points, touch);
      const [point, dot] = [points[index], dots[index]];
      if (point && dot && distance(point, touch) <= TOUCH_SIZE) onOpen(dot);
    });

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {font && (
        <CartesianChart
          data={timeline.line.map((dot) => ({ time: dot.time, size: dot[metric] }))}
          xKey="time"
          yKeys={['size']}
          domain={{ x: xAxis.domain, y: [0, Math.max(...yTicks)] }}
          domainPadding={{ top: space.m }}
          xAxis={{ ...axisLook, tickValues: xAxis.ticks, formatXLabel: xAxis.label }}
          yAxis={[{ ...axisLook, tickValues: yTicks, tickCount: yTicks.length }]}
          onScaleChange={(x, y) => setScales([x, y])}
        >
          {({ points, xScale, yScale }) => (
            <>
              <Line points={points.size} color={palette.orange} strokeWidth={2.5} strokeJoin="round" />
              <Points
                mode="points"
                points={placed([xScale, yScale])}
                color={palette.sky}
                strokeCap="round"
                strokeWidth={dots.length > MANY_DOTS ? 5 : 9}
              />
            </>
          )}
        </CartesianChart>
      )}
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: 230 } });
