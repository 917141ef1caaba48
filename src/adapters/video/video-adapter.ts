/** A video that fills its parent and starts by itself, with the system's controls and a landscape full-screen mode. */
export interface VideoAdapterProps {
  /** Read at mount, like `startPositionSec`. */
  uri: string;
  startPositionSec: number;
  /** Called once, when playback starts. */
  onReady: () => void;
  /** Loading or playback failed at `positionSec`. The player has left full screen, so it can be unmounted. */
  onError: (positionSec: number) => void;
}
