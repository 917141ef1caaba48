import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { KeepAwakeAdapter } from "./keep-awake-adapter";

const LOCK_TAG = "waytale";

export const nativeKeepAwake: KeepAwakeAdapter = {
  async setEnabled(isEnabled) {
    // Android keeps the tag of a destroyed activity, and ignores an activation while it has one. Both calls are made
    // before either is awaited, so that a later `setEnabled` cannot run between them.
    const deactivation = deactivateKeepAwake(LOCK_TAG);
    await Promise.all([deactivation, isEnabled && activateKeepAwakeAsync(LOCK_TAG)]);
  },
};
