import { StackActions, useNavigation } from '@react-navigation/native';
import { useAction } from '@/hooks/useAction';
import type { Action } from '@/hooks/useAction';
import type { Capture } from '@/services/camera/capture.types';
import { loadHoleNetworks } from '@/services/vision/holeNetworks';
import { startSheet } from '@/stores/sheets/sheetActions';

/** Gets a picture, keeps it as a draft and opens Setup, over this screen or in its place. */
export function useStartSheet(how: 'push' | 'replace'): Action<[() => Promise<Capture | null>]> {
  const navigation = useNavigation();
  return useAction('Could not use this photo', async (getPicture: () => Promise<Capture | null>) => {
    // They load while the user looks for the photo. A failure shows when they are needed.
    loadHoleNetworks().catch(() => undefined);
    const capture = await getPicture();
    if (capture) navigation.dispatch(StackActions[how]('Setup', { sheetId: await startSheet(capture) }));
  });
}
