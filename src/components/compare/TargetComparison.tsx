import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Section } from '@/components/shared/Section';
import { TargetCard } from '@/components/targets/TargetCard';
import { verdictOnTargets } from '@/core/history/sideBySide';
import { useChosenTargets } from '@/hooks/compare/useChosenTargets';
import { useGearNames } from '@/hooks/useGearNames';
import { useFlyers } from '@/stores/flyerStore';
import { FlyerToggle } from './FlyerToggle';
import { Mark } from './Mark';
import { MetricColumns } from './MetricColumns';
import { Overlay } from './Overlay';
import { VerdictCard } from './VerdictCard';

export function TargetComparison({ targetIds }: { targetIds: string[] }): ReactElement | null {
  const navigation = useNavigation();
  const listed = useChosenTargets(targetIds);
  const gearNames = useGearNames();
  const flyers = useFlyers();
  if (!listed) return null;
  if (listed.length < 2) {
    return (
      <EmptyState
        icon="compare-arrows"
        title="Nothing to compare"
        message="A comparison needs two saved targets."
      >
        <Button look="secondary" label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  const targets = listed.map(({ target }) => target);
  return (
    <>
      <Overlay targets={targets} />
      <VerdictCard verdict={verdictOnTargets(targets, flyers)} />
      <MetricColumns targets={targets} />
      {targets.some(({ shots }) => shots.some(({ flyer }) => flyer)) && <FlyerToggle />}
      <Section title="Targets">
        {listed.map(({ target, day }, index) => (
          <TargetCard
            key={target.id}
            target={target}
            day={day}
            gear={gearNames(target)}
            trailing={<Mark index={index} />}
            onPress={() => navigation.navigate('OpenTarget', { targetId: target.id })}
          />
        ))}
      </Section>
    </>
  );
}
