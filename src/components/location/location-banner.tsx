import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { locationIssueAtom } from "@/atoms/location-atoms";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { Banner } from "../status/banner";
import { ForegroundOnlyBanner } from "./foreground-only-banner";

/** Names what limits location, with the way to change it. Renders nothing when location is unrestricted. */
export function LocationBanner(): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const runAction = useRunAction();
  const issue = useAtomValue(locationIssueAtom);
  if (!issue) return <ForegroundOnlyBanner />;

  return (
    <Banner
      tone="warning"
      icon={issue === "approximate" ? "map-marker-radius-outline" : "map-marker-off-outline"}
      message={t(`location.issues.${issue}.message`)}
      action={{
        label: t(`location.issues.${issue}.action`),
        onPress: () => runAction(location.resolveLocationIssue()),
      }}
    />
  );
}
