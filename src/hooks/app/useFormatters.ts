import { useTranslation } from "react-i18next";
import { formatBytes, formatDistance, formatDuration } from "@/utils/format";
import { useSettings } from "../settings/useSettings";

interface Formatters {
  formatBytes: (byteCount: number) => string;
  formatDistance: (distanceM: number) => string;
  formatDuration: (durationSec: number) => string;
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  return {
    formatBytes: (byteCount) => formatBytes(t, byteCount),
    formatDistance: (distanceM) => formatDistance(t, distanceM, distanceUnit),
    formatDuration: (durationSec) => formatDuration(t, durationSec),
  };
}
