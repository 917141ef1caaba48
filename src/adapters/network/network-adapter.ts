import type { Unsubscribe } from "@/utils/subscription";

export interface NetworkAdapter {
  fetch: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
  /** The system's state is only a hint: it can be wrong in both directions. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}
