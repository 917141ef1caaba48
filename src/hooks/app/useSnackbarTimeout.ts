import { useAtom, useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { isSnackbarCoveredAtom, snackbarAtom } from "@/atoms/snackbar-atom";
import { useServices } from "./useServices";

const DURATION_MS = 7000;
/** Leaves time to move a screen reader's focus to the action. */
const SCREEN_READER_DURATION_MS = 30_000;

/** Hides each snackbar after its duration. Call it once, above the screens, so that navigation does not restart it. */
export function useSnackbarTimeout(): void {
  const { screenReader } = useServices().adapters;
  const [isScreenReaderRunning, setIsScreenReaderRunning] = useState(false);
  const [message, setMessage] = useAtom(snackbarAtom);
  const isCovered = useAtomValue(isSnackbarCoveredAtom);
  const durationMs = message?.action && isScreenReaderRunning ? SCREEN_READER_DURATION_MS : DURATION_MS;

  useEffect(() => {
    if (message?.action) void screenReader.isRunning().then(setIsScreenReaderRunning);
  }, [message, screenReader]);

  useEffect(() => {
    if (!message || isCovered) return;
    const timer = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timer);
  }, [message, isCovered, durationMs, setMessage]);
}
