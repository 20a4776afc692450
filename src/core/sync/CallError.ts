/** A call to the backend that failed. The server throws these, and the app gets them back. */
export class CallError extends Error {
  override name = 'CallError';

  constructor(
    /** The HTTP status, or null when no answer came. */
    readonly status: number | null,
    message: string,
  ) {
    super(message);
  }
}

export const failedWith = (error: unknown, status: number | null): boolean =>
  error instanceof CallError && error.status === status;

export const noAnswer = (): CallError =>
  new CallError(null, 'The server did not answer. Check your connection and try again.');

/** Signed out, timed out, history lost and too many calls: none of them is about what was sent. */
const PASSING = [401, 408, 409, 429];

/** The server answered and did not take what was sent, so sending it again at once would not help. */
export const isRefusal = (error: unknown): error is CallError =>
  error instanceof CallError && error.status !== null && !PASSING.includes(error.status);
