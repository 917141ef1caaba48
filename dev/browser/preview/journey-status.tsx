import type { ReactNode } from "react";
import {
  findCurrentStop,
  getJourneyLengthM,
  isJourneyFinished,
  type JourneyProgress,
} from "../../simulation/journey/journey-progress";
import type { JourneyRunner } from "../../simulation/journey/journey-runner";
import { Button } from "./controls/button";

interface Props {
  runner: JourneyRunner;
  progress: JourneyProgress;
}

function getStatusText(progress: JourneyProgress): string {
  const { journey, stopIndex, isPaused } = progress;
  if (isJourneyFinished(progress)) return "Arrived";
  if (isPaused) return "Paused";

  const currentStop = findCurrentStop(progress);
  if (currentStop) return `At ${currentStop.name}`;
  if (journey.mode === "drive") return `Driving to ${journey.destination.name}`;
  return `Walking to ${journey.stops[stopIndex]?.name ?? "the end"}`;
}

function formatKilometers(distanceM: number): string {
  return (distanceM / 1000).toFixed(2);
}

export function JourneyStatus({ runner, progress }: Props): ReactNode {
  const { journey, distanceM, isPaused, playedTitles } = progress;
  const lengthM = getJourneyLengthM(journey);

  return (
    <>
      <div className="panel-row">
        <span role="status" className="journey-status">
          {getStatusText(progress)}
        </span>
        <span className="panel-hint journey-distance">
          {formatKilometers(distanceM)} of {formatKilometers(lengthM)} km
        </span>
      </div>
      <div className="panel-row">
        <progress className="journey-progress" aria-label="Distance covered" value={distanceM} max={lengthM} />
        <Button
          label={isPaused ? "Resume" : "Pause"}
          isDisabled={isJourneyFinished(progress)}
          onClick={() => runner.setPaused(!isPaused)}
        />
        <Button label="Stop" onClick={runner.stopJourney} />
      </div>
      <ol className="journey-narrations" aria-label="Played so far">
        {playedTitles.map((title, index) => (
          <li key={index}>{title}</li>
        ))}
      </ol>
    </>
  );
}
