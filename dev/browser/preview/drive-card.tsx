import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import {
  DRIVE_DIRECTIONS,
  fetchSampleDrive,
  getDriveName,
  type DriveDirection,
} from "../../simulation/journey/journey";
import { Button } from "./controls/button";
import { Card } from "./controls/card";
import { SelectField } from "./controls/select-field";
import type { Device } from "./device";
import { panelApi } from "./panel-api";

const DIRECTION_OPTIONS = DRIVE_DIRECTIONS.map((value) => ({ value, label: getDriveName(value) }));

interface Props {
  device: Device;
}

export function DriveCard({ device }: Props): ReactNode {
  const [direction, setDirection] = useState<DriveDirection>("eastbound");
  const {
    mutate: startDrive,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => device.startJourney(await fetchSampleDrive(panelApi, direction)),
  });

  return (
    <Card icon="car" title="Drive the Riviera">
      <div className="panel-row">
        <SelectField label="Direction" options={DIRECTION_OPTIONS} value={direction} onChange={setDirection} />
        <Button label="Drive" isPrimary isDisabled={isPending} onClick={() => startDrive()} />
      </div>
      {error && (
        <p role="alert" className="panel-error">
          Couldn’t load the road: {error.message}
        </p>
      )}
    </Card>
  );
}
