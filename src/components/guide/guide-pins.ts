import type { TFunction } from "i18next";
import type { MapPin } from "@/adapters/map/map-adapter";
import type { Facility } from "@/api/types";
import { getClusterPinImage, getNumberedPinImage, type PinImageName } from "@/domain/map/pin-images";
import type { PinLayout } from "@/domain/map/pin-layout";
import type { GuideSpot } from "@/hooks/guide/useGuideSpots";
import { joinCaption } from "@/utils/format";
import { getFacilityName } from "./facility-name";

const Z_INDEXES = { facility: 1, spot: 2, highlighted: 3 };

function getSpotImage(spot: GuideSpot, isHighlighted: boolean): PinImageName {
  if (isHighlighted) return getNumberedPinImage(spot.number, true);
  if (spot.isPlayed) return "spot-played";
  return spot.isLocked ? "spot-locked" : getNumberedPinImage(spot.number);
}

function createSpotPin(t: TFunction, spot: GuideSpot, isHighlighted: boolean): MapPin {
  return {
    id: spot.id,
    lat: spot.lat,
    lng: spot.lng,
    image: getSpotImage(spot, isHighlighted),
    label: joinCaption(spot.name, spot.isPlayed && t("guide.played"), spot.isLocked && t("guide.locked")),
    zIndex: isHighlighted ? Z_INDEXES.highlighted : Z_INDEXES.spot,
  };
}

function createFacilityPin(t: TFunction, facility: Facility, isHighlighted: boolean): MapPin {
  return {
    id: facility.id,
    lat: facility.lat,
    lng: facility.lng,
    image: isHighlighted ? `${facility.kind}-selected` : facility.kind,
    label: getFacilityName(t, facility),
    zIndex: isHighlighted ? Z_INDEXES.highlighted : Z_INDEXES.facility,
  };
}

export function createGuidePins(
  t: TFunction,
  { spots, clusters, facilities }: PinLayout<GuideSpot, Facility>,
  highlightedIds: (string | null)[],
): MapPin[] {
  return [
    ...spots.map((spot) => createSpotPin(t, spot, highlightedIds.includes(spot.id))),
    ...clusters.map(({ spots: members, ...cluster }) => ({
      ...cluster,
      image: getClusterPinImage(members.length),
      label: t("guide.cluster", { count: members.length }),
      zIndex: Z_INDEXES.spot,
    })),
    ...facilities.map((facility) => createFacilityPin(t, facility, highlightedIds.includes(facility.id))),
  ];
}
