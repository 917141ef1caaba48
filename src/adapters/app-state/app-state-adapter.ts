import type { Unsubscribe } from "@/utils/subscription";

export interface AppStateAdapter {
  /** True while the app is visible and has focus. */
  isActive: () => boolean;
  subscribe: (listener: (isActive: boolean) => void) => Unsubscribe;
}
