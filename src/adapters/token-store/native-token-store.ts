import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { TokenStore } from "./token-store";

const TOKEN_KEY = "api-token";

export const nativeTokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY),
  // With the default accessibility, a launch for a location event could not read the token on a locked iPhone.
  writeToken: (token) => setItemAsync(TOKEN_KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
