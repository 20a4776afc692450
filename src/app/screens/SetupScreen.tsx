import type { ReactElement } from 'react';
import { SheetGate } from '@/components/analyze/SheetGate';
import { SetupBody } from '@/components/setup/SetupBody';
import type { ScreenProps } from '@/types/navigation.types';

export function SetupScreen({ route: { params } }: ScreenProps<'Setup'>): ReactElement {
  return <SheetGate sheetId={params.sheetId}>{({ sheet }) => <SetupBody sheet={sheet} />}</SheetGate>;
}
