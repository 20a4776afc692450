import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useOpenSheet } from '@/hooks/analyze/useOpenSheet';
import type { OpenSheet } from '@/stores/sheets/openSheets';
import { MissingTarget } from './MissingTarget';

interface Props {
  sheetId: string;
  children: (open: OpenSheet) => ReactElement;
}

/** The steps under the top one do not render again at each edit. They catch up when they are shown. */
const WhileShown = memo(
  function WhileShown({ children }: { shown: boolean; children: ReactElement }): ReactElement {
    return children;
  },
  (_, next) => !next.shown,
);

/** Holds a sheet open for a screen, and shows the screen once it is there. */
export function SheetGate({ sheetId, children }: Props): ReactElement {
  const open = useOpenSheet(sheetId);
  return (
    <WhileShown shown={useIsFocused()}>
      {open ? children(open) : <MissingTarget gone={open === null} />}
    </WhileShown>
  );
}
