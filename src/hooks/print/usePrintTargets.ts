import { useState } from 'react';
import { usualPaper } from '@/core/sheets/usualPaper';
import { useAction, type Action } from '@/hooks/useAction';
import { printFile } from '@/services/print/printFile';
import { sheetFile } from '@/services/print/sheetFile';
import { shareFile } from '@/services/share/shareFile';
import { changeSettings, useSettings } from '@/stores/settingsStore';
import type { Paper, SheetFormat } from '@/types/sheet.types';

export interface PrintTargets {
  format: SheetFormat;
  setFormat: (format: SheetFormat) => void;
  paper: Paper;
  setPaper: (paper: Paper) => void;
  /** Null where the PDF can only be downloaded. */
  print: Action<[]> | null;
  share: Action<[]>;
}

export function usePrintTargets(): PrintTargets {
  const [format, setFormat] = useState<SheetFormat>('app_1in');
  const paper =
    useSettings((settings) => settings.paper) ?? usualPaper(Intl.DateTimeFormat().resolvedOptions().locale);
  const print = useAction('The target was not printed', async () =>
    printFile?.(await sheetFile(format, paper)),
  );
  const share = useAction('The PDF was not saved', async () => shareFile(await sheetFile(format, paper)));
  return {
    format,
    setFormat,
    paper,
    setPaper: (chosen) => changeSettings({ paper: chosen }),
    print: printFile && print,
    share,
  };
}
