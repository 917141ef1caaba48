import { useState, type ReactNode } from "react";
import type { Position } from "@/domain/geo/position";
import { parsePosition } from "./parse-position";

interface Props {
  position: Position | null;
  onChange: (position: Position | null) => void;
}

function formatPosition(position: Position | null): string {
  return position ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}` : "";
}

export function PositionField({ position, onChange }: Props): ReactNode {
  const [draftText, setDraftText] = useState<string | null>(null);
  const [isInvalid, setInvalid] = useState(false);

  function submitDraft(): void {
    if (draftText === null) return;
    const draftPosition = parsePosition(draftText);
    const isValid = draftPosition !== null || draftText.trim() === "";
    setInvalid(!isValid);
    if (!isValid) return;
    onChange(draftPosition);
    setDraftText(null);
  }

  return (
    <>
      <label className="panel-field">
        <span>Latitude, longitude</span>
        <input
          value={draftText ?? formatPosition(position)}
          placeholder="No GPS signal"
          aria-invalid={isInvalid}
          onChange={(event) => setDraftText(event.target.value)}
          onBlur={submitDraft}
          onKeyDown={({ key }) => {
            if (key === "Enter") submitDraft();
          }}
        />
      </label>
      {isInvalid && (
        <p role="alert" className="panel-error">
          Enter degrees, such as 43.7312, 7.4212, or leave it empty for no signal.
        </p>
      )}
    </>
  );
}
