import type { ReactElement } from 'react';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import type { TrendVerdict } from '@/core/history/trendVerdict';

/** An arrow follows the chart's line, which falls as groups tighten. */
const LOOKS = {
  improving: { name: 'trending-down', tone: 'good' },
  worse: { name: 'trending-up', tone: 'bad' },
  unclear: { name: 'trending-flat', tone: 'accent' },
} as const;

export function TrendCard({ trend, pair }: { trend: TrendVerdict; pair: string }): ReactElement {
  return (
    <Card testID="trend">
      <Row>
        <Icon {...LOOKS[trend.direction]} size={28} />
        <Txt role="heading" look="heading">
          {trend.headline}
        </Txt>
      </Row>
      <Txt look="secondary" tone="muted">
        {[trend.detail, trend.leftOut].join(' ').trim()}
      </Txt>
      <Txt look="secondary" tone="accent">
        {pair}
      </Txt>
    </Card>
  );
}
