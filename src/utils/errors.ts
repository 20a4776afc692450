import { z } from 'zod';

const DISK_FULL = /disk is full|SQLITE_FULL|QuotaExceeded|ENOSPC|no space left|enough space|out of space/i;

/** What went wrong, for the user. */
export function describeError(error: unknown): string {
  if (DISK_FULL.test(String(error))) return 'The device is out of storage. Free some space and try again.';
  if (error instanceof z.ZodError) return z.prettifyError(new z.ZodError(error.issues.slice(0, 1)));
  return error instanceof Error ? error.message : String(error);
}
