export function createFakeKeepAwake() {
  let isEnabled = false;
  return {
    isEnabled: () => isEnabled,
    async setEnabled(value: boolean) {
      isEnabled = value;
    },
  };
}
