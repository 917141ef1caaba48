import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { driveSessionAtom } from "@/atoms/drive-atoms";
import { ActiveDrive } from "@/components/drive/active-drive";
import { DriveSetup } from "@/components/drive/drive-setup";
import { DriveSummary } from "@/components/drive/drive-summary";

export function DriveScreen(): ReactNode {
  const session = useAtomValue(driveSessionAtom);
  if (!session) return <DriveSetup />;

  const { destination, startedAtMs, endedAtMs } = session;
  if (endedAtMs === null) return <ActiveDrive destination={destination} />;
  return <DriveSummary destinationName={destination?.name} durationSec={(endedAtMs - startedAtMs) / 1000} />;
}
