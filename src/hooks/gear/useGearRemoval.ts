import { useNavigation } from '@react-navigation/native';
import { linkTo } from '@/core/inventory/movements';
import { plural } from '@/core/records/names';
import { useAction } from '@/hooks/useAction';
import { amendRecord } from '@/services/storage/inventory/amendRecord';
import { deleteWithTargets, idsGoingWith } from '@/services/storage/inventory/deleteGear';
import { countTargets } from '@/services/storage/inventory/linkedTargets';
import { store, transact } from '@/services/storage/store';
import { deleteWithUndo } from '@/stores/deleteWithUndo';
import { ask, confirmDanger, notify } from '@/stores/promptStore';
import type { Gear } from '@/types/gear.types';

const WHAT_IS_LOST = {
  firearm: 'Its maintenance tasks go too. The ammunition it fired stays spent.',
  ammunition: 'Its purchases and costs go too. Firearms keep their round counts.',
};

async function setArchived(gear: Gear, archived: boolean): Promise<void> {
  const archivedAt = archived ? new Date().toISOString() : null;
  await transact((trx) => amendRecord<Gear['kind']>(trx, gear, { archivedAt }));
  notify({ message: `${gear.name} ${archived ? 'archived' : 'restored'}` });
}

/** Resolves to whether the gear is gone. */
async function askAndDelete(gear: Gear): Promise<boolean> {
  const count = await countTargets(store(), linkTo(gear), gear.id);
  if (count === 0) {
    await deleteWithUndo(await idsGoingWith(store(), gear), `${gear.name} deleted`);
    return true;
  }
  const targets = plural(count, 'target');
  const choice = await ask({
    title: `${gear.name} has ${targets}`,
    message: gear.archivedAt ? undefined : 'Archive it to take it out of the pickers and keep its history.',
    answers: [
      ...(gear.archivedAt ? [] : [{ label: 'Archive', value: 'archive' }]),
      { label: 'Delete with targets', value: 'delete', look: 'danger' },
    ],
  });
  if (choice === 'archive') await setArchived(gear, true);
  if (choice !== 'delete') return false;
  const warning = `${WHAT_IS_LOST[gear.kind]} This cannot be undone.`;
  if (!(await confirmDanger(`Delete ${gear.name} and ${targets}?`, warning, `Delete with ${targets}`)))
    return false;
  await transact((trx) => deleteWithTargets(trx, gear));
  notify({ message: `${gear.name} and ${targets} deleted` });
  return true;
}

export function useGearRemoval(gear: Gear): Record<'toggleArchived' | 'remove', () => void> {
  const navigation = useNavigation();
  return {
    toggleArchived: useAction('Could not save', () => setArchived(gear, !gear.archivedAt)).run,
    remove: useAction('Could not delete', async () => (await askAndDelete(gear)) && navigation.goBack()).run,
  };
}
