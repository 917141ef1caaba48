import { hash } from "node:crypto";
import { storeMediaFile } from "../../src/modules/media/media-store.ts";
import { publishCatalog } from "../../src/publishing/catalog-store/publish-catalog.ts";
import { createMetricGrid, ORIGIN } from "./metric-grid.ts";

const mediaFilesByName = new Map();

/** Returns the file's name. `publishRecords` stores its content. */
function buildMediaFile(content, extension) {
  const fileName = `${hash("sha256", content).slice(0, 32)}.${extension}`;
  mediaFilesByName.set(fileName, { content, extension });
  return fileName;
}

function buildImage() {
  return { imageFile: buildMediaFile("image", "jpg"), thumbnailFile: buildMediaFile("thumbnail", "jpg") };
}

/** The audio file holds the text `Audio: <transcript>`. */
export function buildNarration(transcript, overrides = {}) {
  const audioFile = buildMediaFile(`Audio: ${transcript}`, "m4a");
  return { audioFile, durationSec: 60, transcript, cues: [], credit: null, ...overrides };
}

export function buildTrack(text, overrides = {}) {
  return { title: { en: text }, isPreview: false, narrations: { en: buildNarration(`About ${text}`) }, ...overrides };
}

export function buildVideo({ id = "overview", ...overrides } = {}) {
  const files = { videoFile: buildMediaFile(`Video: ${id}`, "mp4"), posterFile: buildMediaFile("poster", "jpg") };
  return { id, title: { en: id }, isPreview: false, durationSec: 90, ...files, ...overrides };
}

export function buildSpot({ id = "gate", ...overrides } = {}) {
  const optionalFields = { hallName: null, exhibitNumber: null, videoId: null };
  const media = { image: buildImage(), track: buildTrack(id) };
  return { id, name: { en: id }, ...ORIGIN, triggerRadiusM: 30, ...optionalFields, ...media, ...overrides };
}

export function buildFacility(overrides = {}) {
  return { id: "toilet", kind: "toilet", name: { en: "Toilets" }, ...ORIGIN, isCustomersOnly: false, ...overrides };
}

/** A 400 m square around `center`, with the free spot `gate` and the paid spot `palace`. */
export function buildArea({ id = "old-town", center = ORIGIN, ...overrides } = {}) {
  return {
    id,
    type: "scenic",
    name: { en: id },
    cityId: "monaco",
    countryCode: "MC",
    center,
    boundary: createMetricGrid(center).parseGridPoints("-200,-200 200,-200 200,200 -200,200"),
    defaultLanguage: "en",
    popularity: 50,
    freeSpotCount: 1,
    visitDurationMin: 90,
    bestVisitTime: "any",
    visitorNote: null,
    cover: buildImage(),
    mapOverlay: { swLat: 43, swLng: 7, neLat: 44, neLng: 8, imageFile: buildMediaFile("overlay", "jpg"), credit: null },
    pathNetworkFile: buildMediaFile('{"nodes":[],"ways":[]}', "json"),
    introTrack: buildTrack("intro"),
    spots: [buildSpot({ id: "gate" }), buildSpot({ id: "palace" })],
    facilities: [],
    routes: [],
    videos: [],
    ...overrides,
  };
}

export function buildGuide(id, trackOverrides = {}) {
  return { id, image: buildImage(), track: buildTrack(id, trackOverrides) };
}

export function buildCity(overrides = {}) {
  const identity = { id: "monaco", name: { en: "Monaco", zh: "摩纳哥" }, countryCode: "MC", center: ORIGIN };
  return {
    ...identity,
    defaultLanguage: "en",
    popularity: 50,
    cover: buildImage(),
    guides: [],
    videos: [],
    ...overrides,
  };
}

export function buildDriveStory({ id = "corniche", ...overrides } = {}) {
  const trigger = { anchor: ORIGIN, radiusM: 2000, regionCode: "MC" };
  const media = { image: buildImage(), track: buildTrack(id) };
  return { id, category: "story", defaultLanguage: "en", ...trigger, ...media, ...overrides };
}

export function buildPlace({ id = "bistro", ...overrides } = {}) {
  const optionalFields = { cuisine: null, stars: null, openingHours: null, note: null, credit: null };
  return { id, kind: "food", name: { en: id }, ...ORIGIN, ...optionalFields, ...overrides };
}

export function buildPlan({ id = "pass-7-day", ...overrides } = {}) {
  const terms = { kind: "member", durationDays: 7, price: 7.99, currency: "USD" };
  return { id, name: { en: id }, description: { en: "Every guide" }, ...terms, ...overrides };
}

/** Stores the media of built records and publishes them. `cities` defaults to Monaco, the city of `buildArea`. */
export async function publishRecords(storage, overrides) {
  const emptyRecords = { areas: [], driveStoryCollections: [], placeCollections: [], plans: null };
  const records = { cities: [buildCity()], ...emptyRecords, ...overrides };

  const recordsJson = JSON.stringify(records);
  for (const [fileName, { content, extension }] of mediaFilesByName) {
    if (recordsJson.includes(fileName)) await storeMediaFile(storage.dataDirectory, content, extension);
  }
  return publishCatalog(storage, records);
}
