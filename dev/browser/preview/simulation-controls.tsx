import type { ReactNode } from "react";
import type { Device } from "./device";
import { DriveCard } from "./drive-card";
import { JourneyCard } from "./journey-card";
import { PermissionsCard } from "./permissions-card";
import { PhoneCard } from "./phone-card";
import { PositionCard } from "./position-card";
import { useSelectedArea } from "./useSelectedArea";
import { WalkCard } from "./walk-card";

interface Props {
  device: Device;
}

export function SimulationControls({ device }: Props): ReactNode {
  const selection = useSelectedArea();

  return (
    <>
      <div className="panel-column">
        <WalkCard device={device} selection={selection} />
        <DriveCard device={device} />
        <JourneyCard device={device} />
      </div>
      <div className="panel-column">
        <PositionCard device={device} spots={selection.area?.spots ?? []} />
        <PermissionsCard device={device} />
        <PhoneCard device={device} />
      </div>
    </>
  );
}
