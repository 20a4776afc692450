// Long enough for the page before a reload to let go.
const WAIT_MS = 2000;

let claimed = false;

/** Only one tab can hold the database. */
export async function claimDevice(): Promise<void> {
  if (claimed) return;
  if (!window.isSecureContext)
    throw new Error('A browser keeps data only for localhost or an https address.');
  await new Promise<void>((granted, refused) => {
    navigator.locks
      .request(
        'database',
        { signal: AbortSignal.timeout(WAIT_MS) },
        () => new Promise<never>(() => granted()),
      )
      .catch(() => refused(new Error('The app is open in another tab. Close that tab, then try again.')));
  });
  claimed = true;
  // Without this the browser may evict the data when space runs low.
  void navigator.storage.persist();
}
