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
import { DriveCover } from "./drive-cover";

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
  const { title, message } = getSilenceText(t, useAtomValue(driveStatusAtom));
  useAnnouncement(title);

  return (
    <DriveCover title={title} style={styles.cover}>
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
