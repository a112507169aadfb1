/** Makes the app open without a network. */
export function keepForOffline(): void {
  // A phone already holds its whole bundle.
}
