import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { FileStorage } from "./file-storage";

/** Turns an exception of a synchronous native call into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export function createNativeFileStorage(): FileStorage {
  // The system may purge the cache directory, but not the document directory.
  const rootUri = new Directory(Paths.document, "downloads").uri;

  return {
    getFreeBytes: () => runAsync(() => Paths.availableDiskSpace),
    listFiles: (directoryName) =>
      runAsync(() => {
        const directory = new Directory(rootUri, directoryName);
        return directory.exists ? directory.list().map(({ name }) => `${directoryName}/${name}`) : [];
      }),
    getFileSize: (path) => runAsync(() => new File(rootUri, path).size),
    getFileUri: (path) => Promise.resolve(Paths.join(rootUri, path)),
    getSha256: (path) => new File(rootUri, path).digest("SHA-256"),
    readText: (path) => new File(rootUri, path).text(),
    async appendBytes(path, bytes) {
      const file = new File(rootUri, path);
      if (!file.exists) file.create({ intermediates: true });

      // On iOS, `file.write` with `append` uses an API that raises an uncatchable exception when the disk is full.
      const handle = file.open(FileMode.Append);
      try {
        await handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    deleteFile: (path) =>
      runAsync(() => {
        const file = new File(rootUri, path);
        if (file.exists) file.delete();
      }),
  };
}
