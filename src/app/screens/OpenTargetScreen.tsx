import type { ReactElement } from 'react';
import { MissingTarget } from '@/components/analyze/MissingTarget';
import { useResumeTarget } from '@/hooks/analyze/useResumeTarget';
import type { ScreenProps } from '@/types/navigation.types';

export function OpenTargetScreen({ route }: ScreenProps<'OpenTarget'>): ReactElement {
  return <MissingTarget gone={useResumeTarget(route.params.targetId)} />;
}
