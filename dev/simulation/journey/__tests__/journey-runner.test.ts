import { createServices } from "@/app/create-services";
import { toIntroTrack } from "@/services/playback/playable-tracks";
import { buildArea, buildRoute } from "@/test/builders/catalog";
import { buildRoadStory, getRoadPosition } from "@/test/builders/drive-story";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { serveAccounts } from "@/test/fake-api/serve-accounts";
import { serveArea } from "@/test/fake-api/serve-area";
import { serveStories } from "@/test/fake-api/serve-stories";
import { flushPromises } from "@/test/flush-promises";
import { createSimulatedClock } from "../../simulated-clock";
import { createSimulatedLocation } from "../../simulated-location";
import { createSimulation } from "../../simulation";
import { createWalk, fetchSampleDrive } from "../journey";
import { createJourneyRunner } from "../journey-runner";

const AREA = buildArea();
const INITIAL_STATE = { timeScale: 20, foregroundPermission: "granted", backgroundPermission: "granted" };

/** `adapters.clock` stands for real time. Each narration lasts 60 s of it. */
async function createRunnerHarness(adapters = createFakeAdapters(), initialState = INITIAL_STATE) {
  serveArea(adapters.network, AREA);
  const simulation = createSimulation(initialState);
  const clock = createSimulatedClock(simulation, adapters.clock);
  const services = await createServices({ ...adapters, clock, location: createSimulatedLocation(simulation, clock) });
  const runner = createJourneyRunner(simulation, services, jest.fn());

  async function advanceRealTime(durationSec: number) {
    for (let elapsedMs = 0; elapsedMs < durationSec * 1000; elapsedMs += 250) {
      adapters.clock.advanceTime(250);
      await flushPromises();
    }
  }

  function startWalk() {
    runner.startJourney(createWalk(AREA, buildRoute()));
    services.autoPlay.openArea(AREA, null);
  }

  const getPlayedTitles = () => adapters.audio.playedSources.map((source) => source.metadata.title);
  return { ...services, adapters, simulation, runner, advanceRealTime, startWalk, getPlayedTitles };
}

it("plays the spots of a walk in order, once each", async () => {
  const harness = await createRunnerHarness();
  harness.startWalk();

  await harness.advanceRealTime(200);

  expect(harness.runner.getProgress().playedTitles).toEqual(["Spot 1", "Spot 2", "Spot 3"]);
});

it("waits at a spot while its narration plays", async () => {
  const harness = await createRunnerHarness();
  harness.startWalk();

  await harness.advanceRealTime(59);

  expect(harness.runner.getProgress()).toMatchObject({ distanceM: 0, playedTitles: ["Spot 1"] });
});

it("waits at the first spot until auto-play has started", async () => {
  const harness = await createRunnerHarness();
  harness.runner.startJourney(createWalk(AREA, buildRoute()));

  await harness.advanceRealTime(10);

  expect(harness.runner.getProgress().distanceM).toBe(0);
});

it("walks the route in silence at 20 times the speed when auto-play is off", async () => {
  const harness = await createRunnerHarness();
  await harness.autoPlay.setAutoPlay(false);
  harness.startWalk();

  await harness.advanceRealTime(10);

  expect(harness.runner.getProgress()).toMatchObject({ stopIndex: 3, playedTitles: [] });
});

it("does not accelerate the clock while paused", async () => {
  const harness = await createRunnerHarness();
  await harness.autoPlay.setAutoPlay(false);
  harness.startWalk();
  harness.runner.setPaused(true);

  await harness.advanceRealTime(10);

  expect(harness.simulation.getState().clockOffsetMs).toBe(0);
});

it("ends the 60 s manual override on the accelerated clock", async () => {
  const harness = await createRunnerHarness();
  harness.startWalk();
  await harness.advanceRealTime(2);
  harness.playback.playTrack(toIntroTrack(AREA));
  harness.playback.stopPlayback();

  await harness.advanceRealTime(4);

  expect(harness.getPlayedTitles()).toEqual(["Spot 1", "Spot 2"]);
});

it("shortens the 90 s between two stories to 4.5 s at 20 times the speed", async () => {
  const harness = await createRunnerHarness();
  const { audio, network } = harness.adapters;
  const stories = [buildRoadStory("first", 500), buildRoadStory("second", 1500)];
  network.addRoute("GET", "/route", () => ({ path: [getRoadPosition(0), getRoadPosition(5000)] }));
  serveStories(network, stories);
  harness.runner.startJourney(await fetchSampleDrive(harness.api, "eastbound"));

  await harness.advanceRealTime(70);

  const [firstSource, secondSource] = audio.playedSources;
  expect((secondSource.startedAtMs - firstSource.startedAtMs) / 1000).toBeCloseTo(60 + 4.5, 0);
});

it("keeps a member's cached entitlement valid after an accelerated walk and an offline restart", async () => {
  const adapters = createFakeAdapters();
  serveAccounts(adapters);
  const harness = await createRunnerHarness(adapters);
  await harness.autoPlay.setAutoPlay(false);
  harness.startWalk();
  await harness.advanceRealTime(10);
  await harness.purchases.purchasePlan("pass-7-day");
  adapters.network.setCondition("offline");

  const { entitlement } = await createRunnerHarness(adapters, harness.simulation.getState());

  expect(entitlement.getAccess({ isFree: false, areaId: null })).toBe("granted");
});
