import { isValid, parse } from 'date-fns';

const FIRST_BELIEVED_YEAR = 2001;

/** EXIF gives local time, as "2027:01:31 14:05:09". A camera whose clock was never set is not believed. */
export function captureTimeFrom(exifTime: unknown, now: Date = new Date()): string | null {
  const time = parse(String(exifTime), 'yyyy:MM:dd HH:mm:ss', now);
  return isValid(time) && time.getFullYear() >= FIRST_BELIEVED_YEAR && time <= now
    ? time.toISOString()
    : null;
}
