import type { ReactNode } from "react";
import type { SimulationState } from "../../simulation/simulation";
import { Card } from "./controls/card";
import type { Option } from "./controls/option";
import { SegmentedField } from "./controls/segmented-field";
import type { Device } from "./device";
import { useSimulationState } from "./useSimulationState";

const NETWORK_OPTIONS: Option<SimulationState["network"]>[] = [
  { value: "online", label: "Online" },
  { value: "unresponsive", label: "No answer" },
  { value: "offline", label: "Airplane mode" },
];

/** A download needs its own size plus 50 MB. */
const FREE_SPACE_OPTIONS: Option<number>[] = [
  { value: 8000, label: "8 GB" },
  { value: 300, label: "300 MB" },
  { value: 55, label: "55 MB" },
  { value: 20, label: "20 MB" },
];

const BILLING_OPTIONS: Option<SimulationState["billingOutcome"]>[] = [
  { value: "success", label: "Succeeds" },
  { value: "slow", label: "Slow" },
  { value: "cancel", label: "Cancelled" },
  { value: "failure", label: "Fails" },
];

interface Props {
  device: Device;
}

export function PhoneCard({ device: { simulation } }: Props): ReactNode {
  const state = useSimulationState(simulation);

  return (
    <Card icon="cellphone-cog" title="Phone">
      <SegmentedField
        label="Connection"
        options={NETWORK_OPTIONS}
        value={state.network}
        onChange={(network) => simulation.updateState({ network })}
      />
      <SegmentedField
        label="Free space"
        options={FREE_SPACE_OPTIONS}
        value={state.freeSpaceMb}
        onChange={(freeSpaceMb) => simulation.updateState({ freeSpaceMb })}
      />
      <SegmentedField
        label="Next purchase"
        options={BILLING_OPTIONS}
        value={state.billingOutcome}
        onChange={(billingOutcome) => simulation.updateState({ billingOutcome })}
      />
    </Card>
  );
}
