import { sheetPdf } from '@/core/sheets/sheetPdf';
import type { SharedFile } from '@/services/share/shareFile.types';
import type { Paper, SheetFormat } from '@/types/sheet.types';

export const sheetFile = async (format: SheetFormat, paper: Paper): Promise<SharedFile> => ({
  name: `target-${format.replace('app_', '')}-${paper}.pdf`,
  mimeType: 'application/pdf',
  contents: await sheetPdf(format, paper),
});
