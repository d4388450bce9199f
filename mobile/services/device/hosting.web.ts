/** The web build always talks to the server that served it. */
export const builtInServerUrl: string | null = window.location.origin;

export function keepAppForOffline(): void {
  // Service workers exist only under HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/app/service-worker.js').catch(() => {});
}
