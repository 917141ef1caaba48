import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { nativeKeepAwake } from "../native-keep-awake";

jest.mock("expo-keep-awake", () => jest.requireActual("@/test/native-modules/expo-keep-awake"));

it("releases the same lock that it acquired", async () => {
  await nativeKeepAwake.setEnabled(true);

  await nativeKeepAwake.setEnabled(false);

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([["waytale"]]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([["waytale"]]);
});
