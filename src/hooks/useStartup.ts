import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { startCrashReports } from '@/services/crash/crashReports';
import { claimDevice } from '@/services/startup/claimDevice';
import { keepOfflineCopy } from '@/services/startup/offlineCopy';
import { resumeAccount } from '@/stores/accountActions';
import { notify } from '@/stores/promptStore';
import { loadSettings } from '@/stores/settingsStore';
import { fontFiles } from '@/theme/typography';
import { describeError } from '@/utils/errors';

interface Startup {
  ready: boolean;
  problem: string | null;
  retry: () => void;
}

startCrashReports();
void preventAutoHideAsync();

async function openData(): Promise<void> {
  await claimDevice();
  await loadSettings();
  await resumeAccount();
  keepOfflineCopy((run) => notify({ message: 'A new version is ready', action: { label: 'Reload', run } }));
}

export function useStartup(): Startup {
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<Omit<Startup, 'retry'>>({ ready: false, problem: null });
  useEffect(() => {
    Promise.all([loadAsync({ ...fontFiles, ...MaterialIcons.font }), openData()])
      .then(
        () => setState({ ready: true, problem: null }),
        (error: unknown) => setState({ ready: false, problem: describeError(error) }),
      )
      .finally(hide);
  }, [attempt]);
  return { ...state, retry: () => setAttempt(attempt + 1) };
}
