import { createAutoPlayService } from "@/services/auto-play/auto-play-service";
import { createVisitService } from "@/services/auto-play/visit-service";
import { createDriveService } from "@/services/drive/drive-service";
import { createDriveStoryService } from "@/services/drive/drive-story-service";
import { createGuideSession } from "@/services/guide-session/guide-session";
import { createLocationService } from "@/services/location/location-service";
import { createHistoryRecorder } from "@/services/playback/history-recorder";
import { createPlaybackService } from "@/services/playback/playback-service";
import type { ServiceContext } from "@/services/service-context";
import type { GuideServices, Services } from "@/services/services";

export async function createGuideServices(
  context: ServiceContext,
  { catalog, downloads, entitlement, settings }: Pick<Services, "catalog" | "downloads" | "entitlement" | "settings">,
): Promise<GuideServices> {
  const location = await createLocationService(context, { settings });
  const playback = await createPlaybackService(context, { catalog, entitlement });
  const visits = await createVisitService(context, { catalog, location, playback });
  const historyRecorder = await createHistoryRecorder(context, { playback, visits });
  const guideSession = createGuideSession(context, { location, playback });
  const driveStories = createDriveStoryService(context, { downloads, entitlement });
  const drive = await createDriveService(context, { driveStories, guideSession, location, playback });
  const autoPlay = await createAutoPlayService(context, {
    catalog,
    drive,
    entitlement,
    guideSession,
    location,
    playback,
    settings,
    visits,
  });

  return { autoPlay, drive, driveStories, historyRecorder, location, playback, visits };
}
