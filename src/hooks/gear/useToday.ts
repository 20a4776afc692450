import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '@/core/records/fields';

const CHECK_MS = 60_000;

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_MS);
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** Renders again when the day changes, since a task can fall due with nothing saved. */
export const useToday = (): string => useSyncExternalStore(watchClock, () => dayOf(new Date()));
