import { localizeText } from "../../localized-text.ts";
import type { AreaDraft } from "./build-area-draft.ts";
import type { DraftRoute } from "./draft-routes.ts";
import type { DraftSpot } from "./draft-spots.ts";
import { AREA_FEATURE_ID } from "./sights.ts";

const MAX_LISTED_SIGHT_COUNT = 10;

function formatCount(items: unknown[], singular: string, plural = `${singular}s`): string {
  return `${items.length} ${items.length === 1 ? singular : plural}`;
}

function formatSpotIds(spots: DraftSpot[]): string {
  return spots.map((spot) => spot.id).join(", ");
}

export function describeRoute(route: DraftRoute, { spots, steppedSpots }: AreaDraft): string {
  const sentences = [`${formatCount(route.spots, "spot")}, about ${(route.distanceM / 1000).toFixed(1)} km.`];
  if (route.audience === "family") sentences.push(route.isPastToilet ? "Passes toilets." : "Passes no mapped toilets.");
  if (route.audience === "senior") {
    const skippedSpots = spots.filter((spot) => !route.spots.includes(spot) && !steppedSpots.includes(spot));
    sentences.push("No mapped steps.");
    if (steppedSpots.length > 0) sentences.push(`Omits for steps or unpaved paths: ${formatSpotIds(steppedSpots)}.`);
    if (skippedSpots.length > 0) sentences.push(`Omits for length: ${formatSpotIds(skippedSpots)}.`);
  }
  return sentences.join(" ");
}

function describeMissingSpots({ type, spots }: AreaDraft): string[] {
  if (type === "museum") {
    return ["Exhibits are seldom mapped. List yours under spots, each with a hallName, in visiting order."];
  }
  const hasSight = spots.some((spot) => spot.feature.id !== AREA_FEATURE_ID);
  return hasSight ? [] : ["No named sight is mapped beside a path. Add your spots to area.yaml and to its routes."];
}

function describeMissingRoutes({ type, spots, routes, steppedSpots }: AreaDraft): string[] {
  if (type === "museum") return [];
  if (routes.length === 0) return ["No routes: no mapped path leads from an entrance past a spot to an exit."];
  if (routes.some((route) => route.audience === "senior")) return [];
  const share = `${steppedSpots.length} of ${spots.length} spots`;
  return [`No senior route: ${share} need steps or unpaved paths: ${formatSpotIds(steppedSpots)}.`];
}

function listReviewItems(draft: AreaDraft): string[] {
  const items = [
    ...describeMissingSpots(draft),
    ...describeMissingRoutes(draft),
    `cityId "${draft.cityId}" must be a published city, or one in cities/ that is imported with the area.`,
  ];
  const crossingCount = draft.facilities.filter(({ kind, feature }) => kind === "entrance" && !feature).length;
  if (crossingCount > 0) items.push(`Entrances that are only a path across the boundary: ${crossingCount}.`);

  const { omittedPartCount } = draft.boundary;
  if (omittedPartCount > 0) items.push(`The boundary is the largest of ${omittedPartCount + 1} separate parts.`);
  for (const { name, feature } of draft.unreachableSights.slice(0, MAX_LISTED_SIGHT_COUNT)) {
    items.push(`No connected path comes near ${localizeText(name, "en")} (${feature.id}).`);
  }
  return items;
}

function formatSection(title: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : ["", `${title}:`, ...lines.map((line) => `  ${line}`)];
}

/** Tells the author what the draft holds and what it still needs. */
export function formatDraftReport(draft: AreaDraft): string {
  const { name, spots, facilities, routes } = draft;
  const routeLines = routes.map((route) => `${route.id}: ${describeRoute(route, draft)}`);
  const narrationLines = [{ id: "intro", name }, ...spots].map(
    (item) => `narration/en/${item.id}.txt (${localizeText(item.name, "en")})`,
  );
  const imageLines = ["cover", ...spots.map((spot) => spot.id)].map((id) => `images/${id}.jpg`);
  const counts = [
    formatCount(spots, "spot"),
    formatCount(facilities, "facility", "facilities"),
    formatCount(routes, "route"),
  ];
  return [
    `${localizeText(name, "en")}: ${counts.join(", ")}.`,
    ...formatSection("Routes", routeLines),
    ...formatSection("To review", listReviewItems(draft)),
    ...formatSection("Narration to supply, each with a recording or from synthesize-narration", narrationLines),
    ...formatSection("Images to supply (until then a detail of the map is shown)", imageLines),
  ].join("\n");
}
