import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect, useRef } from "react";
import { playbackStatusAtom } from "@/atoms/playback-atoms";
import { useServices } from "./useServices";

/**
 * Announces each new `message` of the focused screen to screen readers. During narration only the latest one is kept,
 * and it is announced once the narration stops. `message` must not contain a distance or a countdown, which would
 * change it every second.
 */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = useServices().adapters;
  const isFocused = useIsFocused();
  const playbackStatus = useAtomValue(playbackStatusAtom);
  const isNarrating = playbackStatus === "loading" || playbackStatus === "playing";
  const pendingMessageRef = useRef<string | null>(null);

  useEffect(() => {
    if (message !== null) pendingMessageRef.current = message;
  }, [message]);

  useEffect(() => {
    if (!isFocused) pendingMessageRef.current = null;
    if (isNarrating || pendingMessageRef.current === null) return;
    screenReader.announceMessage(pendingMessageRef.current);
    pendingMessageRef.current = null;
  }, [message, isFocused, isNarrating, screenReader]);
}
