import { isOnlineAtom } from "@/atoms/connectivity-atom";
import { storyRecordsAtom } from "@/atoms/drive-atoms";
import { languageAtom } from "@/atoms/settings-atom";
import type { ServiceContext } from "../service-context";
import type { DriveSessionStore } from "./drive-session-store";
import type { DriveStoryService } from "./drive-story-service";

/** Refetches the stories of the drive's records after a language change, or once online if that failed. */
export function startRecordTranslation(
  { store, reportError }: ServiceContext,
  driveStories: DriveStoryService,
  sessionStore: DriveSessionStore,
): void {
  let isTranslationPending = false;

  async function translateRecords(): Promise<void> {
    const language = store.get(languageAtom);
    const recordedStories = Array.from(store.get(storyRecordsAtom).values(), ({ story }) => story);
    const translatedStories = await driveStories.refetchStories(recordedStories);
    if (language !== store.get(languageAtom)) return;

    // The records can change during the request. Saving all of them keeps their order.
    const records = Array.from(store.get(storyRecordsAtom).values(), ({ story, state }) => ({
      story: translatedStories.find(({ id }) => id === story.id) ?? story,
      state,
    }));
    sessionStore.saveStoryRecords(records);
    isTranslationPending = false;
  }

  store.sub(languageAtom, () => {
    isTranslationPending = true;
    translateRecords().catch(reportError);
  });
  store.sub(isOnlineAtom, () => {
    if (isTranslationPending && store.get(isOnlineAtom)) translateRecords().catch(reportError);
  });
}
