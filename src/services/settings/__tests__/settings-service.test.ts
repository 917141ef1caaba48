import { createServices } from "@/app/create-services";
import { settingsAtom } from "@/atoms/settings-atom";
import { i18n } from "@/i18n/i18n";
import { createFakeAdapters } from "@/test/create-fake-adapters";

it.each([
  ["zh", "zh"],
  ["fr", "en"],
])("defaults a device in %s to the language %s", async (languageCode, expectedLanguage) => {
  const adapters = createFakeAdapters();
  adapters.appInfo.locale.languageCode = languageCode;

  const { store } = await createServices(adapters);

  expect(store.get(settingsAtom).language).toBe(expectedLanguage);
});

it("keeps concurrent changes across a restart", async () => {
  const adapters = createFakeAdapters();
  const { settings } = await createServices(adapters);
  await Promise.all([settings.updateSettings({ radiusScale: 2 }), settings.updateSettings({ autoPlay: false })]);

  const { store } = await createServices(adapters);

  expect(store.get(settingsAtom)).toMatchObject({ radiusScale: 2, autoPlay: false });
});

it("switches the interface to the chosen language", async () => {
  const { settings } = await createServices(createFakeAdapters());

  await settings.updateSettings({ language: "zh" });

  expect(i18n.t("common.back")).toBe("返回");
});
