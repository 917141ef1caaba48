import type { FileStorage } from "@/adapters/file-storage/file-storage";
import { BYTES_PER_MEGABYTE } from "@/constants/units";
import type { Simulation } from "../simulation/simulation";

function openCache(): Promise<Cache> {
  return caches.open("downloads");
}

/** A missing file reads as empty. */
async function readBlob(path: string): Promise<Blob> {
  const cache = await openCache();
  const response = await cache.match(`/${path}`);
  return response ? response.blob() : new Blob();
}

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export function createBrowserFileStorage(simulation: Simulation): FileStorage {
  const objectUrlsByPath = new Map<string, string>();

  return {
    getFreeBytes: () => Promise.resolve(simulation.getState().freeSpaceMb * BYTES_PER_MEGABYTE),
    async listFiles(directory) {
      const cache = await openCache();
      const paths = (await cache.keys()).map((request) => new URL(request.url).pathname.slice(1));
      return paths.filter((path) => path.startsWith(`${directory}/`));
    },
    getFileSize: async (path) => (await readBlob(path)).size,
    async getFileUri(path) {
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(await readBlob(path));
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },
    async getSha256(path) {
      const blob = await readBlob(path);
      const digest = await crypto.subtle.digest("SHA-256", await blob.arrayBuffer());
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
    },
    readText: async (path) => (await readBlob(path)).text(),
    async appendBytes(path, bytes) {
      const cache = await openCache();
      await cache.put(`/${path}`, new Response(new Blob([await readBlob(path), bytes])));
    },
    async deleteFile(path) {
      const cache = await openCache();
      await cache.delete(`/${path}`);
      const objectUrl = objectUrlsByPath.get(path);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrlsByPath.delete(path);
    },
  };
}
