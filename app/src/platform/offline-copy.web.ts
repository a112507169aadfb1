export function keepForOffline(): void {
  if (__DEV__ || !isSecureContext) return;
  navigator.serviceWorker.register('/app/service-worker.js').catch((error: unknown) => {
    console.warn('The app will not open offline', error);
  });
}
