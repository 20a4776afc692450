import { useEffect } from 'react';
import { plural } from '@/core/records/names';
import { analyzeWaiting } from '@/services/analysis/analyzeWaiting';
import { isOnline, useNetwork } from '@/stores/networkStore';
import { notify, showError } from '@/stores/promptStore';
import { useSettings } from '@/stores/settingsStore';
import { openSheet, useOpenSheets } from '@/stores/sheets/openSheets';
import { createQueue } from '@/utils/queue';

const inTurn = createQueue();

async function analyze(): Promise<void> {
  const saved = await analyzeWaiting(useSettings.getState(), (id) => openSheet(id) !== undefined);
  if (saved > 0) notify({ message: `${plural(saved, 'target')} analyzed` });
}

/** Analyses drafts that were taken offline, whenever the device is online and no sheet is open. */
export function useWaitingDrafts(): void {
  const online = useNetwork(isOnline);
  const idle = useOpenSheets((sheets) => Object.keys(sheets).length === 0);
  useEffect(() => {
    if (online && idle)
      inTurn(analyze).catch((error: unknown) => showError('Could not analyze a draft', error));
  }, [online, idle]);
}
