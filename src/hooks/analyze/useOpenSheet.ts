import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { onStoreChange } from '@/services/storage/store';
import { showError } from '@/stores/promptStore';
import { holdSheet, refreshSheet, useOpenSheets } from '@/stores/sheets/openSheets';
import type { OpenSheet } from '@/stores/sheets/openSheets';

/** Undefined while it loads, and null once it is deleted. */
export function useOpenSheet(id: string): OpenSheet | null | undefined {
  useEffect(() => holdSheet(id), [id]);
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void =>
        void refreshSheet(id).catch((error: unknown) => showError('Could not open the target', error));
      refresh();
      return onStoreChange(refresh);
    }, [id]),
  );
  return useOpenSheets((sheets) => sheets[id]);
}
