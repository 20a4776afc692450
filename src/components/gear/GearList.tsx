import { useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/shared/Button';
import { listContent } from '@/components/shared/Screen';
import type { Gear } from '@/types/gear.types';
import { AmmunitionCard } from './AmmunitionCard';
import { FirearmCard } from './FirearmCard';

interface Props {
  /** Undefined while it loads. */
  gear: Gear[] | undefined;
  header: ReactElement;
  empty: ReactElement;
}

export function GearList({ gear, header, empty }: Props): ReactElement {
  const [showArchived, setShowArchived] = useState(false);
  const sorted = [...(gear ?? [])].sort((a, b) => a.name.localeCompare(b.name));
  const archived = sorted.filter(({ archivedAt }) => archivedAt);
  return (
    <FlatList
      contentContainerStyle={listContent}
      data={[...sorted.filter(({ archivedAt }) => !archivedAt), ...(showArchived ? archived : [])]}
      renderItem={({ item }) =>
        item.kind === 'firearm' ? <FirearmCard firearm={item} /> : <AmmunitionCard ammo={item} />
      }
      ListHeaderComponent={header}
      ListEmptyComponent={gear && empty}
      ListFooterComponent={
        archived.length ? (
          <Button
            look="link"
            label={showArchived ? 'Hide archived' : `Show archived (${archived.length})`}
            onPress={() => setShowArchived(!showArchived)}
          />
        ) : null
      }
    />
  );
}
