import type { PackageManifest } from "./package-manifest";

export type DownloadFailure = { reason: "space"; missingBytes: number } | { reason: "corrupt" | "removed" | "unknown" };

type WaitReason = "other-download" | "connection" | "paused";
type StaleReason = "access" | "version" | "language";

export type DownloadState =
  | { status: "queued"; waitReason: WaitReason }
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

export function isFreePartOnly({ area, installed }: PackageRecord): boolean {
  return installed !== null && area.tracks.some((track) => !isTrackInstalled(track, installed));
}

export function isInstalledInLanguage({ manifest, requestedLanguage }: InstalledPackage, language: string): boolean {
  return language === requestedLanguage || language === manifest.language;
}

export function isNewerVersion(version: string, otherVersion: string): boolean {
  return Date.parse(version) > Date.parse(otherVersion);
}

function getStaleReason(record: PackageRecord, conditions: DownloadConditions): StaleReason | null {
  const { catalogVersion, installed } = record;
  if (!installed) return null;
  if (conditions.hasFullAccess && isFreePartOnly(record)) return "access";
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

/** The reason for the status, or the status itself when it has none. */
export function getStateDetail(
  state: DownloadState,
): WaitReason | StaleReason | DownloadFailure["reason"] | "downloading" | "done" {
  switch (state.status) {
    case "queued":
      return state.waitReason;
    case "failed":
      return state.failure.reason;
    case "stale":
      return state.staleReason;
    default:
      return state.status;
  }
}

/** An unfinished transfer is cancelled, which keeps an installed version. Otherwise that version is deleted. */
export function getRemoval({ status }: DownloadState): "cancel" | "delete" {
  return status === "done" || status === "stale" ? "delete" : "cancel";
}

export type DownloadActionName = "pause" | "resume" | "retry" | "update" | "getRest";

/** Null when the download can only be removed. */
export function getDownloadActionName(state: DownloadState): DownloadActionName | null {
  switch (state.status) {
    case "queued":
      return state.waitReason === "paused" ? "resume" : "pause";
    case "downloading":
      return "pause";
    case "failed":
      return state.failure.reason === "removed" ? null : "retry";
    case "stale":
      return state.staleReason === "access" ? "getRest" : "update";
    case "done":
      return null;
  }
}
