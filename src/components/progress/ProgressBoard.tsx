import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { listContent, Screen } from '@/components/shared/Screen';
import { FilterBar } from '@/components/targets/FilterBar';
import { NoTargets } from '@/components/targets/NoTargets';
import { narrows } from '@/core/history/filters';
import { useProgress } from '@/hooks/compare/useProgress';
import { space } from '@/theme/spacing';
import type { HistoryFilter } from '@/types/history.types';
import { ProgressView } from './ProgressView';

export function ProgressBoard(): ReactElement {
  const { navigate } = useNavigation();
  const scroller = useRef<ScrollView>(null);
  const [filter, setFilter] = useState<HistoryFilter>({});
  const report = useProgress(filter);
  const any = !!report?.pairs.length;
  const onChange = (next: HistoryFilter): void => {
    setFilter(next);
    scroller.current?.scrollTo({ y: 0, animated: false });
  };
  const compare = (
    <Button icon="leaderboard" label="Compare by…" onPress={() => navigate('CompareBy', { filter })} />
  );
  return (
    <Screen tab list title="Progress" footer={any && compare}>
      {(any || narrows(filter)) && <FilterBar filter={filter} without={['sessionId']} onChange={onChange} />}
      <ScrollView ref={scroller} contentContainerStyle={[listContent, styles.content]}>
        {report && any && <ProgressView report={report} filter={filter} onChange={onChange} />}
        {report && !any && (
          <NoTargets
            icon="show-chart"
            promise="Save targets over a few sessions, and this shows whether your groups are getting tighter."
            filter={filter}
            onChange={onChange}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: space.xs } });
