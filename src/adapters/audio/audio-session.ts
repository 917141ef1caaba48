import { setAudioModeAsync, setIsAudioActiveAsync, type InterruptionMode } from "expo-audio";
import { AppState, Platform } from "react-native";

/** iOS deactivates the session 100 ms after a pause or a finish, which would silence a source that starts sooner. */
const IOS_DEACTIVATION_DELAY_MS = 300;

interface AudioSession {
  /** Rejects when iOS refuses the session, as it does during a call. */
  activateSession: () => Promise<void>;
  /** Must be called when a player pauses or finishes. `isIdle` means that no narration is loaded. */
  recordRelease: (isIdle: boolean) => void;
  restoreMode: () => Promise<void>;
}

/** An omitted field would revert to its default. */
function setInterruptionMode(interruptionMode: InterruptionMode): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode });
}

/** The mode is set once, because each change also resets the system's audio mode and speakerphone. */
function createAndroidSession(): AudioSession {
  let isModeSet = false;

  async function restoreMode(): Promise<void> {
    await setInterruptionMode("doNotMix");
    isModeSet = true;
  }

  return {
    activateSession: () => (isModeSet ? Promise.resolve() : restoreMode()),
    recordRelease: () => undefined,
    restoreMode,
  };
}

function createIosSession(onError: (error: unknown) => void): AudioSession {
  let deactivation = Promise.resolve();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let currentMode: InterruptionMode = "mixWithOthers";

  function changeMode(mode: InterruptionMode): Promise<void> {
    currentMode = mode;
    return setInterruptionMode(mode);
  }

  return {
    async activateSession() {
      clearTimeout(idleTimer);
      await deactivation;
      // Only doNotMix has lock-screen controls, and only a mixable mode may start in the background.
      await changeMode(AppState.currentState === "active" ? "doNotMix" : "duckOthers");
      await setIsAudioActiveAsync(true);
    },
    recordRelease(isIdle) {
      deactivation = new Promise((resolve) => setTimeout(resolve, IOS_DEACTIVATION_DELAY_MS));
      clearTimeout(idleTimer);
      if (!isIdle) return;
      // expo-audio activates the session after any call. In another mode that would duck or stop the user's music.
      idleTimer = setTimeout(() => void changeMode("mixWithOthers").catch(onError), IOS_DEACTIVATION_DELAY_MS);
    },
    restoreMode: () => setInterruptionMode(currentMode),
  };
}

export function createAudioSession(onError: (error: unknown) => void): AudioSession {
  return Platform.OS === "ios" ? createIosSession(onError) : createAndroidSession();
}
