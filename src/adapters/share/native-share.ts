import { Share } from "react-native";
import type { ShareAdapter } from "./share-adapter";

export const nativeShare: ShareAdapter = {
  async shareText({ title, text }) {
    // Android reads `title`, and iOS reads `subject`.
    await Share.share({ title, message: text }, { subject: title });
  },
};
