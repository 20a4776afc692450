import type { ReactElement } from 'react';
import { CostChart } from '@/components/gear/costs/CostChart';
import { CostTables } from '@/components/gear/costs/CostTables';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { Txt } from '@/components/shared/Txt';
import { plural } from '@/core/records/names';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { readCostReport } from '@/services/storage/inventory/costs';

export function CostsScreen(): ReactElement {
  const report = useStoreQuery(['costReport'], readCostReport);
  if (!report) return <Screen title="Costs" />;
  return (
    <Screen title="Costs">
      {report.months.length + report.calibres.length === 0 && (
        <EmptyState
          icon="bar-chart"
          title="No costs yet"
          message="Add ammunition with its price. What you buy and fire then adds up here."
        />
      )}
      <CostChart months={report.months} />
      {report.unpriced > 0 && (
        <Txt look="secondary" tone="muted">
          The costs leave out {plural(report.unpriced, 'round')} fired with no price.
        </Txt>
      )}
      <CostTables report={report} />
    </Screen>
  );
}
