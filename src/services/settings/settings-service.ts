import { settingsAtom } from "@/atoms/settings-atom";
import { createDocumentRepository } from "@/db/document-repository";
import { getDefaultSettings, getLocaleTag, type Settings } from "@/domain/settings";
import { i18n } from "@/i18n/i18n";
import { createSerialQueue } from "@/utils/serial-queue";
import type { ServiceContext } from "../service-context";

export interface SettingsService {
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

/** Stores only what the user changed, so the other settings keep following the device's locale. */
export async function createSettingsService({ adapters, database, store }: ServiceContext): Promise<SettingsService> {
  const repository = createDocumentRepository<Partial<Settings>>(database, "settings");
  const enqueueTask = createSerialQueue();

  async function applyOverrides(overrides: Partial<Settings> | null): Promise<void> {
    const settings = { ...getDefaultSettings(adapters.appInfo.locale), ...overrides };
    const localeTag = getLocaleTag(settings.language, adapters.appInfo.locale);
    if (i18n.language !== localeTag) await i18n.changeLanguage(localeTag);
    store.set(settingsAtom, settings);
  }

  await applyOverrides(await repository.readDocument());

  return {
    updateSettings: (changes) =>
      enqueueTask(async () => {
        const overrides = { ...(await repository.readDocument()), ...changes };
        await repository.writeDocument(overrides);
        await applyOverrides(overrides);
      }),
  };
}
