import { computeDestinationPoint } from "geolib";
import type { Area, AudioTrack, Facility, Route, Spot, TrackPlayback } from "@/api/types";
import { MEAN_EARTH_RADIUS_M } from "@/domain/geo/distance";
import type { Position } from "@/domain/geo/position";

export const AREA_CENTER = { lat: 43.731, lng: 7.423 };

/** The position `distanceM` from `origin`, to the east by default. */
export function offsetPosition(origin: Position, distanceM: number, bearingDeg = 90): Position {
  const { latitude, longitude } = computeDestinationPoint(origin, distanceM, bearingDeg, MEAN_EARTH_RADIUS_M);
  return { lat: latitude, lng: longitude };
}

export function buildTrack(overrides: Partial<AudioTrack> = {}): AudioTrack {
  return {
    id: "track-1",
    title: "Spot 1",
    durationSec: 60,
    language: "en",
    isPreview: false,
    isFree: true,
    credit: null,
    ...overrides,
  };
}

/** Spot N is named "Spot N", plays "track-N" and lies (N - 1) × 100 m east of `AREA_CENTER`. */
export function buildSpot(overrides: Partial<Spot> = {}): Spot {
  const order = overrides.order ?? 1;
  return {
    id: `spot-${order}`,
    areaId: "le-rocher",
    name: `Spot ${order}`,
    ...offsetPosition(AREA_CENTER, (order - 1) * 100),
    triggerRadiusM: 30,
    order,
    hallName: null,
    exhibitNumber: null,
    audioId: `track-${order}`,
    imageUrl: `/media/spot-${order}.jpg`,
    thumbnailUrl: `/media/spot-${order}-thumbnail.jpg`,
    videoId: null,
    ...overrides,
  };
}

export function buildSpots(spotCount: number): Spot[] {
  return Array.from({ length: spotCount }, (_, index) => buildSpot({ order: index + 1 }));
}

export function buildFacility(overrides: Partial<Facility> = {}): Facility {
  return {
    id: "facility-1",
    areaId: "le-rocher",
    kind: "toilet",
    name: "Garden toilets",
    ...offsetPosition(AREA_CENTER, 100, 0),
    source: "catalog",
    isCustomersOnly: false,
    ...overrides,
  };
}

export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    id: "route-1",
    areaId: "le-rocher",
    name: "The highlights",
    audience: "general",
    durationMin: 45,
    distanceM: 200,
    hasSteps: false,
    spotIds: ["spot-1", "spot-2", "spot-3"],
    path: [AREA_CENTER, offsetPosition(AREA_CENTER, 200)],
    ...overrides,
  };
}

/** Has 4 spots by default, 3 of them free. `tracks` and `spotCount` follow from `spots` and `freeSpotCount`. */
export function buildArea(overrides: Partial<Area> = {}): Area {
  const { spots = buildSpots(4), freeSpotCount = 3, name = "Le Rocher" } = overrides;
  const introTrack = buildTrack({ id: "track-intro", title: "Welcome to the Rock" });
  const spotTracks = spots.map((spot) =>
    buildTrack({ id: spot.audioId, title: spot.name, isFree: spot.order <= freeSpotCount }),
  );
  const bounds = { swLat: 43.722, swLng: 7.41, neLat: 43.74, neLng: 7.436 };
  return {
    id: "le-rocher",
    type: "scenic",
    name,
    names: [name],
    cityId: "monaco",
    cityName: "Monaco",
    countryCode: "MC",
    center: AREA_CENTER,
    bounds,
    boundary: [
      { lat: bounds.swLat, lng: bounds.swLng },
      { lat: bounds.swLat, lng: bounds.neLng },
      { lat: bounds.neLat, lng: bounds.neLng },
      { lat: bounds.neLat, lng: bounds.swLng },
    ],
    coverUrl: "/media/cover.jpg",
    thumbnailUrl: "/media/cover-thumbnail.jpg",
    spotCount: spots.length,
    freeSpotCount,
    visitDurationMin: 90,
    bestVisitTime: "morning",
    introTrack,
    introAudioId: introTrack.id,
    updatedAt: "2027-01-01T00:00:00.000Z",
    language: "en",
    defaultLanguage: "en",
    narrationLanguages: ["en"],
    visitorNote: null,
    mapOverlay: { ...bounds, imageUrl: "/media/overlay.jpg", credit: null },
    pathNetworkUrl: null,
    packageBytes: 4_200_000,
    freePackageBytes: 2_100_000,
    spots,
    facilities: [],
    routes: [],
    tracks: [introTrack, ...spotTracks],
    videos: [],
    ...overrides,
  };
}

export function buildTrackPlayback(track: AudioTrack, overrides: Partial<TrackPlayback> = {}): TrackPlayback {
  return {
    track,
    mediaUrl: `/media/${track.id}.m4a`,
    expiresAt: null,
    transcript: `The story of ${track.title}.`,
    cues: [],
    ...overrides,
  };
}
