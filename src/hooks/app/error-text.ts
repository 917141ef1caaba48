import type { TFunction } from "i18next";
import { NetworkError } from "@/api/errors";
import { InsufficientSpaceError } from "@/domain/download/free-space";
import { MAX_DAY_COUNT, MAX_STOPS_PER_DAY, TripLimitError } from "@/domain/trip/trip-limits";
import { formatBytes } from "@/utils/format";

export function getErrorText(t: TFunction, error: unknown): string {
  if (error instanceof InsufficientSpaceError) {
    return t("downloads.messages.space", { size: formatBytes(t, error.missingBytes) });
  }
  if (error instanceof TripLimitError) {
    return t(`trips.errors.${error.limit}`, { maxCount: error.limit === "days" ? MAX_DAY_COUNT : MAX_STOPS_PER_DAY });
  }
  return t(error instanceof NetworkError ? "common.needsConnectionMessage" : "common.errorMessage");
}
