import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Txt } from '@/components/shared/Txt';
import { readings } from '@/core/measure/formatting';
import { unplacedShots } from '@/core/measure/group';
import { joinParts, plural } from '@/core/records/names';
import { bullsName } from '@/core/worksheet/groups';
import type { Results } from '@/hooks/analyze/useResults';
import { useGearNames } from '@/hooks/useGearNames';
import { useUnits } from '@/hooks/useUnits';
import { space } from '@/theme/spacing';

/** The sheet's groups together. Choosing one shows its figures below. */
export function BullSummary({
  results: { groups, group: chosen, choose },
}: {
  results: Results;
}): ReactElement {
  const units = useUnits();
  const gearNames = useGearNames();
  return (
    <View style={styles.list}>
      {groups.map((group) => {
        const name = bullsName(group);
        const [length, angle] = readings(group.metrics?.groupIn ?? null, group.distanceYd, units);
        const count = plural(group.shotsFired, 'shot');
        return (
          <Card
            key={name}
            testID="bull"
            checked={group === chosen}
            onPress={() => choose(group)}
            style={styles.bull}
          >
            <Icon name={group === chosen ? 'radio-button-checked' : 'radio-button-unchecked'} tone="accent" />
            <View style={styles.names}>
              <Txt look="strong">
                {joinParts(name, unplacedShots(group) ? `${group.shots.length} of ${count}` : count)}
              </Txt>
              <Txt look="secondary" tone="muted" numberOfLines={1}>
                {gearNames({ ...group, firearmId: null }) || 'No ammunition'}
              </Txt>
            </View>
            <View style={styles.size}>
              <Txt look="strong">{length}</Txt>
              <Txt look="secondary" tone="accent">
                {angle}
              </Txt>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  bull: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs, paddingHorizontal: space.m },
  names: { flex: 1 },
  size: { alignItems: 'flex-end' },
});
