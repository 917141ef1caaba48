import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { nativeKeepAwake } from "../native-keep-awake";

jest.mock("expo-keep-awake", () => jest.requireActual("@/test/native-modules/expo-keep-awake"));

it("releases a stale lock before it acquires one", async () => {
  const calls: string[] = [];
  jest.mocked(deactivateKeepAwake).mockImplementationOnce(async (tag) => void calls.push(`release ${tag}`));
  jest.mocked(activateKeepAwakeAsync).mockImplementationOnce(async (tag) => void calls.push(`acquire ${tag}`));

  await nativeKeepAwake.setEnabled(true);

  expect(calls).toEqual(["release waytale", "acquire waytale"]);
});

it("only releases the lock when it is disabled", async () => {
  await nativeKeepAwake.setEnabled(false);

  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([["waytale"]]);
});
