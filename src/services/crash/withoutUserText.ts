import { CallError } from '@/core/sync/CallError';

const FRAME = /^\s+at .+\d+:\d+\)?$/;

/** An error's type and stack. Its message is left out, since that can quote what the user typed. */
export function withoutUserText(error: unknown, place: string): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const status = error instanceof CallError ? ` ${error.status}` : '';
  const report = new Error(`${name}${status} in ${place}`);
  const frames = stack
    .replace(`: ${message}`, '')
    .split('\n')
    .filter((line) => FRAME.test(line));
  report.stack = [`Error: ${report.message}`, ...frames].join('\n');
  return report;
}
