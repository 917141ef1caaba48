import type { ReactNode } from "react";
import type { Spot } from "@/api/types";
import type { Position } from "@/domain/geo/position";
import { Card } from "./controls/card";
import type { Option } from "./controls/option";
import { SelectField } from "./controls/select-field";
import type { Device } from "./device";
import { PositionField } from "./position-field";
import { useSimulationState } from "./useSimulationState";

const ACCURACY_OPTIONS: Option<number | null>[] = [
  { value: 8, label: "8 m, good" },
  { value: 50, label: "50 m, fair" },
  { value: 80, label: "80 m, weak" },
  { value: 150, label: "150 m, very weak" },
  { value: null, label: "Not reported" },
];

interface Props {
  device: Device;
  spots: Spot[];
}

export function PositionCard({ device: { simulation, runner }, spots }: Props): ReactNode {
  const { position, accuracyM } = useSimulationState(simulation);

  function setPosition(newPosition: Position | null): void {
    runner.stopJourney();
    simulation.updateState({ position: newPosition });
  }

  return (
    <Card icon="crosshairs-gps" title="Position">
      <PositionField position={position} onChange={setPosition} />
      <div className="panel-row">
        <SelectField
          label="Jump to"
          options={spots.map(({ name, lat, lng }) => ({ value: { lat, lng }, label: name }))}
          value={undefined}
          placeholder="A spot…"
          onChange={setPosition}
        />
        <SelectField
          label="Accuracy"
          options={ACCURACY_OPTIONS}
          value={accuracyM}
          onChange={(value) => simulation.updateState({ accuracyM: value })}
        />
      </div>
    </Card>
  );
}
