import { hash } from "node:crypto";

export function createFakeFileStorage() {
  const contentsByPath = new Map<string, Buffer>();
  let rootUri = "file:///documents";
  let freeBytes = 8_000_000_000;

  function readFile(path: string) {
    const content = contentsByPath.get(path);
    if (!content) throw new Error(`path ${path} does not exist`);
    return content;
  }

  return {
    contentsByPath,
    getFreeBytes: async () => freeBytes,
    listFiles: async (directory: string) =>
      [...contentsByPath.keys()].filter((path) => path.startsWith(`${directory}/`)),
    getFileSize: async (path: string) => contentsByPath.get(path)?.length ?? 0,
    getFileUri: async (path: string) => `${rootUri}/${path}`,
    getSha256: async (path: string) => hash("sha256", readFile(path)),
    readText: async (path: string) => readFile(path).toString(),
    async appendBytes(path: string, bytes: Uint8Array) {
      if (bytes.length > freeBytes) throw new Error("No space left on device");
      freeBytes -= bytes.length;
      contentsByPath.set(path, Buffer.concat([contentsByPath.get(path) ?? Buffer.alloc(0), bytes]));
    },
    async deleteFile(path: string) {
      freeBytes += contentsByPath.get(path)?.length ?? 0;
      contentsByPath.delete(path);
    },
    /** Reads a file as the audio player would. Throws for a remote URL or an outdated URI. */
    readUri: (uri: string) => readFile(uri.replace(`${rootUri}/`, "")).toString(),
    setFreeBytes(byteCount: number) {
      freeBytes = byteCount;
    },
    setRootUri(uri: string) {
      rootUri = uri;
    },
  };
}
