import { AccessibilityInfo } from "react-native";
import { nativeScreenReader } from "../native-screen-reader";

it("queues an announcement behind the screen reader's current speech", () => {
  nativeScreenReader.announceMessage("Weak GPS signal");

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith("Weak GPS signal", {
    queue: true,
  });
});
