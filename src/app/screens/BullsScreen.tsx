import type { ReactElement } from 'react';
import { SheetGate } from '@/components/analyze/SheetGate';
import { BullLoads } from '@/components/setup/BullLoads';
import { CombineToggle } from '@/components/setup/CombineToggle';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import type { ScreenProps } from '@/types/navigation.types';

export function BullsScreen({ route: { params }, navigation }: ScreenProps<'Bulls'>): ReactElement {
  return (
    <SheetGate sheetId={params.sheetId}>
      {({ sheet }) => (
        <Screen ground="light" title="Bulls" footer={<Button label="Done" onPress={navigation.goBack} />}>
          <BullLoads sheet={sheet} />
          <CombineToggle sheet={sheet} />
        </Screen>
      )}
    </SheetGate>
  );
}
