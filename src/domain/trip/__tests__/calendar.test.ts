import { buildTrip, TRIP_DETAILS } from "@/test/builders/trip";
import { getTripPhase, groupTripsByPhase } from "../calendar";

it.each([
  ["2027-03-01", { kind: "upcoming", daysUntilStart: 47 }],
  ["2027-04-17", { kind: "ongoing", dayIndex: 0 }],
  ["2027-04-18", { kind: "ongoing", dayIndex: 1 }],
  ["2027-04-19", { kind: "past" }],
])("on %s gives a trip of 17 and 18 April the phase %j", (today, expectedPhase) => {
  expect(getTripPhase(TRIP_DETAILS, today)).toEqual(expectedPhase);
});

it("starts each group with the trip closest to today", () => {
  const startDates = ["2027-01-01", "2027-09-01", "2027-03-01", "2027-04-10"];
  const trips = startDates.map((startDate) => buildTrip([[]], { startDate }));

  expect(groupTripsByPhase(trips, "2027-04-10")).toMatchObject({
    upcoming: [{ startDate: "2027-04-10" }, { startDate: "2027-09-01" }],
    past: [{ startDate: "2027-03-01" }, { startDate: "2027-01-01" }],
  });
});
