import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { useGearHistory } from '@/hooks/gear/useGearHistory';
import { useGearNames } from '@/hooks/useGearNames';
import type { Gear } from '@/types/gear.types';
import { HistoryRow } from './HistoryRow';

const SHOWN = 3;

export function RecentHistory({ gear }: { gear: Gear }): ReactElement | null {
  const navigation = useNavigation();
  const names = useGearNames();
  const lines = useGearHistory(gear)?.lines;
  if (!lines?.length) return null;
  return (
    <Section title="History">
      {lines.slice(0, SHOWN).map((line) => (
        <HistoryRow key={line.movement?.id ?? 'opening'} gear={gear} line={line} names={names} />
      ))}
      {lines.length > SHOWN && (
        <Button
          look="secondary"
          label="Full history"
          onPress={() => navigation.navigate('GearHistory', { kind: gear.kind, gearId: gear.id })}
        />
      )}
    </Section>
  );
}
