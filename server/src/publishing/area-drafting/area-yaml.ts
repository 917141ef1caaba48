import { Document } from "yaml";
import { OSM_CREDIT } from "../../modules/nearby/responses.ts";
import type { AreaDraft } from "./build-area-draft.ts";
import type { DraftFacility } from "./draft-facilities.ts";
import { describeRoute } from "./draft-report.ts";

const FREE_SPOT_COUNT = 3;
const DEFAULT_VISIT_DURATION_MIN = 60;

function describeFacilitySource({ feature }: DraftFacility): string {
  return feature?.id ?? "A path crosses the boundary here. Confirm that visitors can pass.";
}

/** Returns the content of area.yaml. A comment above each item says where it came from. */
export function formatAreaYaml(draft: AreaDraft): string {
  const document = new Document(undefined, { aliasDuplicateObjects: false });

  function createItem(comment: string, fields: Record<string, unknown>): unknown {
    const node = document.createNode(fields);
    node.commentBefore = ` ${comment}`;
    return node;
  }

  const spots = draft.spots.map(({ id, name, lat, lng, triggerRadiusM, feature, prominence }) =>
    createItem(`${feature.id}, prominence ${prominence.toFixed(1)}`, { id, name, lat, lng, triggerRadiusM }),
  );
  const facilities = draft.facilities.map((facility) =>
    createItem(describeFacilitySource(facility), {
      id: facility.id,
      kind: facility.kind,
      name: facility.name ?? undefined,
      lat: facility.lat,
      lng: facility.lng,
      isCustomersOnly: facility.isCustomersOnly || undefined,
    }),
  );
  const routes = draft.routes.map((route) =>
    createItem(describeRoute(route, draft), {
      id: route.id,
      name: route.name,
      audience: route.audience,
      durationMin: route.durationMin,
      startFacilityId: route.entrance.id,
      spotIds: route.spots.map((spot) => spot.id),
      endFacilityId: route.exit.id,
    }),
  );

  document.commentBefore = ` Drafted from map data ${OSM_CREDIT}, ODbL 1.0.`;
  document.contents = document.createNode({
    id: draft.id,
    type: draft.type,
    name: draft.name,
    cityId: draft.cityId,
    countryCode: draft.countryCode,
    defaultLanguage: "en",
    freeSpotCount: Math.min(FREE_SPOT_COUNT, spots.length),
    visitDurationMin: draft.routes[0]?.durationMin ?? DEFAULT_VISIT_DURATION_MIN,
    mapCredit: OSM_CREDIT,
    spots,
    facilities,
    routes,
  });
  return document.toString();
}
