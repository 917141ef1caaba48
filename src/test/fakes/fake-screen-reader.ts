export function createFakeScreenReader() {
  const announcedMessages: string[] = [];
  return {
    announcedMessages,
    announceMessage(message: string) {
      announcedMessages.push(message);
    },
  };
}
