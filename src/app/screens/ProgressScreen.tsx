import type { ReactElement } from 'react';
import { ProgressBoard } from '@/components/progress/ProgressBoard';

export function ProgressScreen(): ReactElement {
  return <ProgressBoard />;
}
