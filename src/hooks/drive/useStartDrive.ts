import type { DriveDestination } from "@/domain/drive/drive-session";
import { useAppNavigation } from "../app/useAppNavigation";
import { useRunAction } from "../app/useRunAction";
import { useServices } from "../app/useServices";

/** Starts a drive, or changes the destination of the running one, and shows the Drive tab. */
export function useStartDrive(): (destination: DriveDestination | null) => void {
  const { drive } = useServices();
  const navigation = useAppNavigation();
  const runAction = useRunAction();

  return (destination) => {
    runAction(drive.startDrive(destination));
    navigation.popTo("Tabs", { screen: "Drive" });
  };
}
