export function createFakeHaptics() {
  let signalCount = 0;
  return {
    async signalArrival() {
      signalCount += 1;
    },
    getSignalCount: () => signalCount,
  };
}
