import { createFakeAdapters } from "@/test/create-fake-adapters";
import { createGuideHarness } from "@/test/guide/guide-harness";
import { createWalkHarness, INSIDE_POSITION } from "@/test/guide/walk-harness";

it("starts watching when the user returns from Settings with the permission", async () => {
  const adapters = createFakeAdapters();
  adapters.location.setPermissions({ foreground: "blocked" });
  const walk = await createWalkHarness({ adapters });
  adapters.location.setPermissions({ foreground: "granted" });

  await walk.setAppActive(true);

  expect(adapters.location.getWatchCount()).toBe(1);
});

it("ends the watch in the background", async () => {
  const walk = await createWalkHarness();

  await walk.setAppActive(false);

  expect(walk.adapters.location.getWatchCount()).toBe(0);
});

it("starts a new watch on return to the foreground", async () => {
  const walk = await createWalkHarness();
  await walk.setAppActive(false);

  await walk.setAppActive(true);

  expect(walk.adapters.location.getWatchCount()).toBe(1);
});

it("gives no current position without permission", async () => {
  const adapters = createFakeAdapters();
  adapters.location.setPermissions({ foreground: "undetermined" });
  adapters.location.emitFix(INSIDE_POSITION);
  const { location } = await createGuideHarness(adapters);

  expect(await location.getCurrentPosition()).toBeNull();
});
