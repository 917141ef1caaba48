import { getBounds } from "../../geo/bounds.ts";
import { INTERFACE_LANGUAGES, localizeText, type LocalizedText } from "../../localized-text.ts";
import { toAreaSummary } from "../../modules/areas/responses.ts";
import type { Area } from "../../modules/areas/schemas.ts";
import type { AreaListing, PublishedTrack } from "../../modules/catalog/listings.ts";
import { getMediaUrl } from "../../modules/media/media-store.ts";
import { getImageUrls } from "../../modules/media/responses.ts";
import { toUnsignedTrackPlayback } from "../../modules/tracks/responses.ts";
import { toVideo } from "../../modules/videos/responses.ts";
import type { AreaRecord, FacilityRecord } from "../catalog-records.ts";
import type { AreaContent } from "../packaging/area-packages.ts";
import { toPublishedTrack, toPublishedVideo, toTrackListing } from "./recordings.ts";
import type { RecordingOwner, Recordings } from "./recordings.ts";

/** Everything that an area's responses and packages are derived from. */
export interface ResolvedArea {
  record: AreaRecord;
  cityName: LocalizedText;
  osmFacilities: FacilityRecord[];
}

type Localize = (text: LocalizedText) => string;

export function getAreaOwnerId(areaId: string): string {
  return `area.${areaId}`;
}

function getOwner({ id, defaultLanguage }: AreaRecord): RecordingOwner {
  return { ownerId: getAreaOwnerId(id), areaId: id, defaultLanguage };
}

function getRecordingId(record: AreaRecord, localId: string): string {
  return `${getAreaOwnerId(record.id)}.${localId}`;
}

function getIntroTrack(record: AreaRecord): PublishedTrack {
  return { ...toPublishedTrack(record.introTrack, getRecordingId(record, "intro"), getOwner(record)), isFree: true };
}

export function getAreaRecordings(record: AreaRecord): Recordings {
  const owner = getOwner(record);
  const spotTracks = record.spots.map((spot, index) => ({
    ...toPublishedTrack(spot.track, getRecordingId(record, spot.id), owner),
    isFree: spot.track.isPreview || index < record.freeSpotCount,
  }));
  const videos = record.videos.map((video) => toPublishedVideo(video, owner));
  return { ownerId: owner.ownerId, tracks: [getIntroTrack(record), ...spotTracks], videos };
}

function listNarrationLanguages({ introTrack, spots }: AreaRecord): string[] {
  const tracks = [introTrack, ...spots.map((spot) => spot.track)];
  return [...new Set(tracks.flatMap((track) => Object.keys(track.narrations)))].sort();
}

export function toAreaListing({ record, cityName }: ResolvedArea, updatedAt: Date): AreaListing {
  const nameLanguages = INTERFACE_LANGUAGES.filter((language) => language in record.name);
  return {
    id: record.id,
    type: record.type,
    name: record.name,
    cityId: record.cityId,
    cityName,
    countryCode: record.countryCode,
    center: record.center,
    bounds: getBounds(record.boundary),
    defaultLanguage: record.defaultLanguage,
    languages: [...new Set([record.defaultLanguage, ...nameLanguages, ...listNarrationLanguages(record)])],
    popularity: record.popularity,
    spotCount: record.spots.length,
    freeSpotCount: Math.min(record.freeSpotCount, record.spots.length),
    visitDurationMin: record.visitDurationMin,
    bestVisitTime: record.bestVisitTime,
    cover: record.cover,
    introTrack: toTrackListing(getIntroTrack(record)),
    updatedAt: updatedAt.toISOString(),
  };
}

function renderSpots(record: AreaRecord, localize: Localize): Area["spots"] {
  return record.spots.map((spot, index) => ({
    id: `${record.id}.${spot.id}`,
    areaId: record.id,
    name: localize(spot.name),
    lat: spot.lat,
    lng: spot.lng,
    triggerRadiusM: spot.triggerRadiusM,
    order: index + 1,
    hallName: spot.hallName && localize(spot.hallName),
    exhibitNumber: spot.exhibitNumber,
    audioId: getRecordingId(record, spot.id),
    ...getImageUrls(spot.image),
    videoId: spot.videoId && getRecordingId(record, spot.videoId),
  }));
}

function renderFacilities({ record, osmFacilities }: ResolvedArea, localize: Localize): Area["facilities"] {
  const renderFacility = (facility: FacilityRecord, source: "catalog" | "osm"): Area["facilities"][number] => ({
    ...facility,
    id: `${record.id}.${facility.id}`,
    areaId: record.id,
    name: facility.name && localize(facility.name),
    source,
  });
  return [
    ...record.facilities.map((facility) => renderFacility(facility, "catalog")),
    ...osmFacilities.map((facility) => renderFacility(facility, "osm")),
  ];
}

function renderRoutes(record: AreaRecord, localize: Localize): Area["routes"] {
  return record.routes.map((route) => ({
    ...route,
    id: `${record.id}.${route.id}`,
    areaId: record.id,
    name: localize(route.name),
    spotIds: route.spotIds.map((spotId) => `${record.id}.${spotId}`),
  }));
}

function renderMapOverlay({ mapOverlay }: AreaRecord): Area["mapOverlay"] {
  if (!mapOverlay) return null;
  const { imageFile, ...overlay } = mapOverlay;
  return { ...overlay, imageUrl: getMediaUrl(imageFile) };
}

/** Returns the area in each of its languages. */
export function renderAreaContents(resolvedArea: ResolvedArea, updatedAt: Date): AreaContent[] {
  const { record, cityName } = resolvedArea;
  const listing = toAreaListing(resolvedArea, updatedAt);
  const { tracks, videos } = getAreaRecordings(record);

  return listing.languages.map((language) => {
    const localize: Localize = (text) => localizeText(text, language, record.defaultLanguage);
    const playbacks = tracks.map((track) => toUnsignedTrackPlayback(track, language));
    const area = {
      ...toAreaSummary(listing, language),
      names: [...new Set([...Object.values(record.name).sort(), ...Object.values(cityName).sort()])],
      language,
      defaultLanguage: record.defaultLanguage,
      narrationLanguages: listNarrationLanguages(record),
      visitorNote: record.visitorNote && localize(record.visitorNote),
      boundary: record.boundary,
      introAudioId: listing.introTrack.id,
      mapOverlay: renderMapOverlay(record),
      pathNetworkUrl: record.pathNetworkFile && getMediaUrl(record.pathNetworkFile),
      spots: renderSpots(record, localize),
      facilities: renderFacilities(resolvedArea, localize),
      routes: renderRoutes(record, localize),
      tracks: playbacks.map((playback) => playback.track),
      videos: videos.map((video) => toVideo(video, language)),
    };
    return { area, playbacks };
  });
}
