import type { ReactElement } from 'react';
import { OptionsDialog } from '@/components/modals/OptionsDialog';
import { sessionName } from '@/core/records/names';
import { useRecords } from '@/hooks/useRecords';

interface Props {
  sessionId: string | undefined;
  onPick: (sessionId: string | undefined) => void;
  onClose: () => void;
}

export function SessionFilterDialog({ sessionId, ...dialog }: Props): ReactElement {
  const sessions = [...(useRecords('session') ?? [])].sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
  const options = sessions.map((session) => ({ value: session.id, label: sessionName(session) }));
  return (
    <OptionsDialog<string | undefined>
      {...dialog}
      title="Session"
      value={sessionId}
      options={[{ value: undefined, label: 'Any' }, ...options]}
    />
  );
}
