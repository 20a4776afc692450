import type { ReactElement } from 'react';
import { SignedInView } from '@/components/account/SignedInView';
import { SignedOutView } from '@/components/account/SignedOutView';
import { useSyncSummary } from '@/hooks/account/useSyncSummary';

export function AccountScreen(): ReactElement {
  const summary = useSyncSummary();
  return summary ? <SignedInView summary={summary} /> : <SignedOutView />;
}
