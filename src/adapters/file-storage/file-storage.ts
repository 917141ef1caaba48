/** Persistent files. A path is `<directory>/<file name>`, relative to a root that can move between app launches. */
export interface FileStorage {
  getFreeBytes: () => Promise<number>;
  /** The paths of the files in `directory`. Empty if it does not exist. */
  listFiles: (directory: string) => Promise<string[]>;
  /** 0 if the file does not exist. */
  getFileSize: (path: string) => Promise<number>;
  /** For the audio player and image views. Valid only until the process ends, so it must not be persisted. */
  getFileUri: (path: string) => Promise<string>;
  /** Lower-case hexadecimal. */
  getSha256: (path: string) => Promise<string>;
  readText: (path: string) => Promise<string>;
  /** Creates the file and its directory if necessary. The caller may reuse the memory of `bytes` afterwards. */
  appendBytes: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
}
