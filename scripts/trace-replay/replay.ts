import type { LocationFix } from "@/domain/location/fix";
import type { GuideMode } from "@/domain/location/guide-mode";
import { flushPromises } from "@/test/flush-promises";
import type { Trigger } from "./input-files";
import { startReplayGuide } from "./replay-guide";

/** The interval of the phone's progress events. Without them, the app would treat a narration as stalled. */
const PROGRESS_INTERVAL_MS = 500;

export interface NarrationStart {
  /** On the trace's own time scale. */
  startTimeSec: number;
  triggerId: string;
}

export interface ReplayResult {
  starts: NarrationStart[];
  /** How many fixes left the status line in each state. A fix that is not newer than the last is `out-of-order`. */
  fixCountsByStatus: Map<string, number>;
}

/** Delivers `fixes` to the app's services on a fake clock, then lets the queued narrations play. */
export async function replayTrace(mode: GuideMode, fixes: LocationFix[], triggers: Trigger[]): Promise<ReplayResult> {
  const { adapters, getStatusKind } = await startReplayGuide(mode, triggers);
  const { audio, clock, crashReporter, location } = adapters;
  const durationsMsById = new Map(triggers.map(({ id, durationSec }) => [id, Math.round(durationSec * 1000)]));
  const traceOriginMs = clock.getNowMs() - (fixes[0]?.timestampMs ?? 0);
  const fixCountsByStatus = new Map<string, number>();

  function getNarrationEndMs(): number | null {
    const source = audio.getState().isPlaying ? audio.playedSources.at(-1) : undefined;
    return source ? source.startedAtMs + (durationsMsById.get(source.metadata.title) ?? 0) : null;
  }

  /** Advances the clock until `deadlineMs` or until nothing plays, whichever is first. */
  async function playNarrationsUntil(deadlineMs: number): Promise<void> {
    for (
      let endMs = getNarrationEndMs();
      endMs !== null && clock.getNowMs() < deadlineMs;
      endMs = getNarrationEndMs()
    ) {
      clock.advanceTime(Math.min(PROGRESS_INTERVAL_MS, Math.min(endMs, deadlineMs) - clock.getNowMs()));
      if (clock.getNowMs() === endMs) audio.finishSource();
      await flushPromises();
    }
  }

  let latestTimestampMs = -Infinity;
  for (const fix of fixes) {
    const timestampMs = traceOriginMs + fix.timestampMs;
    await playNarrationsUntil(timestampMs);
    clock.advanceTime(Math.max(0, timestampMs - clock.getNowMs()));
    location.emitFix({ ...fix, timestampMs });
    await flushPromises();

    const status = timestampMs > latestTimestampMs ? getStatusKind() : "out-of-order";
    fixCountsByStatus.set(status, (fixCountsByStatus.get(status) ?? 0) + 1);
    latestTimestampMs = Math.max(latestTimestampMs, timestampMs);
  }
  await playNarrationsUntil(Infinity);

  if (crashReporter.capturedErrors.length > 0) {
    throw new AggregateError(crashReporter.capturedErrors, "The services reported errors during the replay");
  }
  const starts = audio.playedSources.map(({ startedAtMs, metadata }) => ({
    startTimeSec: (startedAtMs - traceOriginMs) / 1000,
    triggerId: metadata.title,
  }));
  return { starts, fixCountsByStatus };
}
