import { useSyncExternalStore, type ReactNode } from "react";
import { Card } from "./controls/card";
import type { Device } from "./device";
import { JourneyStatus } from "./journey-status";
import { useSimulationState } from "./useSimulationState";

const MAX_TIME_SCALE = 20;

interface Props {
  device: Device;
}

export function JourneyCard({ device: { simulation, runner } }: Props): ReactNode {
  const { timeScale } = useSimulationState(simulation);
  const progress = useSyncExternalStore(runner.subscribe, runner.getProgress);

  return (
    <Card icon="map-marker-path" title="Journey">
      <label className="panel-field">
        <span>Speed between stories · {timeScale}×</span>
        <input
          type="range"
          min={1}
          max={MAX_TIME_SCALE}
          value={timeScale}
          onChange={(event) => simulation.updateState({ timeScale: event.target.valueAsNumber })}
        />
      </label>
      {progress ? (
        <JourneyStatus runner={runner} progress={progress} />
      ) : (
        <p className="panel-hint">
          Choose Walk or Drive, with your sound on. Stories play in real time; skip one in the app to move on. A spot
          plays once a visit, until you choose Start again on the map.
        </p>
      )}
    </Card>
  );
}
