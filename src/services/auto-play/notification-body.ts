import type { AutoPlayStatus } from "@/domain/auto-play/status";
import { i18n } from "@/i18n/i18n";

/** Has no distance, so the notification is not posted again for every fix. */
export function getNotificationBody(status: AutoPlayStatus): string {
  switch (status.kind) {
    case "next":
      return i18n.t("notification.next", { name: status.spotName });
    case "locked":
      return i18n.t("notification.locked", { name: status.spotName });
    case "paused":
      return i18n.t("notification.paused");
    case "all-played":
      return i18n.t("notification.allPlayed");
    case "outside-area":
      return i18n.t("notification.outsideArea");
    case "no-fix":
    case "weak-gps":
      return i18n.t("notification.waitingForGps");
    case "approximate":
    case "location-off":
      return i18n.t(`location.issues.${status.kind}.message`);
    case "needs-connection":
      return i18n.t("guide.status.needs-connection.message");
    default:
      return i18n.t("notification.walking");
  }
}
