import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useArea } from "@/hooks/area/useArea";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { Thumbnail } from "../layout/thumbnail";

interface Props {
  areaId: string;
}

export function UnlockedAreaRow({ areaId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: area } = useArea(areaId);
  return (
    <ListRow
      title={area?.name ?? t("membership.unlockedArea")}
      caption={t("membership.yoursToKeep")}
      leading={area ? <Thumbnail url={area.thumbnailUrl} size={40} /> : <IconCircle icon="map-check-outline" />}
      hasChevron
      onPress={() => navigation.navigate("AreaDetail", { areaId })}
    />
  );
}
