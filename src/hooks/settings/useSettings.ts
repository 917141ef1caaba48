import { useAtomValue } from "jotai";
import { settingsAtom } from "@/atoms/settings-atom";
import type { Settings } from "@/domain/settings";

export function useSettings(): Settings {
  return useAtomValue(settingsAtom);
}
