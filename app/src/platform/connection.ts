import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has a network, now and on each change. Returns its stop. */
export function watchConnection(report: (isConnected: boolean) => void): () => void {
  // Our own requests tell more than NetInfo's probe, which would also call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    report(isConnected !== false);
  });
}
