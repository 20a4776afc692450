import { useNavigation } from '@react-navigation/native';
import { plural } from '@/core/records/names';
import { useAction } from '@/hooks/useAction';
import { countTargets } from '@/services/storage/inventory/linkedTargets';
import { store } from '@/services/storage/store';
import { deleteWithUndo } from '@/stores/deleteWithUndo';
import { confirmDanger } from '@/stores/promptStore';

export function useSessionRemoval(sessionId: string): () => void {
  const navigation = useNavigation();
  return useAction('Could not delete', async () => {
    const count = await countTargets(store(), 'sessionId', sessionId);
    const warning = `Its ${plural(count, 'target')} will be kept, without the place and conditions.`;
    if (count && !(await confirmDanger('Delete this session?', warning, 'Delete'))) return;
    await deleteWithUndo([sessionId], 'Session deleted');
    navigation.goBack();
  }).run;
}
