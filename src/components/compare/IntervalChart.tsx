import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { ticksTo } from '@/core/history/axis';
import { intervalText, meanRadiusOf } from '@/core/history/sideFacts';
import type { Side } from '@/core/history/sides';
import { formatMoa } from '@/core/measure/formatting';
import { inks, palette } from '@/theme/palette';
import { space } from '@/theme/spacing';

/** A side of two shots has so wide an interval that it would flatten the rest. */
const MOST_OVERSHOOT = 2;
const DOT = 12;
const TICK_WIDTH = 40;

export function IntervalChart({ sides }: { sides: Side[] }): ReactElement | null {
  const bars = sides.flatMap((side) => {
    const radius = meanRadiusOf(side);
    return radius ? [{ ...radius, key: side.key, name: side.name }] : [];
  });
  if (bars.length === 0) return null;
  const ticks = ticksTo(
    Math.max(...bars.map(({ value, interval }) => Math.min(interval[1], MOST_OVERSHOOT * value))),
    5,
  );
  const share = (moa: number): number => Math.min(100, (100 * moa) / Math.max(...ticks));
  return (
    <Card>
      <Txt role="heading" look="cardTitle">
        Mean radius
      </Txt>
      <Txt look="caption" tone="muted">
        In MOA, from all of a side’s shots. Left is tighter, and a bar is the 95% interval.
      </Txt>
      {bars.map(({ key, name, value, interval }) => (
        <View
          key={key}
          accessible
          role="img"
          aria-label={`${name}: ${formatMoa(value)}, ${intervalText(interval)}`}
        >
          <Row>
            <Txt look="secondary" numberOfLines={2} style={styles.name}>
              {name}
            </Txt>
            <Txt look="label">{value.toFixed(2)}</Txt>
          </Row>
          <View style={styles.track}>
            <View style={styles.rule} />
            {ticks.map((tick) => (
              <View key={tick} style={[styles.tick, { left: `${share(tick)}%` }]} />
            ))}
            <View
              style={[styles.bar, { left: `${share(interval[0])}%`, right: `${100 - share(interval[1])}%` }]}
            />
            <View style={[styles.dot, { left: `${share(value)}%` }]} />
          </View>
        </View>
      ))}
      <View aria-hidden style={styles.track}>
        {ticks.map((tick) => (
          <Txt
            key={tick}
            look="caption"
            tone="muted"
            centred
            maxFontSizeMultiplier={1.2}
            style={[styles.tickLabel, { left: `${share(tick)}%` }]}
          >
            {tick}
          </Txt>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  track: { height: 20, justifyContent: 'center', marginHorizontal: space.xs },
  rule: { height: 1, backgroundColor: inks.navy.rule },
  tick: { position: 'absolute', width: 1, height: 10, backgroundColor: inks.navy.rule },
  bar: { position: 'absolute', height: 6, borderRadius: 3, backgroundColor: palette.sky },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: DOT / 2,
    backgroundColor: palette.orange,
  },
  tickLabel: { position: 'absolute', width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});
