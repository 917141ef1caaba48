import type { ShareAdapter } from "@/adapters/share/share-adapter";

/** Shows the text that a phone would pass to its share sheet. */
export const browserShare: ShareAdapter = {
  shareText({ text }) {
    window.alert(text);
    return Promise.resolve();
  },
};
