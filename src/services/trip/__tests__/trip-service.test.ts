import { createRestartedAdapters } from "@/test/app-lifecycle";
import { buildFullDays, buildStops, getStopNamesByDay } from "@/test/builders/trip";
import { createTripPhone, saveTrip } from "@/test/trip/trip-phone";

const [PLACE_A, PLACE_B] = buildStops([["A", "B"]]);

it("keeps an edit across a restart", async () => {
  const phone = await createTripPhone();
  const trip = await saveTrip(phone, [["A", "B"]]);

  const restartedPhone = await createTripPhone(undefined, await createRestartedAdapters(phone.adapters));

  expect(restartedPhone.getTrips()).toEqual([trip]);
});

it("keeps both of two simultaneous edits", async () => {
  const phone = await createTripPhone();
  const { id } = await saveTrip(phone);

  await Promise.all([PLACE_A, PLACE_B].map((place) => phone.trips.addStop(id, place, { dayIndex: 0 })));

  expect(getStopNamesByDay(phone.getTrips()[0])).toEqual([["A", "B"]]);
});

it("does not publish an edit that SQLite fails to store", async () => {
  const phone = await createTripPhone();
  const { id } = await saveTrip(phone);
  jest.spyOn(await phone.adapters.openSqlConnection(), "runAsync").mockRejectedValueOnce(new Error("disk is full"));

  await expect(phone.renameTrip(id, "Unsaved")).rejects.toThrow("disk is full");

  expect(phone.getTripNames()).toEqual(["Spring drive"]);
});

it.each([
  ["the current time", 60_000, "2027-04-10T09:01:00.000Z"],
  ["1 ms after the previous version when the clock was set back", -60_000, "2027-04-10T09:00:00.001Z"],
])("sets updatedAt to %s", async (_, clockChangeMs, expectedUpdatedAt) => {
  const phone = await createTripPhone();
  const { id } = await saveTrip(phone);

  await phone.renameTrip(id, "Renamed", clockChangeMs);

  expect(phone.getTrips()[0].updatedAt).toBe(expectedUpdatedAt);
});

it("keeps updatedAt when an edit changes nothing", async () => {
  const phone = await createTripPhone();
  const { id, name } = await saveTrip(phone);

  await phone.renameTrip(id, name);

  expect(phone.getTrips()[0].updatedAt).toBe("2027-04-10T09:00:00.000Z");
});

it("refuses a 21st stop in a day", async () => {
  const phone = await createTripPhone();
  const trip = await saveTrip(phone, buildFullDays(1));

  await expect(phone.trips.addStop(trip.id, PLACE_A, { dayIndex: 0 })).rejects.toMatchObject({ limit: "stops" });

  expect(phone.getTrips()).toEqual([trip]);
});

it("shares a trip as text", async () => {
  const phone = await createTripPhone();
  const sight = { name: "Le Rocher", kind: "area", plannedTime: "09:00", note: "Park below\nBring hats" } as const;
  const trip = await saveTrip(phone, [
    [sight, { name: "Tom & Ana’s", lat: 43.7298, lng: 7.3616 }],
    [],
    [{ name: "Menton", kind: "city" }],
  ]);

  await phone.trips.shareTrip(trip);

  expect(phone.adapters.share.sharedTexts[0].text.split("\n")).toEqual([
    "Spring drive",
    "Apr 17 – Apr 19, 2027 · 3\u00a0days",
    "",
    "Day 1 · Saturday, April 17",
    "1. 09:00 · Le Rocher",
    "   Park below",
    "   Bring hats",
    "2. Tom & Ana’s (43.72980, 7.36160)",
    "",
    "Day 3 · Monday, April 19",
    "1. Menton",
  ]);
});

it("shares planned times in the form of a 12-hour clock", async () => {
  const phone = await createTripPhone();
  phone.adapters.appInfo.uses24HourClock = () => false;
  const trip = await saveTrip(phone, [[{ name: "Menton", plannedTime: "14:30" }]]);

  await phone.trips.shareTrip(trip);

  expect(phone.adapters.share.sharedTexts[0].text).toContain("1. 2:30\u00a0PM · Menton");
});
