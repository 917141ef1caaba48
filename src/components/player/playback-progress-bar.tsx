import { useAtomValue } from "jotai";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { positionSecAtom } from "@/atoms/playback-atoms";
import { ProgressBar } from "../layout/progress-bar";

interface Props extends Pick<ComponentProps<typeof ProgressBar>, "height" | "trackColor"> {
  durationSec: number;
}

/** For dark surfaces. Hidden from screen readers, which would report its progress over the narration. */
export function PlaybackProgressBar({ durationSec, ...barProps }: Props): ReactNode {
  const { t } = useTranslation();
  const positionSec = useAtomValue(positionSecAtom);
  return (
    <View aria-hidden>
      <ProgressBar
        fraction={positionSec / durationSec}
        label={t("player.position")}
        color="inversePrimary"
        {...barProps}
      />
    </View>
  );
}
