import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Facility } from "@/api/types";
import { useDistanceText } from "@/hooks/guide/useDistanceText";
import { joinCaption } from "@/utils/format";
import { IconButton } from "../form/icon-button";
import { ListRow } from "../layout/list-row";
import { FacilityIcon } from "./facility-icon";
import { getFacilityName } from "./facility-name";

interface Props {
  facility: Facility;
  onPress: () => void;
  onNavigate: () => void;
}

export function FacilityRow({ facility, onPress, onNavigate }: Props): ReactNode {
  const { t } = useTranslation();
  const distanceText = useDistanceText(facility);
  const name = getFacilityName(t, facility);

  return (
    <ListRow
      title={name}
      caption={joinCaption(distanceText, facility.isCustomersOnly && t("guide.customersOnly"))}
      leading={<FacilityIcon kind={facility.kind} />}
      actions={
        <IconButton
          variant="tonal"
          icon="navigation-variant"
          label={t("walking.navigateTo", { name })}
          onPress={onNavigate}
        />
      }
      onPress={onPress}
    />
  );
}
