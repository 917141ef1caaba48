import {
  guideModeAtom,
  isDisclosureVisibleAtom,
  locationIssueAtom,
  locationPermissionsAtom,
} from "@/atoms/location-atoms";
import { settingsAtom } from "@/atoms/settings-atom";
import { createDocumentRepository } from "@/db/document-repository";
import type { ServiceContext } from "../service-context";
import type { SettingsService } from "../settings/settings-service";

export interface PermissionFlow {
  refreshPermissions: () => Promise<void>;
  /** Shows the system prompt or opens Settings, whichever can resolve the current issue. */
  resolveLocationIssue: () => Promise<void>;
  /** Turns the setting on and forgets an earlier refusal, so a running or the next guide shows the disclosure. */
  enableBackgroundLocation: () => Promise<void>;
  answerDisclosure: (isAccepted: boolean) => Promise<void>;
}

export async function createPermissionFlow(
  { adapters, database, store, reportError }: ServiceContext,
  { settings }: { settings: SettingsService },
): Promise<PermissionFlow> {
  const { appState, location } = adapters;
  const answerRepository = createDocumentRepository<boolean>(database, "has-answered-location-disclosure");
  const requestRepository = createDocumentRepository<boolean>(database, "has-requested-background-location");
  let hasAnsweredDisclosure = (await answerRepository.readDocument()) ?? false;
  const wasRequestedBeforeLaunch = (await requestRepository.readDocument()) ?? false;

  async function refreshPermissions(): Promise<void> {
    const permissions = await location.getPermissions();
    // After a relaunch iOS reports a refused background permission as undetermined, but shows no second prompt.
    const isBlocked = wasRequestedBeforeLaunch && permissions.background === "undetermined";
    store.set(locationPermissionsAtom, isBlocked ? { ...permissions, background: "blocked" } : permissions);
  }

  async function requestBackgroundPermission(): Promise<void> {
    await requestRepository.writeDocument(true);
    await location.requestBackgroundPermission();
  }

  function updateDisclosure(): void {
    const isGuideRunning = store.get(guideModeAtom) !== null && store.get(locationIssueAtom) === null;
    const isPermissionMissing =
      store.get(settingsAtom).backgroundLocation && store.get(locationPermissionsAtom).background !== "granted";
    store.set(isDisclosureVisibleAtom, isGuideRunning && isPermissionMissing && !hasAnsweredDisclosure);
  }

  async function setDisclosureAnswered(hasAnswered: boolean): Promise<void> {
    hasAnsweredDisclosure = hasAnswered;
    updateDisclosure();
    await answerRepository.writeDocument(hasAnswered);
  }

  await refreshPermissions().catch(reportError);
  store.sub(guideModeAtom, updateDisclosure);
  store.sub(locationPermissionsAtom, updateDisclosure);
  store.sub(settingsAtom, updateDisclosure);
  // This handler only reads: a request from it would loop Android's dialog, which itself changes the app state.
  appState.subscribe((isActive) => {
    if (isActive) refreshPermissions().catch(reportError);
  });

  return {
    refreshPermissions,
    async resolveLocationIssue() {
      await refreshPermissions();
      const issue = store.get(locationIssueAtom);
      if (issue === null) return;
      if (issue === "permission-needed") await location.requestForegroundPermission();
      else await location.openSettings(issue === "location-off" ? "location-services" : "app");
      await refreshPermissions();
    },
    async enableBackgroundLocation() {
      await settings.updateSettings({ backgroundLocation: true });
      await setDisclosureAnswered(false);
    },
    async answerDisclosure(isAccepted) {
      await setDisclosureAnswered(true);
      if (!isAccepted) return;
      if (store.get(locationPermissionsAtom).background === "blocked") await location.openSettings("app");
      else await requestBackgroundPermission();
      await refreshPermissions();
    },
  };
}
