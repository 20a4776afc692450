import { printAsync } from 'expo-print';
import { writeToCache } from '@/services/share/shareFile';
import type { SharedFile } from '@/services/share/shareFile.types';

/** How iOS reports that the user closed the print sheet. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print sheet. Null where there is none. */
export const printFile: ((file: SharedFile) => Promise<void>) | null = async (file) => {
  try {
    await printAsync({ uri: writeToCache(file) });
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED) throw error;
  }
};
