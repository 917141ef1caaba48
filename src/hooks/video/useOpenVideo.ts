import type { Video } from "@/api/types";
import { useAppNavigation } from "../app/useAppNavigation";
import { useRunWithAccess } from "../membership/useRunWithAccess";

/** `areaId` is null for a city's video. A locked video opens Membership first. */
export function useOpenVideo(): (video: Video, areaId: string | null) => void {
  const navigation = useAppNavigation();
  const runWithAccess = useRunWithAccess();
  return ({ id, isFree }, areaId) =>
    runWithAccess({ isFree, areaId }, () => navigation.navigate("Video", { videoId: id, areaId: areaId ?? undefined }));
}
