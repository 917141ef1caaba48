import type { AuthService } from "./account/auth-service";
import type { SessionService } from "./account/session-service";
import type { AutoPlayService } from "./auto-play/auto-play-service";
import type { VisitService } from "./auto-play/visit-service";
import type { CatalogService } from "./catalog/catalog-service";
import type { DownloadService } from "./downloads/download-service";
import type { DriveService } from "./drive/drive-service";
import type { DriveStoryService } from "./drive/drive-story-service";
import type { HistoryService } from "./history/history-service";
import type { LocationService } from "./location/location-service";
import type { EntitlementService } from "./membership/entitlement-service";
import type { PurchaseService } from "./membership/purchase-service";
import type { HistoryRecorder } from "./playback/history-recorder";
import type { PlaybackService } from "./playback/playback-service";
import type { ServiceContext } from "./service-context";
import type { SettingsService } from "./settings/settings-service";
import type { LegService } from "./trip/leg-service";
import type { TripDownloadService } from "./trip/trip-download-service";
import type { TripService } from "./trip/trip-service";
import type { WalkingService } from "./walking/walking-service";

/** The services that turn a location fix into audio playback. */
export interface GuideServices {
  autoPlay: AutoPlayService;
  drive: DriveService;
  driveStories: DriveStoryService;
  historyRecorder: HistoryRecorder;
  location: LocationService;
  playback: PlaybackService;
  visits: VisitService;
}

export interface Services extends ServiceContext, GuideServices {
  auth: AuthService;
  catalog: CatalogService;
  downloads: DownloadService;
  entitlement: EntitlementService;
  history: HistoryService;
  legs: LegService;
  purchases: PurchaseService;
  session: SessionService;
  settings: SettingsService;
  tripDownloads: TripDownloadService;
  trips: TripService;
  walking: WalkingService;
}
