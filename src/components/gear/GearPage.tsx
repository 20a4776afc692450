import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import { useGearRemoval } from '@/hooks/gear/useGearRemoval';
import type { Gear } from '@/types/gear.types';

interface Props {
  gear: Gear;
  title: string;
  actions: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** What the pages of a firearm and of an ammunition share. */
export function GearPage({ gear, title, actions, footer, children }: Props): ReactElement {
  const { toggleArchived, remove } = useGearRemoval(gear);
  return (
    <Screen
      title={title}
      actions={actions}
      footer={gear.archivedAt ? <Button icon="unarchive" label="Restore" onPress={toggleArchived} /> : footer}
    >
      {!!gear.archivedAt && (
        <Banner tone="accent" message="Archived. It keeps its history, and is left out of the pickers." />
      )}
      {children}
      <Row>
        {!gear.archivedAt && (
          <Button grow look="secondary" icon="archive" label="Archive" onPress={toggleArchived} />
        )}
        <Button grow look="danger" icon="delete-outline" label="Delete" onPress={remove} />
      </Row>
    </Screen>
  );
}
