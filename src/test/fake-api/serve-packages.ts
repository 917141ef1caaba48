import { hash } from "node:crypto";
import type { Area, TrackPlayback } from "@/api/types";
import { buildTrackPlayback } from "../builders/catalog";
import type { FakeNetwork } from "../fakes/fake-network";

/** Turns the bytes of a range into the response's body. A test replaces it to delay, cut or corrupt them. */
type BodyFactory = (bytes: Buffer<ArrayBuffer>) => Promise<BodyInit> | BodyInit;

interface PublishOptions {
  /** Content by media URL. Any other file holds the text "Content of <URL>". */
  files?: Record<string, string | Buffer>;
  /** The area in its other languages. */
  translations?: Area[];
  /** The text of every track in the package. */
  narration?: Pick<TrackPlayback, "transcript" | "cues">;
}

const TAR_BLOCK_BYTES = 512;

function parseRange(request: Request, fileBytes: number) {
  const [start = 0, last = Infinity] = request.headers.get("Range")?.match(/\d+/g)?.map(Number) ?? [];
  const end = Math.min(last + 1, fileBytes);
  return { start, end, init: { status: 206, headers: { "Content-Range": `bytes ${start}-${end - 1}/${fileBytes}` } } };
}

/** English audio is at /media/<track id>.m4a, and Chinese audio at /media/<track id>-zh.m4a. */
function buildPlaybacks(area: Area) {
  return area.tracks.map((track) =>
    buildTrackPlayback(track, track.language === "en" ? {} : { mediaUrl: `/media/${track.id}-${track.language}.m4a` }),
  );
}

/** Has the layout of a tar archive, with empty headers. */
function buildPackage(area: Area, access: string, { files = {}, narration }: PublishOptions) {
  const playbacks = buildPlaybacks(area)
    .filter(({ track }) => track.isFree || access === "full")
    .map((playback) => ({ ...playback, ...narration }));
  const mediaUrls = [
    ...[area.coverUrl, area.thumbnailUrl, area.mapOverlay?.imageUrl, area.pathNetworkUrl].filter(
      (url) => typeof url === "string",
    ),
    ...area.spots.flatMap((spot) => [spot.imageUrl, spot.thumbnailUrl]),
    ...playbacks.map((playback) => playback.mediaUrl),
  ];
  const contentsByName = new Map<string, string | Buffer>([
    ["area.json", JSON.stringify(area)],
    ["tracks.json", JSON.stringify(playbacks)],
    ...mediaUrls.map((url) => [url.slice(1), files[url] ?? `Content of ${url}`] as const),
  ]);

  const blocks = [];
  const entries = [];
  let packageBytes = 0;
  for (const [name, content] of contentsByName) {
    const size = Buffer.byteLength(content);
    const block = Buffer.alloc((1 + Math.ceil(size / TAR_BLOCK_BYTES)) * TAR_BLOCK_BYTES);
    Buffer.from(content).copy(block, TAR_BLOCK_BYTES);
    entries.push({ name, offset: packageBytes + TAR_BLOCK_BYTES, size, sha256: hash("sha256", content) });
    blocks.push(block);
    packageBytes += block.length;
  }

  const etag = `"${hash("sha256", JSON.stringify(entries))}"`;
  const identity = { areaId: area.id, language: area.language, access, version: area.updatedAt };
  return { archive: Buffer.concat(blocks), manifest: { ...identity, etag, packageBytes, entries } };
}

/** Makes the fake API answer range requests for any media URL with the text "Content of <URL>". */
export function serveMediaFiles(network: FakeNetwork) {
  network.addRoute("GET", "/media/*", ({ request }) => {
    const content = Buffer.from(`Content of ${new URL(request.url).pathname}`);
    const { start, end, init } = parseRange(request, content.length);
    return new Response(content.subarray(start, end), init);
  });
}

/** Makes the fake API answer for `initialArea`, its tracks, and its free and full packages. */
export function servePackages(network: FakeNetwork, initialArea: Area, initialOptions: PublishOptions = {}) {
  let createBody: BodyFactory = (bytes) => bytes;
  let requestedBytes = 0;

  function publishArea(area: Area, { translations = [], ...contents }: PublishOptions = {}) {
    const packagesByKey = new Map<string, ReturnType<typeof buildPackage>>();
    const getArea = (language?: string) =>
      translations.find((translation) => translation.language === language) ?? area;

    function getPackage({ language, access = "free" }: Record<string, string>) {
      const key = `${language}/${access}`;
      const builtPackage = packagesByKey.get(key) ?? buildPackage(getArea(language), access, contents);
      packagesByKey.set(key, builtPackage);
      return builtPackage;
    }

    network.addRoute("GET", `/areas/${area.id}`, ({ query }) => getArea(query.language));
    for (const [index, { id }] of area.tracks.entries()) {
      network.addRoute("GET", `/tracks/${id}/playback`, ({ query }) => buildPlaybacks(getArea(query.language))[index]);
    }
    network.addRoute("GET", `/areas/${area.id}/package/manifest`, ({ query }) => getPackage(query).manifest);
    network.addRoute("GET", `/areas/${area.id}/package`, async ({ query, request }) => {
      const { archive, manifest } = getPackage(query);
      if (request.headers.get("If-Range") !== manifest.etag) {
        return new Response(archive, { headers: { "Content-Type": "application/x-tar" } });
      }
      const { start, end, init } = parseRange(request, archive.length);
      requestedBytes += end - start;
      return new Response(await createBody(archive.subarray(start, end)), init);
    });
    return getPackage({ language: area.language, access: "free" }).manifest;
  }

  return {
    freeManifest: publishArea(initialArea, initialOptions),
    /** Replaces the served version. */
    publishArea,
    setBodyFactory(factory: BodyFactory) {
      createBody = factory;
    },
    /** Returns the size of the ranges requested since the previous call. */
    takeRequestedBytes() {
      const byteCount = requestedBytes;
      requestedBytes = 0;
      return byteCount;
    },
  };
}
