import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from "expo-secure-store";
import { nativeTokenStore } from "../native-token-store";

jest.mock("expo-secure-store", () => jest.requireActual("@/test/native-modules/expo-secure-store"));

it("reads the token that it wrote", async () => {
  await nativeTokenStore.writeToken("token-1");

  expect(await nativeTokenStore.readToken()).toBe("token-1");
});

it("reads null after the token is deleted", async () => {
  await nativeTokenStore.writeToken("token-1");

  await nativeTokenStore.deleteToken();

  expect(await nativeTokenStore.readToken()).toBeNull();
});

it("keeps the token readable on a locked phone", async () => {
  await nativeTokenStore.writeToken("token-1");

  expect(setItemAsync).toHaveBeenCalledWith("api-token", "token-1", {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
