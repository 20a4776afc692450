import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { OptionsDialog } from '@/components/modals/OptionsDialog';
import { Button } from '@/components/shared/Button';
import { listContent, Screen } from '@/components/shared/Screen';
import { FilterBar } from '@/components/targets/FilterBar';
import { NoTargets } from '@/components/targets/NoTargets';
import { DIMENSIONS, dimensionTitle, firstDimension, freedFor } from '@/core/history/dimensions';
import type { Dimension } from '@/core/history/dimensions';
import { useComparison } from '@/hooks/compare/useComparison';
import type { HistoryFilter } from '@/types/history.types';
import { ComparisonView } from './ComparisonView';

const OPTIONS = DIMENSIONS.map((value) => ({ value, label: dimensionTitle(value) }));

export function CompareBy({ firstFilter }: { firstFilter: HistoryFilter }): ReactElement {
  const [dimension, setDimension] = useState<Dimension>(firstDimension(firstFilter));
  const [chosenFilter, setFilter] = useState(firstFilter);
  const [choosing, setChoosing] = useState(false);
  const filter = freedFor(dimension, chosenFilter);
  const comparison = useComparison(dimension, filter);
  return (
    <Screen
      list
      title={`By ${dimensionTitle(dimension).toLowerCase()}`}
      footer={<Button icon="swap-vert" label="Compare by…" onPress={() => setChoosing(true)} />}
    >
      <FilterBar filter={filter} without={dimension === 'pair' ? [] : [dimension]} onChange={setFilter} />
      {comparison?.sides.length ? (
        <ComparisonView comparison={comparison} />
      ) : (
        <ScrollView contentContainerStyle={listContent}>
          {comparison && (
            <NoTargets
              icon="leaderboard"
              promise="Save a few groups with each load, and this tells you which one is really tighter."
              filter={filter}
              onChange={setFilter}
            />
          )}
        </ScrollView>
      )}
      {choosing && (
        <OptionsDialog
          title="Compare by"
          options={OPTIONS}
          value={dimension}
          onPick={setDimension}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
