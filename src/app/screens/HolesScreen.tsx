import type { ReactElement } from 'react';
import { SheetGate } from '@/components/analyze/SheetGate';
import { HolesBody } from '@/components/holes/HolesBody';
import type { ScreenProps } from '@/types/navigation.types';

export function HolesScreen({ route: { params } }: ScreenProps<'Holes'>): ReactElement {
  return <SheetGate sheetId={params.sheetId}>{(open) => <HolesBody open={open} />}</SheetGate>;
}
