import { createServices } from "@/app/create-services";
import { settingsAtom } from "@/atoms/settings-atom";
import { i18n } from "@/i18n/i18n";
import { createFakeAdapters } from "@/test/create-fake-adapters";

async function createServicesWithLocale(locale: { languageCode: string; regionCode: string }) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.appInfo.locale, locale);
  return createServices(adapters);
}

it.each([
  ["zh", "zh"],
  ["fr", "en"],
])("defaults a device in %s to the language %s", async (languageCode, expectedLanguage) => {
  const { store } = await createServicesWithLocale({ languageCode, regionCode: "US" });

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

it.each([
  ["en", "US", "April 10, 2027"],
  ["en", "GB", "10 April 2027"],
  ["zh", "TW", "2027年4月10日"],
])("formats a date on a device in %s-%s as %s", async (languageCode, regionCode, expectedText) => {
  await createServicesWithLocale({ languageCode, regionCode });

  expect(i18n.t("history.date", { date: new Date(2027, 3, 10) })).toBe(expectedText);
});

it("distinguishes a foreign dollar from the region's own", async () => {
  await createServicesWithLocale({ languageCode: "en", regionCode: "CA" });

  expect(i18n.t("membership.price", { price: 3.99, currency: "USD" })).toBe("US$3.99");
});
