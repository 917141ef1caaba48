import { EventEmitter } from "expo";
import { createElement, useImperativeHandle, useState, type Ref } from "react";

/** The commands that the app sent to a video view. */
export const videoViewCommands = { exitFullscreen: jest.fn() };

export const getInitialStatus = jest.fn(() => "loading");

/** Use as `jest.mock("expo-video", () => jest.requireActual("@/test/native-modules/expo-video"))`. */
export function useVideoPlayer(source: string, setUpPlayer: (player: object) => void) {
  const [player] = useState(() => {
    const newPlayer = Object.assign(new EventEmitter(), {
      source,
      status: getInitialStatus(),
      play: jest.fn(),
      seekBy: jest.fn(),
    });
    setUpPlayer(newPlayer);
    return newPlayer;
  });
  return player;
}

/** A host element with the test id "VideoView". A test emits events through its `player` prop. */
export function VideoView({ ref, ...props }: { ref: Ref<typeof videoViewCommands> }) {
  useImperativeHandle(ref, () => videoViewCommands);
  return createElement("VideoView", { ...props, testID: "VideoView" });
}
