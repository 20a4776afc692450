import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { distinctions } from '@/core/history/sideBySide';
import { useCatalog } from '@/hooks/compare/useCatalog';
import { useUnits } from '@/hooks/useUnits';
import { space } from '@/theme/spacing';
import type { Target } from '@/types/target.types';
import { Mark } from './Mark';

export function Legend({ targets }: { targets: Target[] }): ReactElement {
  const units = useUnits();
  const catalog = useCatalog();
  const names = catalog ? distinctions(targets, catalog, units) : [];
  return (
    <Row wrap testID="legend" style={styles.legend}>
      {targets.map(({ id }, index) => (
        <Row key={id} style={!!names[index] && styles.line}>
          <Mark index={index} />
          <Txt look="secondary" tone="muted" style={styles.name}>
            {names[index]}
          </Txt>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: space.xs },
  line: { width: '100%' },
  name: { flexShrink: 1 },
});
