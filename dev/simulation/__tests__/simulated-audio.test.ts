import { createSimulatedAudio } from "../simulated-audio";
import { createSimulation } from "../simulation";

const STREAM_URL = "http://localhost:3000/media/track.m4a";

async function playUri(uri: string, network: string) {
  const audio = { playSource: jest.fn(), unloadSource: jest.fn() };
  const listener = jest.fn();
  createSimulatedAudio(createSimulation({ network }), audio).playSource({ uri }, listener);
  await Promise.resolve();
  return { isLoaded: audio.playSource.mock.calls.length > 0, events: listener.mock.calls.flat() };
}

it("streams while online", async () => {
  expect(await playUri(STREAM_URL, "online")).toEqual({ isLoaded: true, events: [] });
});

it("fails a stream in airplane mode", async () => {
  expect(await playUri(STREAM_URL, "offline")).toEqual({ isLoaded: false, events: [{ type: "failed" }] });
});

it("stalls a stream when the network is unresponsive", async () => {
  expect(await playUri(STREAM_URL, "unresponsive")).toEqual({ isLoaded: false, events: [] });
});

it("plays a stored file in airplane mode", async () => {
  expect(await playUri("blob:http://localhost/1", "offline")).toEqual({ isLoaded: true, events: [] });
});
