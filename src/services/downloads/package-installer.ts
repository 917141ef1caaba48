import { PackageChangedError } from "@/api/byte-range";
import { hasErrorCode } from "@/api/errors";
import { fetchManifest } from "@/api/packages";
import type { Area } from "@/api/types";
import { languageAtom } from "@/atoms/settings-atom";
import { getPackageAccess } from "@/domain/download/package-access";
import { AREA_ENTRY_NAME, getNamedEntryPath } from "@/domain/download/package-manifest";
import type { EntitlementService } from "../membership/entitlement-service";
import type { ServiceContext } from "../service-context";
import { ChecksumError } from "./download-failure";
import { reportProgress } from "./download-progress";
import { readJsonFile } from "./local-files";
import { fetchMissingFiles, verifyFiles } from "./package-files";
import type { PackageStore } from "./package-store";

const MAX_ATTEMPT_COUNT = 3;

interface InstallOptions {
  signal: AbortSignal;
  onConnect: () => void;
}

export interface PackageInstaller {
  /** Fetches the current package for the user's language and access. The old one is replaced in the last step. */
  installPackage: (areaId: string, options: InstallOptions) => Promise<void>;
}

export function createPackageInstaller(
  context: ServiceContext,
  { entitlement, packages }: { entitlement: EntitlementService; packages: PackageStore },
): PackageInstaller {
  const { adapters, api, store } = context;

  async function attemptInstall(areaId: string, { signal, onConnect }: InstallOptions): Promise<void> {
    const language = store.get(languageAtom);
    const access = getPackageAccess(areaId, entitlement.getAccess);
    const manifest = await fetchManifest(api, { areaId, language, access }, signal);
    onConnect();

    await packages.updateTransfer(areaId, { manifest, bytesTotal: manifest.packageBytes });
    await packages.deleteUnusedFiles();
    await fetchMissingFiles(context, manifest, {
      signal,
      onProgress: (remainingBytes) => reportProgress(store, manifest, remainingBytes),
    });
    await verifyFiles(adapters.fileStorage, manifest);

    const area = await readJsonFile<Area>(adapters.fileStorage, getNamedEntryPath(manifest, AREA_ENTRY_NAME));
    const installed = { manifest, requestedLanguage: language };
    // A record without a transfer has been cancelled meanwhile.
    await packages.updateRecord(areaId, ({ transfer }) =>
      transfer ? { area, installed, transfer: null, catalogVersion: manifest.version } : {},
    );
    await packages.deleteUnusedFiles();
  }

  return {
    async installPackage(areaId, options) {
      for (let attemptCount = 1; ; attemptCount += 1) {
        try {
          await attemptInstall(areaId, options);
          return;
        } catch (error) {
          const isLocked = hasErrorCode(error, "content_locked");
          const isRecoverable = isLocked || error instanceof PackageChangedError || error instanceof ChecksumError;
          if (!isRecoverable || options.signal.aborted || attemptCount === MAX_ATTEMPT_COUNT) throw error;
          if (isLocked) await entitlement.refreshEntitlement();
        }
      }
    },
  };
}
