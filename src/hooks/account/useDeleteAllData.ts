import { deleteAllData } from '@/stores/accountActions';
import { useAccount } from '@/stores/accountStore';
import { confirmDanger, notify } from '@/stores/promptStore';
import { useAction } from '../useAction';
import type { Action } from '../useAction';

const EVERYTHING = 'all targets, photos, gear and sessions';

function wording(): { warning: string; done: string } {
  const { signedIn, open } = useAccount.getState();
  const email = open.owner?.email;
  if (signedIn) {
    return {
      warning: `This deletes the account ${email}, with ${EVERYTHING}, from the server and from this device. It cannot be undone.`,
      done: 'Your account and all its data were deleted.',
    };
  }
  const warning = `This deletes ${EVERYTHING} on this device. It cannot be undone.`;
  if (!email) return { warning, done: 'All your data was deleted.' };
  return {
    warning: `${warning}\n\nYou are signed out, so the cloud copy of ${email} remains. Sign in first to delete that too.`,
    done: 'The data on this device was deleted. The cloud copy remains.',
  };
}

export const useDeleteAllData = (): Action<[]> =>
  useAction('Your data was not deleted', async () => {
    const { warning, done } = wording();
    if (!(await confirmDanger('Delete all my data?', warning, 'Delete everything'))) return;
    // The user agreed to delete the account, which a sign-out since then has put out of reach.
    if (wording().warning !== warning)
      throw new Error('You were signed out. Sign in again to delete your account.');
    await deleteAllData();
    notify({ message: done });
  });
