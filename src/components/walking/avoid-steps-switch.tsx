import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useSettings } from "@/hooks/settings/useSettings";
import { SwitchIndicator } from "../form/switch-indicator";
import { Card } from "../layout/card";
import { Icon } from "../layout/icon";
import { ListRow } from "../layout/list-row";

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
      <ListRow
        role="switch"
        aria-checked={avoidSteps}
        title={t("walking.avoidSteps")}
        caption={getCaption()}
        leading={<Icon name="stairs" color={hasSteps ? "tertiary" : "onSurfaceVariant"} />}
        trailing={<SwitchIndicator isOn={avoidSteps} />}
        onPress={() => runAction(walking.setAvoidSteps(!avoidSteps))}
      />
    </Card>
  );
}
