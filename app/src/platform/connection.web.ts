// Not NetInfo: where `navigator.connection` exists it listens to that alone, and misses changes.
export function watchConnection(report: (isConnected: boolean) => void): () => void {
  const listening = new AbortController();
  const update = (): void => {
    report(navigator.onLine);
  };
  addEventListener('online', update, { signal: listening.signal });
  addEventListener('offline', update, { signal: listening.signal });
  update();
  return () => {
    listening.abort();
  };
}
