import { useState } from 'react';
import type { ReactElement } from 'react';
import { NoCamera } from '@/components/analyze/NoCamera';
import { Viewfinder } from '@/components/analyze/Viewfinder';
import { Screen } from '@/components/shared/Screen';
import { useCameraAccess } from '@/hooks/analyze/useCameraAccess';

export function CameraScreen(): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const [fault, setFault] = useState<string | null>(null);
  const allowed = useCameraAccess(attempt);
  const retry = (): void => {
    setFault(null);
    setAttempt(attempt + 1);
  };
  if (allowed === null) return <Screen title="New target" />;
  return allowed && fault === null ? (
    <Viewfinder onFault={setFault} />
  ) : (
    <NoCamera fault={fault} onRetry={retry} />
  );
}
