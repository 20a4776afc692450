import type { ReactElement } from 'react';
import { SheetGate } from '@/components/analyze/SheetGate';
import { ResultsBody } from '@/components/results/ResultsBody';
import type { ScreenProps } from '@/types/navigation.types';

export function ResultsScreen({ route: { params } }: ScreenProps<'Results'>): ReactElement {
  return (
    <SheetGate sheetId={params.sheetId}>{(open) => <ResultsBody open={open} bull={params.bull} />}</SheetGate>
  );
}
