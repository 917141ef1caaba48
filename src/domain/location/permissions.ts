/** `blocked` is a refusal after which the system no longer shows its prompt. */
export type PermissionState = "undetermined" | "granted" | "denied" | "blocked";

export interface LocationPermissions {
  foreground: PermissionState;
  background: PermissionState;
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export type LocationIssue = "permission-needed" | "permission-blocked" | "location-off" | "approximate";

/** Services come first, because iOS reports every permission as denied while they are off. */
export function getLocationIssue(permissions: LocationPermissions): LocationIssue | null {
  if (!permissions.areServicesEnabled) return "location-off";
  if (permissions.foreground === "blocked") return "permission-blocked";
  if (permissions.foreground !== "granted") return "permission-needed";
  return permissions.isPrecise ? null : "approximate";
}
