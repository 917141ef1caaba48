import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Facility } from "@/api/types";
import { useDistanceText } from "@/hooks/guide/useDistanceText";
import { joinCaption } from "@/utils/format";
import { Button } from "../form/button";
import { FacilityIcon } from "./facility-icon";
import { getFacilityName } from "./facility-name";
import { PlaceSummary } from "./place-summary";

interface Props {
  facility: Facility;
  onNavigate: () => void;
  onClose: () => void;
}

export function FacilityPanel({ facility, onNavigate, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const distanceText = useDistanceText(facility);

  return (
    <>
      <PlaceSummary
        leading={<FacilityIcon kind={facility.kind} />}
        label={facility.name === null ? null : t(`guide.facilities.${facility.kind}`)}
        name={getFacilityName(t, facility)}
        caption={joinCaption(distanceText, facility.isCustomersOnly && t("guide.customersOnly"))}
        onClose={onClose}
      />
      <Button icon="navigation-variant" label={t("walking.navigate")} onPress={onNavigate} />
    </>
  );
}
