import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Row';
import { formatLength } from '@/core/measure/formatting';
import { tallyOf } from '@/core/worksheet/bulls';
import { useUnits } from '@/hooks/useUnits';
import type { Target, Worksheet } from '@/types/target.types';

interface Props {
  sheet: Worksheet;
  groups: Target[];
  searching: number | null;
}

export function HoleReadouts({ sheet, groups, searching }: Props): ReactElement {
  const units = useUnits();
  const { holes, fired, offPaper, missing, surplus } = tallyOf(sheet);
  const spreads = groups.flatMap(({ metrics }) => metrics?.esIn ?? []);
  return (
    <Row aria-live="polite" style={styles.readouts}>
      {searching === null ? (
        <Pill
          label={offPaper ? `Holes, with ${offPaper} off the paper` : 'Holes'}
          tone={holes === 0 ? 'bad' : missing + surplus > 0 ? 'caution' : 'good'}
          text={`detected ${holes} / shots fired ${fired}`}
        />
      ) : (
        <Pill label="Holes" tone="main" text={`Searching… ${Math.round(searching * 100)}%`} />
      )}
      <Pill
        label={groups.length > 1 ? 'Best spread' : 'Spread'}
        tone="main"
        text={formatLength(spreads.length ? Math.min(...spreads) : null, units)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ readouts: { justifyContent: 'space-between', alignItems: 'flex-end' } });
