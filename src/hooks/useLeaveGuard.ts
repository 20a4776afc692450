import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDanger } from '@/stores/promptStore';

/** Asks before unsaved changes are left behind. Call the result once they are saved, before navigating. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      saved.current || (await confirmDanger('Discard changes?', 'Your changes are not saved.', 'Discard'));
    if (leave) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
