import type { TFunction } from "i18next";
import type { MapPin } from "@/adapters/map/map-adapter";
import type { Facility } from "@/api/types";
import type { SpotStates } from "@/domain/auto-play/visit";
import { getClusterPinImage, getNumberedPinImage, type PinImageName } from "@/domain/map/pin-images";
import type { PinLayout } from "@/domain/map/pin-layout";
import type { GuideSpot } from "@/hooks/guide/useGuideSpots";
import { joinCaption } from "@/utils/format";
import { getFacilityName } from "./facility-name";

const Z_INDEXES = { facility: 1, spot: 2, highlighted: 3 };

interface PinConditions {
  highlightedIds: (string | null)[];
  spotStates: SpotStates;
  isAreaLocked: boolean;
  /** Facilities are small beside spots, and large when a filter shows them alone. */
  isFiltered: boolean;
}

function createSpotPin(t: TFunction, spot: GuideSpot, conditions: PinConditions): MapPin {
  const isHighlighted = conditions.highlightedIds.includes(spot.id);
  const isPlayed = conditions.spotStates[spot.id] === "played";
  const isLocked = conditions.isAreaLocked && !spot.playable.track.isFree;

  function getImage(): PinImageName {
    if (isHighlighted) return getNumberedPinImage(spot.number, true);
    if (isPlayed) return "spot-played";
    return isLocked ? "spot-locked" : getNumberedPinImage(spot.number);
  }

  return {
    id: spot.id,
    lat: spot.lat,
    lng: spot.lng,
    image: getImage(),
    label: joinCaption(spot.name, isPlayed && t("area.played"), isLocked && t("area.access.locked")),
    zIndex: isHighlighted ? Z_INDEXES.highlighted : Z_INDEXES.spot,
  };
}

function createFacilityPin(t: TFunction, facility: Facility, conditions: PinConditions): MapPin {
  const isHighlighted = conditions.highlightedIds.includes(facility.id);
  const plainImage: PinImageName = conditions.isFiltered ? `${facility.kind}-large` : facility.kind;
  return {
    id: facility.id,
    lat: facility.lat,
    lng: facility.lng,
    image: isHighlighted ? `${facility.kind}-selected` : plainImage,
    label: getFacilityName(t, facility),
    zIndex: isHighlighted ? Z_INDEXES.highlighted : Z_INDEXES.facility,
  };
}

export function createGuidePins(
  t: TFunction,
  { spots, clusters, facilities }: PinLayout<GuideSpot, Facility>,
  conditions: PinConditions,
): MapPin[] {
  return [
    ...spots.map((spot) => createSpotPin(t, spot, conditions)),
    ...clusters.map(({ spots: members, ...cluster }) => ({
      ...cluster,
      image: getClusterPinImage(members.length),
      label: t("guide.cluster", { count: members.length }),
      zIndex: Z_INDEXES.spot,
    })),
    ...facilities.map((facility) => createFacilityPin(t, facility, conditions)),
  ];
}
