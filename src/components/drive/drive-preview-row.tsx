import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/hooks/app/useFormatters";
import { useDrivePreview, type PreviewScope } from "@/hooks/drive/useDrivePreview";
import { useGetAccess } from "@/hooks/membership/useAccess";
import { useOpenMembership } from "@/hooks/membership/useOpenMembership";
import { Badge } from "../layout/badge";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";

interface Props {
  scope: PreviewScope;
}

/** Counts the stories that a drive could reach, and the locked ones among them. */
export function DrivePreviewRow({ scope }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const getAccess = useGetAccess();
  const openMembership = useOpenMembership();
  const { data: stories, isError } = useDrivePreview(scope);
  const icon = <IconCircle icon="headphones" />;

  if (!stories) {
    const state = isError ? "failed" : "loading";
    return <ListRow leading={icon} title={t(`drive.preview.${state}`)} caption={t(`drive.preview.${state}Message`)} />;
  }
  if (stories.length === 0) {
    const emptyTitle = t(scope.kind === "nearby" ? "drive.preview.none" : "drive.preview.noneOnRoute");
    return <ListRow leading={icon} title={emptyTitle} caption={t("drive.preview.noneMessage")} />;
  }

  const title = t(`drive.preview.${scope.kind}`, { count: stories.length });
  const lockedStories = stories.filter(({ track }) => getAccess({ isFree: track.isFree, areaId: null }) === "locked");
  if (lockedStories.length === 0) {
    const duration = formatDuration(stories.reduce((totalSec, { track }) => totalSec + track.durationSec, 0));
    return <ListRow leading={icon} title={title} caption={t("drive.preview.listeningTime", { duration })} />;
  }
  return (
    <ListRow
      leading={icon}
      title={title}
      caption={t("drive.preview.locked", { count: lockedStories.length })}
      trailing={<Badge tone="accent" icon="lock-open-variant" label={t("common.unlock")} />}
      onPress={() => openMembership(null)}
    />
  );
}
