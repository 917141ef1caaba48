import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { driveSessionAtom } from "@/atoms/drive-atoms";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { Button } from "../form/button";
import { ActionCallout } from "../layout/action-callout";

export function ActiveDriveCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useAtomValue(driveSessionAtom);
  if (session?.endedAtMs !== null) return null;

  return (
    <ActionCallout label={t("home.driveInProgress")} title={session.destination?.name ?? t("drive.noDestination")}>
      <Button
        icon="steering"
        label={t("home.openDrive")}
        onPress={() => navigation.navigate("Tabs", { screen: "Drive" })}
      />
    </ActionCallout>
  );
}
