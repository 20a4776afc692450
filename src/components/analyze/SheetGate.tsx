import type { ReactElement } from 'react';
import { useOpenSheet } from '@/hooks/analyze/useOpenSheet';
import type { OpenSheet } from '@/stores/sheets/openSheets';
import { MissingTarget } from './MissingTarget';

interface Props {
  sheetId: string;
  children: (open: OpenSheet) => ReactElement;
}

/** Holds a sheet open for a screen, and shows the screen once it is there. */
export function SheetGate({ sheetId, children }: Props): ReactElement {
  const open = useOpenSheet(sheetId);
  return open ? children(open) : <MissingTarget gone={open === null} />;
}
