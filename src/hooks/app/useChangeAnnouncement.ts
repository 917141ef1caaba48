import { useState } from "react";
import { useAnnouncement } from "./useAnnouncement";

/** Like `useAnnouncement`, but silent about the `message` that the component mounts with. */
export function useChangeAnnouncement(message: string | null): void {
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && message !== initialMessage) setHasChanged(true);
  useAnnouncement(hasChanged ? message : null);
}
