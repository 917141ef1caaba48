import { getGreatCircleBearing } from "geolib";
import type { SimulationState } from "../simulation";
import type { Journey, JourneyStop } from "./journey";

/** The time spent at a stop after its narration, if any, has ended. */
const STOP_DURATION_SEC = 10;

export interface JourneyProgress {
  journey: Journey;
  distanceM: number;
  /** The current stop, or the next one while moving. */
  stopIndex: number;
  stopElapsedSec: number;
  isPaused: boolean;
  playedTitles: string[];
}

export function createProgress(journey: Journey): JourneyProgress {
  return { journey, distanceM: 0, stopIndex: 0, stopElapsedSec: 0, isPaused: false, playedTitles: [] };
}

export function getJourneyLengthM({ samples }: Journey): number {
  return samples.length - 1;
}

export function findCurrentStop({ journey, distanceM, stopIndex }: JourneyProgress): JourneyStop | null {
  const stop = journey.stops[stopIndex];
  return stop && distanceM >= stop.distanceM ? stop : null;
}

export function isJourneyFinished(progress: JourneyProgress): boolean {
  return progress.distanceM >= getJourneyLengthM(progress.journey) && !findCurrentStop(progress);
}

/** Never moves past the next stop, however large `elapsedSec` is. */
export function advanceProgress(progress: JourneyProgress, elapsedSec: number): JourneyProgress {
  const { journey, distanceM, stopIndex } = progress;
  if (findCurrentStop(progress)) {
    const stopElapsedSec = progress.stopElapsedSec + elapsedSec;
    if (stopElapsedSec < STOP_DURATION_SEC) return { ...progress, stopElapsedSec };
    return { ...progress, stopIndex: stopIndex + 1, stopElapsedSec: 0 };
  }

  const maxDistanceM = journey.stops[stopIndex]?.distanceM ?? getJourneyLengthM(journey);
  return { ...progress, distanceM: Math.min(distanceM + journey.speedMps * elapsedSec, maxDistanceM) };
}

export function getMeasurements(
  progress: JourneyProgress,
): Pick<SimulationState, "position" | "speedMps" | "headingDeg"> {
  const { journey, distanceM, isPaused } = progress;
  const position = journey.samples[Math.floor(distanceM)] ?? null;
  const nextPosition = journey.samples[Math.floor(distanceM) + 1];
  const isMoving = !isPaused && !findCurrentStop(progress) && !isJourneyFinished(progress);
  return {
    position,
    speedMps: isMoving ? journey.speedMps : 0,
    headingDeg: position && nextPosition ? getGreatCircleBearing(position, nextPosition) : null,
  };
}
