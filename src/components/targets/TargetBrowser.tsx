import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { listContent, Screen } from '@/components/shared/Screen';
import { filtersIn, narrows } from '@/core/history/filters';
import { useExport } from '@/hooks/compare/useExport';
import { useSelection } from '@/hooks/compare/useSelection';
import { useTargetPages } from '@/hooks/compare/useTargetPages';
import { useGearNames } from '@/hooks/useGearNames';
import { space } from '@/theme/spacing';
import type { HistoryFilter } from '@/types/history.types';
import { FilterBar } from './FilterBar';
import { NoTargets } from './NoTargets';
import { SelectionBar } from './SelectionBar';
import { TargetCount } from './TargetCount';
import { TargetRow } from './TargetRow';

interface Props {
  title: string;
  tab?: boolean;
  /** What the list is held to, whatever the user filters by. */
  fixed?: HistoryFilter;
  /** Starts a selection with this target in it. */
  compareWith?: string;
}

export function TargetBrowser({ fixed = {}, compareWith, ...screen }: Props): ReactElement {
  const [own, setOwn] = useState<HistoryFilter>({});
  const filter = { ...fixed, ...own };
  const { items, loadMore } = useTargetPages(filter);
  const selection = useSelection(compareWith);
  const gearNames = useGearNames();
  const exporting = useExport(filter);
  const { navigate } = useNavigation();
  const { chosen } = selection;
  const any = !!items?.length;
  const actions = chosen ? (
    <IconButton icon="close" label="Stop selecting" onPress={selection.stop} />
  ) : (
    any && (
      <>
        <IconButton icon="ios-share" label="Export" disabled={exporting.busy} onPress={exporting.run} />
        <IconButton icon="leaderboard" label="Compare by" onPress={() => navigate('CompareBy', { filter })} />
        <IconButton icon="checklist" label="Select targets" onPress={selection.start} />
      </>
    )
  );
  return (
    <Screen {...screen} list actions={actions} footer={chosen && <SelectionBar selection={selection} />}>
      {(any || narrows(own)) && <FilterBar filter={own} without={filtersIn(fixed)} onChange={setOwn} />}
      <FlatList
        key={JSON.stringify(own)}
        testID="targets"
        data={items}
        keyExtractor={({ target }) => target.id}
        contentContainerStyle={[listContent, styles.list]}
        initialNumToRender={7}
        windowSize={9}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        ListHeaderComponent={any ? <TargetCount filter={filter} /> : null}
        ListEmptyComponent={
          items && (
            <NoTargets
              icon="adjust"
              promise="Each target that you save is listed here, ready to compare."
              filter={own}
              onChange={setOwn}
            />
          )
        }
        renderItem={({ item }) => (
          <TargetRow
            {...item}
            gear={gearNames(item.target)}
            checked={chosen?.some(({ id }) => id === item.target.id)}
            onToggle={selection.toggle}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: space.xs } });
