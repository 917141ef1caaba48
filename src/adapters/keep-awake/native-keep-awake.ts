import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { KeepAwakeAdapter } from "./keep-awake-adapter";

const LOCK_TAG = "waytale";

export const nativeKeepAwake: KeepAwakeAdapter = {
  setEnabled: (isEnabled) => (isEnabled ? activateKeepAwakeAsync(LOCK_TAG) : deactivateKeepAwake(LOCK_TAG)),
};
