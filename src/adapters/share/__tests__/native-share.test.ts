import { Share } from "react-native";
import { nativeShare } from "../native-share";

it("gives the share sheet the text, with its title for both platforms", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

  await nativeShare.shareText({ title: "Spring drive", text: "Day 1" });

  expect(share).toHaveBeenCalledWith({ title: "Spring drive", message: "Day 1" }, { subject: "Spring drive" });
});
