import { hasErrorCode } from "@/api/errors";
import { fetchManifest } from "@/api/packages";
import { HOUR_MS } from "@/constants/units";
import { isNewerVersion } from "@/domain/download/download-state";
import { getElapsedMs } from "@/utils/elapsed-time";
import type { ConnectivityService } from "../connectivity/connectivity-service";
import type { ServiceContext } from "../service-context";
import type { PackageStore } from "./package-store";
import type { TrackStore } from "./track-store";

const CHECK_INTERVAL_MS = HOUR_MS;

export async function recordCatalogVersion(packages: PackageStore, areaId: string, version: string): Promise<void> {
  const record = packages.findRecord(areaId);
  if (record && isNewerVersion(version, record.catalogVersion)) {
    await packages.updateRecord(areaId, () => ({ catalogVersion: version }));
  }
}

/** Marks stale areas and updates stored tracks: at start-up, on reconnect and on return to the foreground. */
export function startVersionChecks(
  { adapters, api, reportError }: ServiceContext,
  { connectivity, packages, tracks }: { connectivity: ConnectivityService; packages: PackageStore; tracks: TrackStore },
): void {
  const checkTimesByAreaId = new Map<string, number>();
  let isChecking = false;

  async function checkVersion(areaId: string, language: string): Promise<void> {
    const nowMs = adapters.clock.getNowMs();
    if (getElapsedMs(checkTimesByAreaId.get(areaId) ?? -Infinity, nowMs) < CHECK_INTERVAL_MS) return;
    try {
      const { version } = await fetchManifest(api, { areaId, language, access: "free" });
      await recordCatalogVersion(packages, areaId, version);
    } catch (error) {
      // The download of an area that has left the catalog keeps working.
      if (!hasErrorCode(error, "not_found")) throw error;
    }
    checkTimesByAreaId.set(areaId, nowMs);
  }

  async function checkVersions(): Promise<void> {
    if (isChecking) return;
    isChecking = true;
    try {
      for (const { area, installed } of packages.listRecords()) {
        if (installed) await checkVersion(area.id, area.language);
      }
      await tracks.updateTracks();
    } catch (error) {
      reportError(error);
    } finally {
      isChecking = false;
    }
  }

  connectivity.subscribeToRetry(() => void checkVersions());
  void checkVersions();
}
