export function createFakeScreenReader() {
  const announcedMessages: string[] = [];
  return {
    announcedMessages,
    isRunning: async () => false,
    moveFocus: () => () => undefined,
    announceMessage(message: string) {
      announcedMessages.push(message);
    },
  };
}
