import type { SharedText } from "@/adapters/share/share-adapter";

export function createFakeShare() {
  const sharedTexts: SharedText[] = [];
  return {
    sharedTexts,
    async shareText(content: SharedText) {
      sharedTexts.push(content);
    },
  };
}
