import * as fc from "fast-check";
import { afterAll, describe, expect, it } from "vitest";
import { computeMembershipExpiry } from "../../src/modules/entitlements/membership-expiry.ts";
import { assertContentAccess } from "../../src/modules/entitlements/service.ts";
import { createTestApp } from "../support/test-app.ts";
import { advanceClock, DAY_MS } from "../support/test-clock.ts";
import { createTestUser } from "../support/test-users.ts";

const { app, database, destroyApp } = await createTestApp();
afterAll(destroyApp);

describe("assertContentAccess", () => {
  it("allows free content without a user", async () => {
    await expect(assertContentAccess(database, null, { isFree: true, areaId: "park" })).resolves.toBeUndefined();
  });

  it("locks paid content without a user", async () => {
    const result = assertContentAccess(database, null, { isFree: false, areaId: "park" });

    await expect(result).rejects.toMatchObject({ code: "content_locked" });
  });

  it.each([
    { grant: { durationDays: 7 }, areaId: "park" },
    { grant: { durationDays: 7 }, areaId: null },
    { grant: { areaId: "park" }, areaId: "park" },
  ])("allows paid content of area $areaId with the grant $grant", async ({ grant, areaId }) => {
    const user = await createTestUser(app, database, grant);

    await expect(assertContentAccess(database, user.id, { isFree: false, areaId })).resolves.toBeUndefined();
  });

  it.each([
    { grant: {}, areaId: "park" },
    { grant: { areaId: "park" }, areaId: "museum" },
    { grant: { areaId: "park" }, areaId: null },
  ])("locks paid content of area $areaId with the grant $grant", async ({ grant, areaId }) => {
    const user = await createTestUser(app, database, grant);

    const result = assertContentAccess(database, user.id, { isFree: false, areaId });

    await expect(result).rejects.toMatchObject({ code: "content_locked" });
  });

  it("locks paid content when the membership has expired", async () => {
    const user = await createTestUser(app, database, { durationDays: 7 });
    advanceClock(7 * DAY_MS);

    const result = assertContentAccess(database, user.id, { isFree: false, areaId: "park" });

    await expect(result).rejects.toMatchObject({ code: "content_locked" });
  });
});

describe("computeMembershipExpiry", () => {
  it("gives exactly as many days of access as were granted", () => {
    const grantArbitrary = fc.record({
      durationDays: fc.integer({ min: 1, max: 10 }),
      grantedAt: fc.nat(50).map((dayIndex) => new Date(dayIndex * DAY_MS)),
    });
    const days = Array.from({ length: 101 }, (_, dayIndex) => new Date(dayIndex * DAY_MS));

    const property = fc.property(fc.array(grantArbitrary, { maxLength: 5 }), (unsortedGrants) => {
      const grants = unsortedGrants.toSorted((first, second) => first.grantedAt.getTime() - second.grantedAt.getTime());
      const grantedDayCount = grants.reduce((total, grant) => total + grant.durationDays, 0);

      const memberDays = days.filter((day) => {
        const expiresAt = computeMembershipExpiry(grants.filter((grant) => grant.grantedAt <= day));
        return expiresAt !== null && expiresAt > day;
      });

      expect(memberDays).toHaveLength(grantedDayCount);
    });

    return fc.assert(property, { seed: 1 });
  });
});
