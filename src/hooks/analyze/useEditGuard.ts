import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { ask, showError } from '@/stores/promptStore';
import { openSheet } from '@/stores/sheets/openSheets';
import type { OpenSheet } from '@/stores/sheets/openSheets';
import { discardChanges, saveSheet } from '@/stores/sheets/sheetActions';

/** Asks what to do with changes to a saved target, before its results are left. */
export function useEditGuard({ sheet, unsaved }: OpenSheet): void {
  const navigation = useNavigation();
  const { photoId } = sheet;
  usePreventRemove(unsaved && sheet.status === 'analyzed', async ({ data }) => {
    try {
      if (openSheet(photoId)?.unsaved) {
        const settle = await ask<(id: string) => Promise<unknown>>({
          title: 'Save your changes?',
          answers: [
            { label: 'Save changes', value: saveSheet },
            { label: 'Discard changes', value: discardChanges, look: 'danger' },
          ],
        });
        if (!settle) return;
        await settle(photoId);
      }
      navigation.dispatch(data.action);
    } catch (error) {
      showError('Could not save', error);
    }
  });
}
