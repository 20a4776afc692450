import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { PickButton } from './PickButton';

const WHY =
  'The app measures a group from a photo of the target, so it needs the camera. Photos stay on this device unless you sign in.';
const IN_BROWSER = ' Allow it in the site settings, beside the address bar.';

/** `fault` is why an allowed camera did not start. */
export function NoCamera({ fault, onRetry }: { fault: string | null; onRetry: () => void }): ReactElement {
  const inBrowser = Platform.OS === 'web';
  return (
    <Screen title="New target">
      <EmptyState
        icon="no-photography"
        title={fault ? 'The camera did not start' : 'Camera access is off'}
        message={fault ?? WHY + (inBrowser ? IN_BROWSER : '')}
      >
        <PickButton look="primary" opens="replace" />
        {inBrowser || fault ? (
          <Button look="secondary" label="Try again" onPress={onRetry} />
        ) : (
          <Button look="secondary" icon="settings" label="Open Settings" onPress={Linking.openSettings} />
        )}
      </EmptyState>
    </Screen>
  );
}
