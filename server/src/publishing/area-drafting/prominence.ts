import { area as getAreaM2 } from "@turf/area";
import { sumBy } from "es-toolkit";
import type { OsmFeature } from "../osm-import/osmium.ts";
import { isClosedAccess, type OsmTags } from "../path-network/way-rules.ts";

type TagRule = [key: string, valuePattern: RegExp];

const ANY_VALUE = /^(?!no$)/;
const MAJOR_CATEGORY_SCORE = 4;
const PLAIN_BUILDING_SCORE = 0.5;

/** What the feature is. The best match counts. */
const CATEGORY_SCORES: [...TagRule, score: number][] = [
  ["tourism", /^(attraction|museum|zoo|aquarium|theme_park)$/, 5],
  ["historic", /^(castle|palace|fort|temple|church|monastery|archaeological_site|ruins|tower|ship)$/, 4],
  ["building", /^(cathedral|palace|castle|temple|pagoda)$/, 4],
  ["tourism", /^(viewpoint|gallery)$/, 3],
  ["exhibit", ANY_VALUE, 3],
  ["attraction", ANY_VALUE, 3],
  ["amenity", /^(place_of_worship|monastery|fountain|theatre|planetarium)$/, 3],
  ["man_made", /^(tower|lighthouse|obelisk|observatory|windmill|ceremonial_gate)$/, 3],
  ["natural", /^(peak|volcano|cave_entrance|arch|geyser|hot_spring|glacier|beach)$/, 3],
  ["waterway", /^waterfall$/, 3],
  ["historic", /^(?!no$|memorial$)/, 3],
  ["leisure", /^garden$/, 2],
  ["place", /^(square|island|islet)$/, 2],
  ["natural", /^(water|spring|rock|stone)$/, 2],
  ["man_made", /^bridge$/, 2],
  ["tourism", /^artwork$/, 1],
  ["historic", /^memorial$/, 1],
  ["natural", /^(tree|wood|bare_rock)$/, 1],
  ["leisure", /^(park|nature_reserve|bandstand)$/, 1],
  ["building", ANY_VALUE, PLAIN_BUILDING_SCORE],
  ["indoor", /^room$/, PLAIN_BUILDING_SCORE],
];

/** Evidence that others found the feature notable. Every match counts. */
const NOTABILITY_SCORES: [key: string, score: number][] = [
  ["wikipedia", 2],
  ["wikidata", 1.5],
  ["heritage", 1],
  ["wikimedia_commons", 0.5],
];

/** Services and residences, which are sights only if they are also tagged as a major one. */
const SERVICE_RULES: TagRule[] = [
  ["shop", ANY_VALUE],
  ["office", ANY_VALUE],
  ["public_transport", ANY_VALUE],
  ["aerialway", ANY_VALUE],
  [
    "amenity",
    /^(?!(place_of_worship|monastery|fountain|theatre|planetarium|arts_centre|shelter|clock|townhall|courthouse)$)/,
  ],
  ["tourism", /^(hotel|hostel|guest_house|apartment|information)$/],
  ["building", /^(apartments|residential|house|office|retail|commercial|industrial|service|school|hotel|wall)$/],
  ["memorial", /^(plaque|blue_plaque|bench|stolperstein)$/],
  ["tower:type", /^(communication|lighting)$/],
];

const TRANSLATION_KEY_PATTERN = /^name:[a-z]{2,3}$/;
const MAX_SIZE_SCORE = 2;

function matchesRule(tags: OsmTags, [key, valuePattern]: [...TagRule, ...unknown[]]): boolean {
  const value = tags[key];
  return value !== undefined && valuePattern.test(value);
}

/** Returns 0 for a feature that is not a sight. Only the order of the scores has a meaning. */
export function getProminence(feature: OsmFeature): number {
  const { properties: tags } = feature;
  const [, , categoryScore = 0] = CATEGORY_SCORES.find((rule) => matchesRule(tags, rule)) ?? [];
  const isService = isClosedAccess(tags.access) || SERVICE_RULES.some((rule) => matchesRule(tags, rule));
  if (categoryScore === 0 || (isService && categoryScore < MAJOR_CATEGORY_SCORE)) return 0;

  const notabilityScore = sumBy(NOTABILITY_SCORES, ([key, score]) => (key in tags ? score : 0));
  const hasAddress = "addr:street" in tags || "addr:housenumber" in tags;
  if (categoryScore === PLAIN_BUILDING_SCORE && hasAddress && notabilityScore === 0) return 0;

  const translationCount = Object.keys(tags).filter((key) => TRANSLATION_KEY_PATTERN.test(key)).length;
  const sizeScore = Math.min(MAX_SIZE_SCORE, Math.log10(1 + getAreaM2(feature)) / 2);
  return categoryScore + notabilityScore + Math.log2(1 + translationCount) + sizeScore;
}
