import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Area, Spot } from "@/api/types";
import { hasKeypadNumber } from "@/domain/museum/exhibit-number";
import { useServices } from "@/hooks/app/useServices";
import { useRunWithAccess } from "@/hooks/membership/useRunWithAccess";
import { toSpotTrack } from "@/services/playback/playable-tracks";
import { IconButton } from "../form/icon-button";
import { ModalSheet } from "../layout/modal-sheet";
import { ExhibitLookup } from "./exhibit-lookup";

interface Props {
  area: Area;
}

/** Renders nothing for a museum whose exhibits have no numbers. */
export function KeypadButton({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const runWithAccess = useRunWithAccess();
  const [isOpen, setIsOpen] = useState(false);
  if (!area.spots.some(hasKeypadNumber)) return null;

  function playExhibit(exhibit: Spot): void {
    const playable = toSpotTrack(area, exhibit);
    setIsOpen(false);
    runWithAccess({ isFree: playable.track.isFree, areaId: area.id }, () => playback.playTrack(playable));
  }

  return (
    <>
      <IconButton variant="tonal" icon="dialpad" label={t("museum.keypad.open")} onPress={() => setIsOpen(true)} />
      <ModalSheet isVisible={isOpen} title={t("museum.keypad.title")} onDismiss={() => setIsOpen(false)}>
        <ExhibitLookup exhibits={area.spots} onSelect={playExhibit} />
      </ModalSheet>
    </>
  );
}
