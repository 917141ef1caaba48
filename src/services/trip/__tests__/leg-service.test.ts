import { DAY_MS } from "@/constants/units";
import { listLegEndpoints } from "@/domain/trip/legs";
import { createRestartedAdapters } from "@/test/app-lifecycle";
import { buildArea } from "@/test/builders/catalog";
import { serveRoutes } from "@/test/fake-api/serve-routes";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { flushPromises } from "@/test/flush-promises";
import { createTripPhone, saveTrip } from "@/test/trip/trip-phone";

async function createLegFixture() {
  const phone = await createTripPhone();
  const countRouteRequests = serveRoutes(phone.adapters.network);
  const trip = await saveTrip(phone, [["A", "B"]]);
  return { ...phone, trip, endpoints: listLegEndpoints(trip.stops)[0], countRouteRequests };
}

async function restartOffline(adapters) {
  const phone = await createTripPhone(undefined, await createRestartedAdapters(adapters));
  await phone.setOnline(false);
  return phone;
}

it("requests a leg once", async () => {
  const { legs, endpoints, countRouteRequests } = await createLegFixture();

  await legs.getLeg(endpoints, "en");
  await legs.getLeg(endpoints, "en");

  expect(countRouteRequests()).toBe(1);
});

it.each(["en", "zh"] as const)("returns a cached leg for language %s after an offline restart", async (language) => {
  const { adapters, legs, endpoints } = await createLegFixture();
  await legs.getLeg(endpoints, "en");

  const restartedPhone = await restartOffline(adapters);

  expect(await restartedPhone.legs.getLeg(endpoints, language)).toMatchObject({ distanceM: 11_000 });
});

it("revalidates a leg that was cached over 7 days ago", async () => {
  const { adapters, legs, endpoints } = await createLegFixture();
  await legs.getLeg(endpoints, "en");
  serveRoutes(adapters.network, [buildArea()]);
  adapters.clock.advanceTime(7 * DAY_MS + 1);

  await legs.getLeg(endpoints, "en");
  await flushPromises();

  expect(await legs.getLeg(endpoints, "en")).toMatchObject({ areas: [{ id: "le-rocher" }] });
});

it("returns the straight line, with no duration, outside routing coverage", async () => {
  const { adapters, legs, endpoints } = await createLegFixture();
  adapters.network.addRoute("GET", "/route", () => buildErrorResponse(422, "route_not_covered"));

  expect(await legs.getLeg(endpoints, "en")).toMatchObject({ distanceM: expect.closeTo(1000), durationSec: null });
});

it("sends no request for two stops at one position", async () => {
  const { legs, endpoints, countRouteRequests } = await createLegFixture();

  await legs.getLeg({ ...endpoints, to: endpoints.from }, "en");

  expect(countRouteRequests()).toBe(0);
});

it("removes the legs of a deleted trip at the next start", async () => {
  const { adapters, legs, trips, trip, endpoints } = await createLegFixture();
  await legs.getLeg(endpoints, "en");
  await trips.deleteTrip(trip.id);

  const { database } = await restartOffline(adapters);

  expect(await database.getAllAsync("SELECT key FROM trip_legs", [])).toEqual([]);
});
