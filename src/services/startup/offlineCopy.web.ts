/** Has the browser keep the app. Each launch looks for a newer one, which runs from the next load on. */
export function keepOfflineCopy(onNewVersion: (reload: () => void) => void): void {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (__DEV__ || !workers) return;
  if (workers.controller) workers.oncontrollerchange = () => onNewVersion(() => window.location.reload());
  // Where a browser forbids it, the app only needs a connection to open.
  workers.register('/sw.js').catch(() => undefined);
}
