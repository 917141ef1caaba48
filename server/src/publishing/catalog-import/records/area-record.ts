import assert from "node:assert";
import { getBounds } from "../../../geo/bounds.ts";
import { storeMediaFile } from "../../../modules/media/media-store.ts";
import type { Position } from "../../../schemas/position.ts";
import type { AreaRecord, RouteRecord, SpotRecord } from "../../catalog-records.ts";
import { serializePathNetwork, type PathNetwork } from "../../path-network/path-network.ts";
import type { AreaDefinition } from "../definitions/area-definition.ts";
import { resolveOptionalText, resolveText } from "../definitions/common-fields.ts";
import { storeImage } from "../media/conversion-cache.ts";
import type { AreaSource } from "../sources/content-sources.ts";
import { buildImageRecord, buildTrackRecord, buildVideoRecord, type MediaContext } from "./media-records.ts";

function getBoundsCenter(ring: Position[]): Position {
  const { swLat, swLng, neLat, neLng } = getBounds(ring);
  return { lat: (swLat + neLat) / 2, lng: (swLng + neLng) / 2 };
}

function storePathNetwork(dataDirectory: string, network: PathNetwork): Promise<string> {
  return storeMediaFile(dataDirectory, JSON.stringify(serializePathNetwork(network)), "json");
}

async function buildSpotRecord(spot: AreaDefinition["spots"][number], context: MediaContext): Promise<SpotRecord> {
  const { id, name, lat, lng, triggerRadiusM, isPreview } = spot;
  const { defaultLanguage } = context.definition;
  return {
    id,
    name: resolveText(name, defaultLanguage),
    lat,
    lng,
    triggerRadiusM,
    hallName: resolveOptionalText(spot.hallName, defaultLanguage),
    exhibitNumber: spot.exhibitNumber ?? null,
    videoId: spot.videoId ?? null,
    image: await buildImageRecord(id, context),
    track: await buildTrackRecord({ id, title: name, isPreview }, context),
  };
}

function buildRouteRecords({ routes, defaultLanguage }: AreaDefinition, source: AreaSource): RouteRecord[] {
  return routes.map(({ id, name, audience, durationMin, spotIds }) => {
    const line = source.routeLinesById.get(id);
    assert(line, `Validated area has no line for route "${id}"`);
    return { id, name: resolveText(name, defaultLanguage), audience, durationMin, spotIds, ...line };
  });
}

export async function buildAreaRecord(source: AreaSource, dataDirectory: string): Promise<AreaRecord> {
  const { definition } = source.file;
  const { boundary, paths, overlay } = source.map;
  assert(definition && boundary, `${source.file.path} must be validated first`);
  const { defaultLanguage } = definition;
  const context = { dataDirectory, media: source.media, definition };
  const intro = { id: "intro", title: definition.intro?.title ?? definition.name, isPreview: false };

  return {
    id: definition.id,
    type: definition.type,
    name: resolveText(definition.name, defaultLanguage),
    cityId: definition.cityId,
    countryCode: definition.countryCode,
    center: definition.center ?? getBoundsCenter(boundary.ring),
    boundary: boundary.ring,
    defaultLanguage,
    popularity: definition.popularity,
    freeSpotCount: definition.freeSpotCount,
    visitDurationMin: definition.visitDurationMin,
    bestVisitTime: definition.bestVisitTime,
    visitorNote: resolveOptionalText(definition.visitorNote, defaultLanguage),
    cover: await buildImageRecord("cover", context),
    mapOverlay: overlay
      ? {
          ...overlay.bounds,
          imageFile: await storeImage(dataDirectory, overlay.imagePath, "overlay"),
          credit: definition.mapCredit ?? null,
        }
      : null,
    pathNetworkFile: paths ? await storePathNetwork(dataDirectory, paths.network) : null,
    introTrack: await buildTrackRecord(intro, context),
    spots: await Array.fromAsync(definition.spots, (spot) => buildSpotRecord(spot, context)),
    facilities: definition.facilities.map(({ name, ...facility }) => ({
      ...facility,
      name: resolveOptionalText(name, defaultLanguage),
    })),
    routes: buildRouteRecords(definition, source),
    videos: await Array.fromAsync(definition.videos, (video) => buildVideoRecord(video, context)),
  };
}
