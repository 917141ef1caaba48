import { useStore } from "jotai";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { playbackFailureAtom } from "@/atoms/playback-atoms";
import type { PlaybackStatus } from "@/domain/playback/playable-track";

/** Returns null for `idle`. The failure of another track causes no render. */
export function useStatusText(status: PlaybackStatus): string | null {
  const { t } = useTranslation();
  const store = useStore();
  const hasFailedOffline = useSyncExternalStore(
    (onChange) => store.sub(playbackFailureAtom, onChange),
    () => status === "failed" && store.get(playbackFailureAtom) === "offline",
  );
  if (status === "idle") return null;
  return hasFailedOffline ? t("common.needsConnection") : t(`player.statuses.${status}`);
}
