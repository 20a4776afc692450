import type { ReactElement } from 'react';
import { TargetComparison } from '@/components/compare/TargetComparison';
import { Screen } from '@/components/shared/Screen';
import type { ScreenProps } from '@/types/navigation.types';

export function CompareTargetsScreen({ route }: ScreenProps<'CompareTargets'>): ReactElement {
  return (
    <Screen title="Compare">
      <TargetComparison targetIds={route.params.targetIds} />
    </Screen>
  );
}
