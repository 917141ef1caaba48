import type { TokenStore } from "@/adapters/token-store/token-store";

const STORAGE_KEY = "token";

export const browserTokenStore: TokenStore = {
  readToken: () => Promise.resolve(localStorage.getItem(STORAGE_KEY)),
  writeToken(token) {
    localStorage.setItem(STORAGE_KEY, token);
    return Promise.resolve();
  },
  deleteToken() {
    localStorage.removeItem(STORAGE_KEY);
    return Promise.resolve();
  },
};
