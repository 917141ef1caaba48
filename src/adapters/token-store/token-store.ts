/** Encrypted storage for the API token. */
export interface TokenStore {
  /** Null means that nothing is stored. Rejects while the storage is locked. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
