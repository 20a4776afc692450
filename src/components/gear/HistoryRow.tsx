import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Txt } from '@/components/shared/Txt';
import type { HistoryLine } from '@/core/inventory/historyLines';
import { formatMoney } from '@/core/inventory/money';
import { NO_FIGURE } from '@/core/measure/formatting';
import { formatDay, joinParts } from '@/core/records/names';
import type { GearNames } from '@/hooks/useGearNames';
import { useRecord } from '@/hooks/useRecord';
import { space } from '@/theme/spacing';
import type { Gear } from '@/types/gear.types';

const LOOKS = {
  opening: { icon: 'flag', verb: 'Opening' },
  purchase: { icon: 'add-shopping-cart', verb: 'Bought' },
  batch: { icon: 'add', verb: 'Loaded' },
  target: { icon: 'adjust', verb: 'Fired' },
  fired: { icon: 'remove', verb: 'Fired' },
  count: { icon: 'checklist', verb: 'Counted' },
} as const;

interface Props {
  gear: Gear;
  line: HistoryLine;
  names: GearNames;
}

export function HistoryRow({ gear, line: { movement, balance, cost }, names }: Props): ReactElement {
  const navigation = useNavigation();
  const entry = useRecord('ledgerEntry', movement && movement.type !== 'target' ? movement.id : null);
  const isAmmo = gear.kind === 'ammunition';
  const type = movement?.type ?? 'opening';
  const { icon, verb } = LOOKS[type === 'purchase' && gear.type === 'handload' ? 'batch' : type];
  const otherGear = movement && names({ ...movement, [isAmmo ? 'ammoId' : 'firearmId']: null });

  function open(): void {
    if (!movement) navigation.navigate('OpeningForm', { ammoId: gear.id });
    else if (movement.type === 'target') navigation.navigate('OpenTarget', { targetId: movement.id });
    else navigation.navigate('EntryForm', { type: movement.type, entryId: movement.id });
  }

  const rounds = movement?.rounds.toLocaleString('en-US') ?? (isAmmo ? 'stock' : 'count');
  const detail = joinParts(movement && formatDay(movement.at), formatMoney(cost), otherGear, entry?.note);
  return (
    <Card testID="history" onPress={movement || isAmmo ? open : undefined} style={styles.card}>
      <Icon name={icon} tone="accent" />
      <View style={styles.text}>
        <Txt look="strong">{joinParts(`${verb} ${rounds}`, type === 'target' && 'target')}</Txt>
        {!!detail && (
          <Txt look="secondary" tone="muted" numberOfLines={3}>
            {detail}
          </Txt>
        )}
      </View>
      <View style={styles.balance}>
        <Txt look="cardTitle">{balance?.toLocaleString('en-US') ?? NO_FIGURE}</Txt>
        <Txt look="caption" tone="muted">
          {isAmmo ? 'left' : 'in all'}
        </Txt>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m },
  text: { flex: 1 },
  balance: { alignItems: 'flex-end' },
});
