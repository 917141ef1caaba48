import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Facility, Spot } from "@/api/types";
import { getRelativePosition } from "@/domain/map/relative-position";
import { getCompassPoint } from "@/domain/walking/guidance";
import { useFormatters } from "@/hooks/app/useFormatters";
import { joinCaption } from "@/utils/format";
import { ListRow } from "../layout/list-row";
import { FacilityIcon } from "./facility-icon";
import { getFacilityName } from "./facility-name";

interface Props {
  facility: Facility;
  spots: Spot[];
}

/** Says where a facility is, for a user who has no map. */
export function FacilityPositionRow({ facility, spots }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const position = getRelativePosition(facility, spots);
  const positionText =
    position &&
    t("guide.relativePosition", {
      distance: formatDistance(position.distanceM),
      direction: t(`walking.compass.${getCompassPoint(position.bearingDeg)}`),
      name: position.spot.name,
    });

  return (
    <ListRow
      title={getFacilityName(t, facility)}
      caption={joinCaption(positionText, facility.isCustomersOnly && t("guide.customersOnly"))}
      leading={<FacilityIcon kind={facility.kind} />}
    />
  );
}
