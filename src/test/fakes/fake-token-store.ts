export function createFakeTokenStore() {
  let storedToken: string | null = null;
  let isLocked = false;
  return {
    async readToken() {
      if (isLocked) throw new Error("The token store is locked");
      return storedToken;
    },
    async writeToken(token: string) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
    setLocked(value: boolean) {
      isLocked = value;
    },
  };
}
