import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SyncIcon } from '@/components/account/SyncIcon';
import { PickButton } from '@/components/analyze/PickButton';
import { RecentTargets } from '@/components/analyze/RecentTargets';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';

export function AnalyzeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      tab
      title="Analyze"
      actions={
        <>
          <SyncIcon />
          <IconButton icon="help-outline" label="Help" onPress={() => navigation.navigate('Help')} />
        </>
      }
      footer={
        <>
          <PickButton look="secondary" opens="push" />
          <Button icon="photo-camera" label="New target" onPress={() => navigation.navigate('Camera')} />
        </>
      }
    >
      <RecentTargets />
    </Screen>
  );
}
