import type { TFunction } from "i18next";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { driveStatusAtom } from "@/atoms/drive-atoms";
import type { DriveStatus } from "@/domain/drive/status";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { formatPlaybackTime } from "@/utils/format";
import { AppText } from "../layout/app-text";
import type { IconName } from "../layout/icon";
import { IconCircle } from "../layout/icon-circle";
import { DriveCover } from "./drive-cover";

/** Marks the statuses that keep stories from playing, so that a driver sees them without reading. */
const WARNING_ICONS: Partial<Record<DriveStatus["kind"], IconName>> = {
  "permission-needed": "map-marker-off-outline",
  "permission-blocked": "map-marker-off-outline",
  "location-off": "map-marker-off-outline",
  approximate: "map-marker-radius-outline",
  "no-fix": "crosshairs-question",
  "weak-gps": "crosshairs-question",
  offline: "cloud-off-outline",
  locked: "lock-outline",
};

interface SilenceText {
  title: string;
  message: string;
}

function getSilenceText(t: TFunction, status: DriveStatus): SilenceText {
  switch (status.kind) {
    case "permission-needed":
    case "permission-blocked":
    case "location-off":
    case "approximate":
      return { title: t(`location.issues.${status.kind}.title`), message: t("drive.locationIssueMessage") };
    case "cooldown":
      return {
        title: t("drive.silence.cooldown.title"),
        message: t("drive.silence.cooldown.message", { time: formatPlaybackTime(status.remainingSec) }),
      };
    case "playing":
    case "paused":
      return { title: t(`player.statuses.${status.kind}`), message: "" };
    default:
      return { title: t(`drive.silence.${status.kind}.title`), message: t(`drive.silence.${status.kind}.message`) };
  }
}

/** Says why no story is playing. */
export function SilenceCover(): ReactNode {
  const { t } = useTranslation();
  const status = useAtomValue(driveStatusAtom);
  const { title, message } = getSilenceText(t, status);
  const icon = WARNING_ICONS[status.kind];
  const badge = icon && <IconCircle icon={icon} size={56} color="onTertiary" backgroundColor="tertiary" />;
  useAnnouncement(title);

  return (
    <DriveCover title={title} badge={badge} style={styles.cover}>
      <AppText color="onImage" maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </AppText>
    </DriveCover>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1 },
  message: { fontSize: 17, lineHeight: 24, fontVariant: ["tabular-nums"] },
});
