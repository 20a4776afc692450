import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import type { IconName } from '@/components/shared/Icon';
import { narrows } from '@/core/history/filters';
import type { HistoryFilter } from '@/types/history.types';

interface Props {
  icon: IconName;
  /** What this screen will show once there are targets. */
  promise: string;
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function NoTargets({ icon, promise, filter, onChange }: Props): ReactElement {
  const { navigate } = useNavigation();
  return narrows(filter) ? (
    <EmptyState icon="filter-alt-off" title="No targets match" message="Change a filter, or clear them all.">
      <Button look="secondary" label="Clear filters" onPress={() => onChange({})} />
    </EmptyState>
  ) : (
    <EmptyState icon={icon} title="No targets yet" message={promise}>
      <Button
        icon="photo-camera"
        label="Analyze a target"
        onPress={() => navigate('Tabs', { screen: 'Analyze' }, { pop: true })}
      />
    </EmptyState>
  );
}
