import type { PackageManifest } from "./package-manifest";

export type DownloadFailure = { reason: "space"; missingBytes: number } | { reason: "corrupt" | "removed" | "unknown" };

type StaleReason = "access" | "version" | "language";

export type DownloadState =
  | { status: "queued"; waitReason: "other-download" | "connection" | "paused" }
  | { status: "downloading" }
  | { status: "done" }
  | { status: "failed"; failure: DownloadFailure }
  | { status: "stale"; staleReason: StaleReason };

/** A package whose files are all stored and verified. */
export interface InstalledPackage {
  manifest: PackageManifest;
  /** Differs from `manifest.language` when the area lacks that language. */
  requestedLanguage: string;
}

export type TransferState = { kind: "queued" | "paused" } | { kind: "failed"; failure: DownloadFailure };

/** An unfinished first download or update. */
export interface Transfer {
  state: TransferState;
  bytesTotal: number;
  /** Null until the server has answered. */
  manifest: PackageManifest | null;
}

export interface PackageRecord {
  area: { tracks: { isFree: boolean }[] };
  /** The latest `updatedAt` that the catalog has reported for the area. */
  catalogVersion: string;
  installed: InstalledPackage | null;
  transfer: Transfer | null;
}

interface DownloadConditions {
  language: string;
  hasFullAccess: boolean;
  isActive: boolean;
  isWaitingForConnection: boolean;
}

export function isTrackInstalled(track: { isFree: boolean }, installed: InstalledPackage | null): boolean {
  return installed !== null && (track.isFree || installed.manifest.access === "full");
}

export function isInstalledInLanguage({ manifest, requestedLanguage }: InstalledPackage, language: string): boolean {
  return language === requestedLanguage || language === manifest.language;
}

export function isNewerVersion(version: string, otherVersion: string): boolean {
  return Date.parse(version) > Date.parse(otherVersion);
}

function getStaleReason(record: PackageRecord, conditions: DownloadConditions): StaleReason | null {
  const { area, catalogVersion, installed } = record;
  if (!installed) return null;
  if (conditions.hasFullAccess && area.tracks.some((track) => !isTrackInstalled(track, installed))) return "access";
  if (isNewerVersion(catalogVersion, installed.manifest.version)) return "version";
  return isInstalledInLanguage(installed, conditions.language) ? null : "language";
}

export function getDownloadState(record: PackageRecord, conditions: DownloadConditions): DownloadState {
  if (!record.transfer) {
    const staleReason = getStaleReason(record, conditions);
    return staleReason ? { status: "stale", staleReason } : { status: "done" };
  }

  const { state } = record.transfer;
  if (state.kind === "failed") return { status: "failed", failure: state.failure };
  if (state.kind === "paused") return { status: "queued", waitReason: "paused" };
  if (conditions.isWaitingForConnection) return { status: "queued", waitReason: "connection" };
  return conditions.isActive ? { status: "downloading" } : { status: "queued", waitReason: "other-download" };
}
