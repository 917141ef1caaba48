import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useSettings } from "@/hooks/settings/useSettings";
import { SwitchRow } from "../form/switch-row";
import { Card } from "../layout/card";

interface Props {
  /** Whether the current route has steps, or null when that is unknown. */
  hasSteps: boolean | null;
}

export function AvoidStepsSwitch({ hasSteps }: Props): ReactNode {
  const { t } = useTranslation();
  const { walking } = useServices();
  const { avoidSteps } = useSettings();
  const runAction = useRunAction();

  function getCaption(): string | undefined {
    if (hasSteps === null) return undefined;
    if (!hasSteps) return t("walking.noSteps");
    return t(avoidSteps ? "walking.stepsUnavoidable" : "walking.hasSteps");
  }

  return (
    <Card>
      <SwitchRow
        icon="stairs"
        iconColor={hasSteps ? "tertiary" : "onSurfaceVariant"}
        title={t("walking.avoidSteps")}
        caption={getCaption()}
        isOn={avoidSteps}
        onChange={(isOn) => runAction(walking.setAvoidSteps(isOn))}
      />
    </Card>
  );
}
