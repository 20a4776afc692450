import { useEffect } from 'react';
import { AppState } from 'react-native';
import { updateReminders } from '@/services/reminders/updateReminders';
import { onStoreChange } from '@/services/storage/store';
import { useSettings } from '@/stores/settingsStore';
import { useToday } from './useToday';

/** Lets a save draw its result first, and a sync finish its batches. */
const SETTLE_MS = 500;

export function useReminders(): void {
  const on = useSettings((settings) => settings.reminders);
  const today = useToday();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // The badge stands whatever becomes of a notification, and the next change tries again.
    const update = (): void => void updateReminders(on).catch(console.warn);
    const stopWatching = onStoreChange(() => {
      clearTimeout(timer);
      timer = setTimeout(update, SETTLE_MS);
    });
    // Timers stop in the background, and permission may have changed there.
    const switching = AppState.addEventListener('change', update);
    update();
    return () => {
      clearTimeout(timer);
      stopWatching();
      switching.remove();
    };
  }, [on, today]);
}
