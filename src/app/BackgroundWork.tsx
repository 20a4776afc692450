import { useEffect } from 'react';
import { useWaitingDrafts } from '@/hooks/analyze/useWaitingDrafts';
import { useReminders } from '@/hooks/gear/useReminders';
import { watchNetwork } from '@/stores/networkStore';
import { purgeWhileSignedOut } from '@/stores/syncDevice';

/** What goes on for as long as the app is open, whichever screen shows. */
export function BackgroundWork(): null {
  useEffect(() => watchNetwork(), []);
  useWaitingDrafts();
  useEffect(() => purgeWhileSignedOut(), []);
  useReminders();
  return null;
}
