/** A video that fills its parent and starts by itself, with the system's controls and a landscape full-screen mode. */
export interface VideoAdapterProps {
  /** Read at mount, like `startPositionSec`. */
  uri: string;
  startPositionSec: number;
  /** Called once, when the video has loaded. It then starts, unless the app is in the background. */
  onReady: () => void;
  /** A video that stops to buffer counts as playing. */
  onPlayingChange: (isPlaying: boolean) => void;
  /** Loading or playback failed at `positionSec`. The player has left full screen, so it can be unmounted. */
  onError: (positionSec: number) => void;
}
