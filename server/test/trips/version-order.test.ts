import * as fc from "fast-check";
import { expect, it } from "vitest";
import type { TripVersion } from "../../src/modules/trips/schemas.ts";
import { compareTripVersions } from "../../src/modules/trips/version-order.ts";
import { buildTrip } from "../support/user-data-builders.ts";

const trip = buildTrip();

/** A null `name` builds a tombstone. */
function buildVersion(updatedAtMs: number, name: string | null): TripVersion {
  const updatedAt = new Date(updatedAtMs).toISOString();
  return { id: trip.id, updatedAt, trip: name === null ? null : { ...trip, name, updatedAt } };
}

it("ranks a deletion above an edit with the same updatedAt", () => {
  expect(compareTripVersions(buildVersion(5, null), buildVersion(5, "Edit"))).toBe(1);
});

it("orders versions independently of their order of arrival", () => {
  const versionArbitrary = fc
    .tuple(fc.nat(2), fc.constantFrom("Alps", "Coast", "西湖", null))
    .map(([updatedAtMs, name]) => buildVersion(updatedAtMs, name));

  const property = fc.property(fc.array(versionArbitrary), (versions) => {
    expect(versions.toReversed().sort(compareTripVersions)).toEqual(versions.toSorted(compareTripVersions));
  });

  return fc.assert(property, { seed: 1 });
});
