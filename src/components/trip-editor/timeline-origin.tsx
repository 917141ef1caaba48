import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DayEntry } from "@/hooks/trip/useDayPlan";
import { AppText } from "../layout/app-text";
import { IconCircle } from "../layout/icon-circle";
import { TimelineLeg } from "./timeline-leg";
import { TimelineRow } from "./timeline-row";

interface Props {
  origin: DayEntry;
  isLegHidden: boolean;
}

export function TimelineOrigin({ origin, isLegHidden }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, dayIndex } = origin.stop;
  return (
    <>
      <TimelineRow marker={<IconCircle icon="weather-sunset-up" size={36} />} hasLine={!isLegHidden}>
        <View accessible>
          <AppText variant="row" numberOfLines={2}>
            {t("tripEditor.origin", { name })}
          </AppText>
          <AppText variant="caption">{t("tripEditor.originCaption", { number: dayIndex + 1 })}</AppText>
        </View>
      </TimelineRow>
      <TimelineLeg entry={origin} isHidden={isLegHidden} />
    </>
  );
}
