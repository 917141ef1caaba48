export interface KeepAwakeAdapter {
  /** While enabled, the screen neither dims nor locks. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
}
