import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { QUERY_KEYS } from "@/constants/query-keys";
import type { DriveDestination } from "@/domain/drive/drive-session";
import type { DriveStory } from "@/domain/drive/drive-story";
import type { Position } from "@/domain/geo/position";
import { useServices } from "../app/useServices";
import { useSettings } from "../settings/useSettings";

export type PreviewScope =
  | { kind: "route"; from: Position; destination: DriveDestination }
  | { kind: "nearby" | "destination"; center: Position };

export function getPreviewScope(position: Position | null, destination: DriveDestination | null): PreviewScope | null {
  if (position && destination) return { kind: "route", from: position, destination };
  if (destination) return { kind: "destination", center: destination };
  return position && { kind: "nearby", center: position };
}

/** The stories that a drive could reach. */
export function useDrivePreview(scope: PreviewScope): UseQueryResult<DriveStory[]> {
  const { driveStories } = useServices();
  const { language } = useSettings();
  return useQuery({
    queryKey: QUERY_KEYS.drivePreview(scope, language),
    queryFn: () =>
      scope.kind === "route"
        ? driveStories.findStoriesToDestination(scope.from, scope.destination)
        : driveStories.findNearbyStories(scope.center),
  });
}
