import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { bullNumbersOf, joinTargets } from '@/core/worksheet/groups';
import { stepsToResume } from '@/core/worksheet/steps';
import { useRecord } from '@/hooks/useRecord';
import type { Routes } from '@/types/navigation.types';

/** Replaces this screen with the target's own. Returns whether the target is gone. */
export function useResumeTarget(targetId: string): boolean {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const target = useRecord('target', targetId);
  useEffect(() => {
    const sheet = target && joinTargets([target]);
    if (!sheet) return;
    const state = navigation.getState();
    const params = { sheetId: sheet.photoId, bull: (bullNumbersOf(sheet)[0] ?? 1) - 1 };
    const steps = stepsToResume(sheet).map((name) => ({
      key: `${name}-${state.routes[state.index]?.key}`,
      name,
      params,
    }));
    const routes = [...state.routes.slice(0, state.index), ...steps];
    navigation.reset({ ...state, routes, index: routes.length - 1 });
  }, [navigation, target]);
  return target === null;
}
