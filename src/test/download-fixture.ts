import { createHash } from "node:crypto";
import type { Area } from "@/api/types";
import { createServices } from "@/app/create-services";
import { buildArea } from "./builders/catalog";
import { createFakeAdapters, type FakeAdapters } from "./create-fake-adapters";
import { servePackages } from "./fake-api/serve-packages";

export const NEWER_VERSION = "2027-02-01T00:00:00.000Z";

/** Deterministic bytes without repetition, so that a misplaced range changes the checksum. */
export function buildBytes(byteCount: number, seed = "audio") {
  return createHash("shake256", { outputLength: byteCount }).update(seed).digest();
}

/** The area with a Chinese name and Chinese narration. */
export function translateArea(area: Area): Area {
  const tracks = area.tracks.map((track) => ({ ...track, language: "zh", title: "讲解", durationSec: 45 }));
  return { ...area, language: "zh", name: "摩纳哥岩", tracks };
}

/** A response body that delivers `bytes`, and then fails or stays silent. */
export function createInterruptedBody(bytes: Uint8Array, ending: "error" | "stall" = "error") {
  return new ReadableStream({
    start: (controller) => (bytes.length > 0 ? controller.enqueue(bytes) : undefined),
    pull: (controller) => (ending === "error" ? controller.error(new Error("Connection reset")) : undefined),
  });
}

/** Starts the services on adapters that reject every call, and deliver no event, after `killProcess`. */
async function startProcess(adapters: FakeAdapters) {
  let isAlive = true;

  function guardAdapter(adapter: object) {
    const guardMethod = (name: string, method) =>
      name === "subscribe"
        ? (listener) => method((event) => isAlive && listener(event))
        : (...values) => (isAlive ? method(...values) : Promise.reject(new Error("The process was killed")));
    return Object.fromEntries(Object.entries(adapter).map(([name, method]) => [name, guardMethod(name, method)]));
  }

  const services = await createServices({
    ...adapters,
    crashReporter: { captureError: (error) => isAlive && adapters.crashReporter.captureError(error) },
    fileStorage: guardAdapter(adapters.fileStorage),
    network: guardAdapter(adapters.network),
    openSqlConnection: async () => guardAdapter(await adapters.openSqlConnection()),
  });
  return { services, killProcess: () => (isAlive = false) };
}

/** A fresh install whose API serves the packages of `area`. */
export async function createDownloadFixture(area = buildArea(), options: Parameters<typeof servePackages>[2] = {}) {
  const adapters = createFakeAdapters();
  const server = servePackages(adapters.network, area, options);
  let currentProcess = await startProcess(adapters);

  /** Calls `interrupt`, once, for the range in which the package's byte `offset` is sent. */
  function interruptAtOffset(offset: number, interrupt: (prefix: Buffer) => ReadableStream | Promise<never>) {
    let sentBytes = 0;
    server.setBodyFactory((bytes) => {
      sentBytes += bytes.length;
      if (sentBytes <= offset) return bytes;
      server.setBodyFactory((laterBytes) => laterBytes);
      return interrupt(bytes.subarray(0, bytes.length - (sentBytes - offset)));
    });
  }

  return {
    adapters,
    area,
    server,
    services: currentProcess.services,
    /** Kills the running services and returns new ones. */
    async restartApp() {
      currentProcess.killProcess();
      currentProcess = await startProcess(adapters);
      return currentProcess.services;
    },
    disconnectAtOffset(offset: number) {
      interruptAtOffset(offset, (prefix) => {
        adapters.network.setCondition("offline");
        return createInterruptedBody(prefix);
      });
    },
    /** Resolves when the request for the range at `offset` has arrived. That request is never answered. */
    blockAtOffset(offset: number) {
      return new Promise<void>((resolve) => interruptAtOffset(offset, () => new Promise(() => resolve())));
    },
    async readTrackAudio(trackId: string, language = "en") {
      const { mediaUrl } = await currentProcess.services.catalog.getTrackPlayback(trackId, language);
      return adapters.fileStorage.readUri(mediaUrl);
    },
    hasFile: (content: Buffer) =>
      [...adapters.fileStorage.contentsByPath.values()].some((file) => file.equals(content)),
  };
}
