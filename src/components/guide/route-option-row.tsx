import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Route } from "@/api/types";
import { useFormatters } from "@/hooks/app/useFormatters";
import { joinCaption } from "@/utils/format";
import { Icon } from "../layout/icon";
import { ListRow } from "../layout/list-row";

interface Props {
  /** Undefined for the option to follow no route. */
  route: Route | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function RouteOptionRow({ route, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const caption = route
    ? joinCaption(
        t(`route.audiences.${route.audience}`),
        formatDuration(route.durationMin * 60),
        formatDistance(route.distanceM),
      )
    : t("guide.noRouteCaption");

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={route?.name ?? t("guide.noRoute")}
      caption={caption}
      leading={
        <Icon name={isSelected ? "radiobox-marked" : "radiobox-blank"} color={isSelected ? "primary" : "outline"} />
      }
      onPress={onPress}
    />
  );
}
