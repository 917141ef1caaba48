import type { ReactNode } from "react";
import type { SimulationState } from "../../simulation/simulation";
import { Card } from "./controls/card";
import type { Option } from "./controls/option";
import { SelectField } from "./controls/select-field";
import { SwitchField } from "./controls/switch-field";
import type { Device } from "./device";
import { useSimulationState } from "./useSimulationState";

const PERMISSION_OPTIONS: Option<SimulationState["foregroundPermission"]>[] = [
  { value: "will-grant", label: "Ask, then allow" },
  { value: "will-deny", label: "Ask, then refuse" },
  { value: "granted", label: "Allowed" },
  { value: "denied", label: "Refused" },
  { value: "blocked", label: "Blocked" },
];

interface Props {
  device: Device;
}

export function PermissionsCard({ device: { simulation, updatePermissions } }: Props): ReactNode {
  const state = useSimulationState(simulation);

  return (
    <Card icon="shield-check-outline" title="Location permissions">
      <div className="panel-row">
        <SelectField
          label="While using"
          options={PERMISSION_OPTIONS}
          value={state.foregroundPermission}
          onChange={(foregroundPermission) => updatePermissions({ foregroundPermission })}
        />
        <SelectField
          label="In the background"
          options={PERMISSION_OPTIONS}
          value={state.backgroundPermission}
          onChange={(backgroundPermission) => updatePermissions({ backgroundPermission })}
        />
      </div>
      <div className="panel-row">
        <SwitchField
          label="Location on"
          isChecked={state.areLocationServicesEnabled}
          onChange={(areLocationServicesEnabled) => updatePermissions({ areLocationServicesEnabled })}
        />
        <SwitchField
          label="Precise"
          isChecked={state.isLocationPrecise}
          onChange={(isLocationPrecise) => updatePermissions({ isLocationPrecise })}
        />
      </div>
    </Card>
  );
}
