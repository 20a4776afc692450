import { format, startOfMonth, subMonths } from 'date-fns';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';
import { Card } from '@/components/shared/Card';
import { Row } from '@/components/shared/Row';
import { Segments } from '@/components/shared/Segments';
import { Txt } from '@/components/shared/Txt';
import { monthOf } from '@/core/inventory/costReport';
import type { CostReport } from '@/core/inventory/costReport';
import { formatMinor } from '@/core/inventory/money';
import { useInks } from '@/theme/ground';
import { space } from '@/theme/spacing';

const MONTHS = 12;
const NO_AXIS = { lineWidth: 0, labelOffset: 0, tickCount: 0 };

/** The cost of the rounds fired in each of the last twelve months, in one currency at a time. */
export function CostChart({ months }: Pick<CostReport, 'months'>): ReactElement | null {
  const ink = useInks();
  const [chosen, setChosen] = useState<string | null>(null);
  const year = Array.from({ length: MONTHS }, (_, index) => {
    const start = subMonths(startOfMonth(new Date()), MONTHS - 1 - index);
    return { start, cost: months.find(({ month }) => month === monthOf(start))?.cost };
  });
  const currencies = [...new Set(year.flatMap(({ cost }) => [...(cost?.keys() ?? [])]))];
  const currency = currencies.find((code) => code === chosen) ?? currencies[0];
  if (currency === undefined) return null;
  const bars = year.map(({ cost }, index) => ({ index, minor: cost?.get(currency) ?? 0 }));
  const highest = Math.max(...bars.map(({ minor }) => minor));
  const total = bars.reduce((sum, { minor }) => sum + minor, 0);
  return (
    <Card>
      <Txt look="secondary" tone="muted">
        Fired in the last 12 months
      </Txt>
      <Txt look="figure">{formatMinor(total, currency)}</Txt>
      <Txt look="caption" tone="muted" style={[styles.top, { borderColor: ink.rule }]}>
        {formatMinor(highest, currency)}
      </Txt>
      <View
        accessible
        role="img"
        aria-label="Cost by month, as in the table below"
        style={[styles.plot, { borderColor: ink.muted }]}
      >
        <CartesianChart
          data={bars}
          xKey="index"
          yKeys={['minor']}
          domain={{ x: [-0.5, MONTHS - 0.5], y: [0, highest || 1] }}
          xAxis={NO_AXIS}
          yAxis={[NO_AXIS]}
        >
          {({ points, chartBounds }) => (
            <Bar
              points={points.minor}
              chartBounds={chartBounds}
              color={ink.accent}
              innerPadding={0.35}
              roundedCorners={{ topLeft: 3, topRight: 3 }}
            />
          )}
        </CartesianChart>
      </View>
      <Row aria-hidden style={styles.months}>
        {year.map(({ start }, index) => (
          <Txt key={index} look="caption" tone="muted" centred style={styles.month}>
            {format(start, 'MMMMM')}
          </Txt>
        ))}
      </Row>
      {currencies.length > 1 && (
        <Segments
          label="Currency"
          options={currencies.map((code) => ({ value: code, label: code }))}
          value={currency}
          onChange={setChosen}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { borderBottomWidth: 1, marginBottom: -space.s },
  plot: { height: 130, borderBottomWidth: 1 },
  months: { gap: 0 },
  month: { flex: 1 },
});
