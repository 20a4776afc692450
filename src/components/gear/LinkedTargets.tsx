import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { Txt } from '@/components/shared/Txt';
import { TargetCard } from '@/components/targets/TargetCard';
import { useGearNames } from '@/hooks/useGearNames';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { countTargets } from '@/services/storage/inventory/linkedTargets';
import type { TargetLink } from '@/services/storage/inventory/linkedTargets';
import { selectTargets } from '@/services/storage/liveTargets';

interface Props {
  link: TargetLink;
  id: string;
  /** The title of the whole list. */
  name: string;
  shown: number;
}

/** The latest targets of a firearm, ammunition or session, and the way to all of them. */
export function LinkedTargets({ link, id, name, shown }: Props): ReactElement {
  const navigation = useNavigation();
  const names = useGearNames();
  const linked = useStoreQuery(['linkedTargets', link, id], async (db) => ({
    count: await countTargets(db, link, id),
    latest: await selectTargets(db, (query) => query.where(link, '=', id).limit(shown)),
  }));
  return (
    <Section title={linked?.count ? `Targets (${linked.count.toLocaleString('en-US')})` : 'Targets'}>
      {linked?.count === 0 && <Txt tone="muted">None yet. Choose it in Setup when you analyze a target.</Txt>}
      {linked?.latest.map((target) => (
        <TargetCard
          key={target.id}
          target={target}
          gear={names(target)}
          onPress={() => navigation.navigate('OpenTarget', { targetId: target.id })}
        />
      ))}
      <Button
        look="secondary"
        label="See All targets"
        onPress={() => navigation.navigate('TargetList', { title: name, filter: { [link]: id } })}
      />
    </Section>
  );
}
