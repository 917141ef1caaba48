import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { AutoPlayStatus } from "@/domain/auto-play/status";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useOpenMembership } from "@/hooks/membership/useOpenMembership";
import { Button } from "../form/button";
import { TextButton } from "../form/text-button";
import { RestartVisitButton } from "./restart-visit-button";

interface Props {
  areaId: string;
  statusKind: AutoPlayStatus["kind"];
}

/** The way out of a status in which nothing plays. Renders nothing where the user can only walk on or wait. */
export function StatusAction({ areaId, statusKind }: Props): ReactNode {
  const { t } = useTranslation();
  const { autoPlay, location, playback } = useServices();
  const openMembership = useOpenMembership();
  const runAction = useRunAction();

  switch (statusKind) {
    case "permission-needed":
    case "permission-blocked":
    case "location-off":
    case "approximate":
      return (
        <TextButton
          label={t(`location.issues.${statusKind}.action`)}
          onPress={() => runAction(location.resolveLocationIssue())}
        />
      );
    case "off":
    case "stopped":
    case "drive-active":
      return (
        <TextButton
          label={t(`guide.status.${statusKind}.action`)}
          onPress={() => runAction(autoPlay.setAutoPlay(true))}
        />
      );
    case "paused":
      return <TextButton label={t("guide.status.paused.action")} onPress={() => playback.resumePlayback()} />;
    case "locked":
      return <Button label={t("common.unlock")} onPress={() => openMembership(areaId)} />;
    case "all-played":
      return <RestartVisitButton areaId={areaId} />;
    default:
      return null;
  }
}
