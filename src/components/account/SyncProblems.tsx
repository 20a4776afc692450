import type { ReactElement } from 'react';
import { Icon } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { Section } from '@/components/shared/Section';
import { Txt } from '@/components/shared/Txt';
import { useSync } from '@/stores/syncStore';

export function SyncProblems(): ReactElement | null {
  const { failed, problems } = useSync();
  if (!failed) return null;
  return (
    <Section title="Not backed up">
      <Txt tone="muted">
        These are safe on this device. They are sent again at the next launch, or with Sync now.
      </Txt>
      {problems.map(({ id, name, reason }) => (
        <ListCard key={id} title={name} detail={reason} leading={<Icon name="error" tone="bad" />} />
      ))}
      {failed > problems.length && <Txt tone="muted">And {failed - problems.length} more.</Txt>}
    </Section>
  );
}
