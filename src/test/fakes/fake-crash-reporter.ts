export function createFakeCrashReporter() {
  const capturedErrors: unknown[] = [];
  return {
    capturedErrors,
    captureError(error: unknown) {
      capturedErrors.push(error);
    },
  };
}
