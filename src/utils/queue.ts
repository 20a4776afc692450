export type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after another, whether or not the earlier ones failed. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
