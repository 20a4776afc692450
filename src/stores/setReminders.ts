import { askToNotify } from '@/services/reminders/notifications';
import { ask } from './promptStore';
import { changeSettings } from './settingsStore';

/** The setting stays on after a refusal, so that allowing notifications later is all it takes. */
export async function setReminders(on: boolean): Promise<void> {
  const allowed = !on || (await askToNotify());
  changeSettings({ reminders: on });
  if (allowed) return;
  void ask({
    title: 'Notifications are off',
    message:
      'Due tasks will only show a badge on the Gear tab. To be notified too, allow notifications for this app in Settings.',
    answers: [],
    dismiss: 'OK',
  });
}
