import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from '@/types/navigation.types';
import type { MarkingStep, SheetStep } from '@/types/routes/analyze.types';

interface SheetSteps {
  /** Goes back to the step if it is already open, and forward to it otherwise. */
  goTo: (step: SheetStep, params?: { step: MarkingStep }) => void;
  /** Closes the sheet's other steps, so that Back cannot lead to a stale one. */
  keepOnlyThis: () => void;
  /** Closes all of the sheet's steps, and perhaps opens the camera. */
  leave: (next?: 'Camera') => void;
}

export function useSheetSteps(sheetId: string): SheetSteps {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const ownKey = useRoute().key;
  function close(keepThis: boolean, next?: 'Camera'): void {
    const state = navigation.getState();
    const kept = state.routes.filter(
      ({ key, params }) =>
        (keepThis && key === ownKey) || !(params && 'sheetId' in params && params.sheetId === sheetId),
    );
    const routes = next ? [...kept, { key: `${next}-${sheetId}`, name: next }] : kept;
    navigation.reset({ ...state, routes, index: routes.length - 1 });
  }
  return {
    goTo: (step, params) => navigation.navigate(step, { sheetId, ...params }, { pop: true, merge: true }),
    keepOnlyThis: () => close(true),
    leave: (next) => close(false, next),
  };
}
