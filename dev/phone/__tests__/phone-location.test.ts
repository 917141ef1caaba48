import { createFakeAdapters } from "@/test/create-fake-adapters";
import { createSimulatedClock } from "../../simulation/simulated-clock";
import { createSimulation } from "../../simulation/simulation";
import { createPhoneLocation } from "../phone-location";

const NATIVE_POSITION = { lat: 51.45, lng: -2.59 };
const SIMULATED_POSITION = { lat: 43.73, lng: 7.42 };

async function watchPhoneLocation(clockOffsetMs = 0) {
  const { clock: baseClock, location: nativeLocation } = createFakeAdapters();
  const simulation = createSimulation({ position: null, clockOffsetMs });
  const clock = createSimulatedClock(simulation, baseClock);
  const location = createPhoneLocation(simulation, clock, nativeLocation);
  const fixes = [];
  await location.watchFixes((fix) => fixes.push(fix));
  location.subscribeToBackgroundFixes((batch) => fixes.push(...batch));
  return { simulation, clock, location, nativeLocation, fixes };
}

it("stamps the phone's own fixes with the simulated time", async () => {
  const { clock, nativeLocation, fixes } = await watchPhoneLocation(600_000);

  nativeLocation.emitFix(NATIVE_POSITION);

  expect(fixes).toMatchObject([{ ...NATIVE_POSITION, timestampMs: clock.getNowMs() }]);
});

it("delivers no foreground or background fix of the phone while a position is simulated", async () => {
  const { simulation, location, nativeLocation, fixes } = await watchPhoneLocation();
  await location.startBackgroundUpdates("walk");

  simulation.updateState({ position: SIMULATED_POSITION });
  nativeLocation.emitFix(NATIVE_POSITION);

  expect(fixes).toMatchObject([SIMULATED_POSITION]);
});
