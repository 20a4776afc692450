import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Section } from '@/components/shared/Section';
import { TargetCard } from '@/components/targets/TargetCard';
import { useRecentTargets } from '@/hooks/analyze/useRecentTargets';
import { useGearNames } from '@/hooks/useGearNames';
import { Welcome } from './Welcome';

export function RecentTargets(): ReactElement | null {
  const navigation = useNavigation();
  const targets = useRecentTargets();
  const gearNames = useGearNames();
  if (!targets) return null;
  if (targets.length === 0) return <Welcome />;
  return (
    <Section title="Latest targets">
      {targets.map((target) => (
        <TargetCard
          key={target.id}
          target={target}
          gear={gearNames(target)}
          onPress={() => navigation.navigate('OpenTarget', { targetId: target.id })}
        />
      ))}
    </Section>
  );
}
