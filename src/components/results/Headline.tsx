import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { figuresOf, HEADLINE_FIGURES } from '@/core/measure/resultRows';
import { bullsName } from '@/core/worksheet/groups';
import { useUnits } from '@/hooks/useUnits';
import { space } from '@/theme/spacing';
import type { Target } from '@/types/target.types';

const MEANINGS = ['edge to edge', 'centre to centre'];

export function Headline({ group, named }: { group: Target; named: boolean }): ReactElement {
  const figures = figuresOf(group, group.shots, useUnits());
  const sizes = figures.slice(0, MEANINGS.length);
  const offsets = figures.slice(MEANINGS.length, HEADLINE_FIGURES);
  return (
    <>
      {named && (
        <Txt role="heading" look="heading">
          {bullsName(group)}
        </Txt>
      )}
      <Row style={styles.tiles}>
        {sizes.map(({ name, values: [length, ...angles] }, index) => (
          <Card key={name} testID={name} style={styles.tile}>
            <Txt look="label">{name}</Txt>
            <Txt look="caption" tone="muted">
              {MEANINGS[index]}
            </Txt>
            <Txt look="figure" maxFontSizeMultiplier={1.3}>
              {length}
            </Txt>
            {group.shots.length > 1 &&
              angles.map((angle) => (
                <Txt key={angle} look="cardTitle" tone="accent" maxFontSizeMultiplier={1.4}>
                  {angle}
                </Txt>
              ))}
          </Card>
        ))}
      </Row>
      <Row style={styles.tiles}>
        {offsets.map(({ name, values: [length, ...angles] }) => (
          <Card key={name} testID={name} style={styles.tile}>
            <Txt look="label">{name}</Txt>
            <Txt look="cardTitle">{length}</Txt>
            {angles.map((angle) => (
              <Txt key={angle} tone="accent">
                {angle}
              </Txt>
            ))}
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', gap: space.m },
  tile: { flex: 1, gap: 0, padding: space.m },
});
