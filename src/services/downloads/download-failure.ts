import { hasErrorCode, NetworkError } from "@/api/errors";
import type { DownloadFailure } from "@/domain/download/download-state";
import { InsufficientSpaceError } from "@/domain/download/free-space";
import { InvalidPackageError } from "@/domain/download/package-manifest";

export class ChecksumError extends Error {
  override readonly name = "ChecksumError";
}

/** After such an error a download waits and then continues by itself. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || hasErrorCode(error, "service_unavailable", "rate_limited");
}

export function toDownloadFailure(error: unknown): DownloadFailure {
  if (error instanceof InsufficientSpaceError) return { reason: "space", missingBytes: error.missingBytes };
  if (error instanceof InvalidPackageError || error instanceof ChecksumError) return { reason: "corrupt" };
  return { reason: hasErrorCode(error, "not_found") ? "removed" : "unknown" };
}
