import type { ReactElement } from 'react';
import { SheetGate } from '@/components/analyze/SheetGate';
import { CalibrationBody } from '@/components/calibration/CalibrationBody';
import type { ScreenProps } from '@/types/navigation.types';

export function CalibrationScreen({ route: { params } }: ScreenProps<'Calibration'>): ReactElement {
  return <SheetGate sheetId={params.sheetId}>{({ sheet }) => <CalibrationBody sheet={sheet} />}</SheetGate>;
}
