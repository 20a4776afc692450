import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OptionsDialog } from '@/components/modals/OptionsDialog';
import { facetLabel, facetTitle, facetValues } from '@/core/history/facets';
import { FILTERS, filtersIn, filterTitle, filterValue } from '@/core/history/filters';
import type { FilterName } from '@/core/history/filters';
import { useCatalog } from '@/hooks/compare/useCatalog';
import { useRecord } from '@/hooks/useRecord';
import { useUnits } from '@/hooks/useUnits';
import { MAX_CONTENT_WIDTH, space, TOUCH_SIZE } from '@/theme/spacing';
import type { HistoryFilter } from '@/types/history.types';
import { DateRangeDialog } from './DateRangeDialog';
import { FilterChip } from './FilterChip';
import { SessionFilterDialog } from './SessionFilterDialog';

interface Props {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
  /** Filters that this screen does not offer. */
  without?: FilterName[];
}

/** A row of chips, those in use first so that none narrows the screen unseen. */
export function FilterBar({ filter, onChange, without = [] }: Props): ReactElement {
  const [open, setOpen] = useState<FilterName | null>(null);
  const units = useUnits();
  const catalog = useCatalog();
  const session = useRecord('session', filter.sessionId ?? null);
  if (!catalog) return <View style={styles.bar} />;

  const offered = FILTERS.filter((name) => !without.includes(name));
  const used = filtersIn(filter);
  const onClose = (): void => setOpen(null);
  const change = (changes: HistoryFilter): void => onChange({ ...filter, ...changes });
  return (
    <View testID="filters" style={styles.bar}>
      <ScrollView key={used.join()} horizontal contentContainerStyle={styles.chips}>
        {used.length > 0 && <FilterChip title="Clear" icon="close" onPress={() => onChange({})} />}
        {[...new Set([...used, ...offered])].map((name) => (
          <FilterChip
            key={name}
            title={filterTitle(name)}
            value={filterValue(name, filter, { catalog, units, session })}
            onPress={() => setOpen(name)}
          />
        ))}
      </ScrollView>
      {open === 'dates' && <DateRangeDialog range={filter} onPick={change} onClose={onClose} />}
      {open === 'sessionId' && (
        <SessionFilterDialog
          sessionId={filter.sessionId}
          onPick={(sessionId) => change({ sessionId })}
          onClose={onClose}
        />
      )}
      {open && open !== 'dates' && open !== 'sessionId' && (
        <OptionsDialog
          title={facetTitle(open)}
          value={filter[open]}
          options={[
            { value: undefined, label: 'Any' },
            ...facetValues(open, catalog).map((value) => ({
              value,
              label: facetLabel(open, value, catalog, units),
            })),
          ]}
          onPick={(value) => change({ [open]: value })}
          onClose={onClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', minHeight: TOUCH_SIZE + space.s },
  chips: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
});
