import { StackActions, useNavigation } from '@react-navigation/native';
import { useAction } from '@/hooks/useAction';
import type { Action } from '@/hooks/useAction';
import type { Capture } from '@/services/camera/capture.types';
import { startSheet } from '@/stores/sheets/sheetActions';

/** Gets a picture, keeps it as a draft and opens Setup, over this screen or in its place. */
export function useStartSheet(how: 'push' | 'replace'): Action<[() => Promise<Capture | null>]> {
  const navigation = useNavigation();
  return useAction('Could not use this photo', async (getPicture: () => Promise<Capture | null>) => {
    const capture = await getPicture();
    if (capture) navigation.dispatch(StackActions[how]('Setup', { sheetId: await startSheet(capture) }));
  });
}
