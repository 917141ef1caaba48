export function getNarrationDurationSec(
  spots: { audioId: string }[],
  tracks: { id: string; durationSec: number }[],
): number {
  const audioIds = new Set(spots.map((spot) => spot.audioId));
  let durationSec = 0;
  for (const track of tracks) {
    if (audioIds.has(track.id)) durationSec += track.durationSec;
  }
  return durationSec;
}
