/** A phone holds the whole app already. */
export function keepOfflineCopy(_onNewVersion: (reload: () => void) => void): void {}
