import * as fc from "fast-check";
import { DAY_MS } from "@/constants/units";
import { buildEntitlement } from "@/test/builders/membership";
import { getAccess } from "../access";

const CHECKED_AT_MS = Date.parse("2027-04-10T09:00:00.000Z");
const PAID_SPOT = { isFree: false, areaId: "le-rocher" };
const MEMBERSHIP = buildEntitlement(CHECKED_AT_MS);
const AREA_UNLOCK = buildEntitlement(CHECKED_AT_MS, { expiresAt: null, areaIds: ["le-rocher"] });

it("grants free content without an entitlement", () => {
  expect(getAccess({ isFree: true, areaId: "le-rocher" }, null, CHECKED_AT_MS)).toBe("granted");
});

it("locks paid content without an entitlement", () => {
  expect(getAccess(PAID_SPOT, null, CHECKED_AT_MS)).toBe("locked");
});

it.each([
  ["le-rocher", "granted"],
  ["forbidden-city", "locked"],
  [null, "locked"],
])("with Le Rocher unlocked, content with areaId %s is %s", (areaId, expectedAccess) => {
  expect(getAccess({ isFree: false, areaId }, AREA_UNLOCK, CHECKED_AT_MS)).toBe(expectedAccess);
});

it("grants a member content outside any area", () => {
  expect(getAccess({ isFree: false, areaId: null }, MEMBERSHIP, CHECKED_AT_MS)).toBe("granted");
});

it("locks paid content at the moment that the membership expires", () => {
  const entitlement = buildEntitlement(CHECKED_AT_MS, { expiresAt: "2027-04-11T09:00:00.000Z" });

  expect(getAccess(PAID_SPOT, entitlement, CHECKED_AT_MS + DAY_MS)).toBe("locked");
});

it("keeps an area unlock after the membership expires", () => {
  const entitlement = { ...AREA_UNLOCK, expiresAt: "2027-04-01T09:00:00.000Z" };

  expect(getAccess(PAID_SPOT, entitlement, CHECKED_AT_MS)).toBe("granted");
});

it.each([
  ["exactly 7 days old", 7 * DAY_MS, "granted"],
  ["7 days and 1 minute old", 7 * DAY_MS + 60_000, "needs-connection"],
  ["newer than the clock", -1, "needs-connection"],
])("with a cache that is %s (%d ms), answers %s", (_, cacheAgeMs, expectedAccess) => {
  expect(getAccess(PAID_SPOT, MEMBERSHIP, CHECKED_AT_MS + cacheAgeMs)).toBe(expectedAccess);
});

it("locks content that a stale entitlement never covered", () => {
  const content = { isFree: false, areaId: "forbidden-city" };

  expect(getAccess(content, AREA_UNLOCK, CHECKED_AT_MS + 8 * DAY_MS)).toBe("locked");
});

it("gives the same answer whatever the device clock's offset from the server's", () => {
  const entitlement = buildEntitlement(CHECKED_AT_MS, { expiresAt: "2027-04-13T09:00:00.000Z" });
  const offsets = fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS });
  const times = fc.integer({ min: CHECKED_AT_MS - DAY_MS, max: CHECKED_AT_MS + 9 * DAY_MS });

  return fc.assert(
    fc.property(offsets, times, (offsetMs, nowMs) => {
      const offsetEntitlement = { ...entitlement, receivedAtMs: CHECKED_AT_MS + offsetMs };

      expect(getAccess(PAID_SPOT, offsetEntitlement, nowMs + offsetMs)).toBe(getAccess(PAID_SPOT, entitlement, nowMs));
    }),
    { seed: 1 },
  );
});
