import { registerDevMenuItems } from "expo-dev-client";
import { Alert, Linking } from "react-native";
import type { Services } from "@/services/services";
import {
  createWalk,
  DRIVE_DIRECTIONS,
  fetchSampleDrive,
  getDriveName,
  SAMPLE_AREA_ID,
  type Journey,
} from "../simulation/journey/journey";
import { createJourneyRunner } from "../simulation/journey/journey-runner";
import type { Simulation } from "../simulation/simulation";

function showError(error: unknown): void {
  Alert.alert("The simulation could not start", String(error));
}

function openLink(linkPath: string): void {
  Linking.openURL(`waytale:/${linkPath}`).catch(showError);
}

/** Adds the simulated walk and drives to the development build's developer menu. */
export function registerJourneyMenu(simulation: Simulation, services: Services): Promise<void> {
  const runner = createJourneyRunner(simulation, services, openLink);

  async function fetchSampleWalk(): Promise<Journey> {
    const area = await services.catalog.getArea(SAMPLE_AREA_ID, "en");
    return createWalk(area, area.routes[0]);
  }

  function startJourney(journeyPromise: Promise<Journey>): void {
    journeyPromise.then(runner.startJourney).catch(showError);
  }

  function restoreNativePosition(): void {
    runner.stopJourney();
    simulation.updateState({ position: null });
  }

  const menuItems = [
    { name: "Walk Le Rocher", callback: () => startJourney(fetchSampleWalk()) },
    ...DRIVE_DIRECTIONS.map((direction) => ({
      name: `Drive ${getDriveName(direction)}`,
      callback: () => startJourney(fetchSampleDrive(services.api, direction)),
    })),
    { name: "Use the phone’s GPS", callback: restoreNativePosition },
  ];
  return registerDevMenuItems(menuItems.map((item) => ({ ...item, shouldCollapse: true })));
}
