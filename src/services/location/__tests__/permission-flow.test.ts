import { isDisclosureVisibleAtom, isForegroundOnlyAtom } from "@/atoms/location-atoms";
import { createRestartedAdapters } from "@/test/app-lifecycle";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { flushPromises } from "@/test/flush-promises";
import { createGuideHarness } from "@/test/guide/guide-harness";
import { createWalkHarness, INSIDE_POSITION, OUTSIDE_POSITION } from "@/test/guide/walk-harness";

async function openGuideAt(position, background = "undetermined", adapters = createFakeAdapters()) {
  adapters.location.setPermissions({ background });
  const walk = await createWalkHarness({ adapters });
  await walk.sendFix(position);
  return walk;
}

describe("background permission", () => {
  it("is not offered to a user who browses from outside the area", async () => {
    const walk = await openGuideAt(OUTSIDE_POSITION);

    expect(walk.store.get(isDisclosureVisibleAtom)).toBe(false);
  });

  it("starts with the disclosure, before any system prompt", async () => {
    const walk = await openGuideAt(INSIDE_POSITION);

    expect(walk.store.get(isDisclosureVisibleAtom)).toBe(true);
    expect(walk.adapters.location.shownPrompts).toEqual([]);
  });

  it("starts background updates once it is granted", async () => {
    const walk = await openGuideAt(INSIDE_POSITION);

    await walk.location.answerDisclosure(true);
    await flushPromises();

    expect(walk.adapters.location.getBackgroundMode()).toBe("walk");
  });

  it("leaves auto-play running in the foreground when it is refused", async () => {
    const walk = await openGuideAt(INSIDE_POSITION);
    walk.adapters.location.setPromptAnswers({ background: "denied" });
    await walk.location.answerDisclosure(true);

    await walk.walkToSpots(1);

    expect(walk.store.get(isForegroundOnlyAtom)).toBe(true);
    expect(walk.getPlayedTitles()).toEqual(["Spot 1"]);
  });

  it("is not requested when the disclosure is declined", async () => {
    const walk = await openGuideAt(INSIDE_POSITION);

    await walk.location.answerDisclosure(false);

    expect(walk.adapters.location.shownPrompts).toEqual([]);
  });

  it("is not offered again after a refusal and a restart", async () => {
    const { adapters, location } = await openGuideAt(INSIDE_POSITION);
    await location.answerDisclosure(false);

    const walk = await openGuideAt(INSIDE_POSITION, "undetermined", await createRestartedAdapters(adapters));

    expect(walk.store.get(isDisclosureVisibleAtom)).toBe(false);
  });

  it("is offered again when the user enables it", async () => {
    const walk = await openGuideAt(INSIDE_POSITION);
    await walk.location.answerDisclosure(false);

    await walk.location.enableBackgroundLocation();

    expect(walk.store.get(isDisclosureVisibleAtom)).toBe(true);
  });

  it("leads to Settings when the system no longer prompts", async () => {
    const walk = await openGuideAt(INSIDE_POSITION, "blocked");

    await walk.location.answerDisclosure(true);

    expect(walk.adapters.location.openedSettingsPages).toEqual(["app"]);
  });

  it("leads to Settings when a refused permission reads as undetermined after a restart", async () => {
    const { adapters, location } = await openGuideAt(INSIDE_POSITION);
    adapters.location.setPromptAnswers({ background: "denied" });
    await location.answerDisclosure(true);
    const walk = await openGuideAt(INSIDE_POSITION, "undetermined", await createRestartedAdapters(adapters));
    await walk.location.enableBackgroundLocation();

    await walk.location.answerDisclosure(true);

    expect(walk.adapters.location.openedSettingsPages).toEqual(["app"]);
  });

  it("is not used while the setting is off", async () => {
    const walk = await openGuideAt(INSIDE_POSITION, "granted");

    await walk.settings.updateSettings({ backgroundLocation: false });
    await flushPromises();

    expect(walk.adapters.location.getBackgroundMode()).toBeNull();
  });
});

describe("resolveLocationIssue", () => {
  it.each([
    [{ foreground: "undetermined" }, { shownPrompts: ["foreground"], openedSettingsPages: [] }],
    [{ foreground: "blocked" }, { shownPrompts: [], openedSettingsPages: ["app"] }],
    [{ isPrecise: false }, { shownPrompts: [], openedSettingsPages: ["app"] }],
    [{ areServicesEnabled: false }, { shownPrompts: [], openedSettingsPages: ["location-services"] }],
  ] as const)("answers %j with %j", async (permissions, expectedCalls) => {
    const { adapters, location } = await createGuideHarness();
    adapters.location.setPermissions(permissions);

    await location.resolveLocationIssue();

    expect(adapters.location).toMatchObject(expectedCalls);
  });
});
