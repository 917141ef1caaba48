import { createContext, use } from "react";
import type { PlatformComponents } from "@/adapters/platform-components";

export const PlatformComponentsContext = createContext<PlatformComponents | null>(null);

export function usePlatformComponents(): PlatformComponents {
  const platformComponents = use(PlatformComponentsContext);
  if (!platformComponents) throw new Error("usePlatformComponents must be called inside PlatformComponentsContext");
  return platformComponents;
}
