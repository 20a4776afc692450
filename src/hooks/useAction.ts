import { useRef, useState } from 'react';
import { showError } from '@/stores/promptStore';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  busy: boolean;
}

/** Runs work once however fast it is tapped, and shows a failure under the given title. */
export function useAction<Args extends unknown[]>(
  failureTitle: string,
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      showError(failureTitle, error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { run, busy };
}
