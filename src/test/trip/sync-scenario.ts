import * as fc from "fast-check";
import { tripRecordsAtom } from "@/atoms/trip-atoms";
import { DAY_MS } from "@/constants/units";
import type { TripVersion } from "@/domain/trip/trip-versions";
import { buildStops, TRIP_DETAILS } from "../builders/trip";
import { flushPromises } from "../flush-promises";
import { createFakeTripServer } from "./fake-trip-server";
import { createSignedInPhone } from "./trip-phone";

const YEAR_MS = 365 * DAY_MS;
const UPLOAD_DELAY_STEP_COUNT = 4;
const MAX_SYNC_ATTEMPT_COUNT = 50;

type Phone = Awaited<ReturnType<typeof createSignedInPhone>>;

interface Step {
  action: keyof typeof ACTIONS;
  phoneIndex: number;
  tripIndex: number;
  clockChangeMs: number;
}

interface StepContext {
  phone: Phone;
  stepIndex: number;
  tripIndex: number;
  addedStopIds: string[];
  /** The stops that a trip showed on the phone that deleted it. */
  deletedStopIds: string[];
}

/** Each edit adds one stop, so that the edit can be traced through later versions. */
async function addStop({ phone, stepIndex, tripIndex, addedStopIds }: StepContext) {
  const trip = phone.getTrips()[tripIndex];
  if (!trip) return;
  const [place] = buildStops([[`Step ${stepIndex}`]]);
  addedStopIds.push(await phone.trips.addStop(trip.id, place, { dayIndex: stepIndex % 2 }));
}

async function deleteTrip({ phone, tripIndex, deletedStopIds }: StepContext) {
  const trip = phone.getTrips()[tripIndex];
  if (!trip) return;
  deletedStopIds.push(...trip.stops.map(({ id }) => id));
  await phone.trips.deleteTrip(trip.id);
}

async function waitForLaterSteps() {
  for (let stepCount = 0; stepCount < UPLOAD_DELAY_STEP_COUNT; stepCount += 1) await flushPromises();
}

const ACTIONS = {
  addStop,
  deleteTrip,
  createTrip: ({ phone }) => phone.trips.createTrip(TRIP_DETAILS),
  addStopDuringUpload: (context) => context.phone.interceptNextUploadResponse(() => addStop(context)),
  delayUpload: ({ phone }) => phone.interceptNextUpload(waitForLaterSteps),
  dropUpload: ({ phone }) => phone.dropNextUpload(),
  dropUploadResponse: ({ phone }) => phone.dropNextUploadResponse(),
  disconnectPhone: ({ phone }) => phone.adapters.network.setCondition("offline"),
  reconnectPhone: ({ phone }) => phone.setOnline(true),
} satisfies Record<string, (context: StepContext) => unknown>;

export const stepsArbitrary = fc.array(
  fc.record({
    action: fc.oneof(fc.constantFrom(...Object.keys(ACTIONS)), fc.constantFrom("addStop", "addStop", "reconnectPhone")),
    phoneIndex: fc.nat(1),
    tripIndex: fc.constantFrom(0, 0, 1),
    clockChangeMs: fc.constantFrom(0, 0, 0, 1, 1000, 60_000, -60_000, YEAR_MS),
  }),
  { minLength: 25, maxLength: 40 },
);

/** Reconnects, then syncs until every dropped request and response has been retried. */
async function waitUntilSynced(phones: Phone[]) {
  const hasPendingChanges = () => phones.some((phone) => phone.getSyncStates().includes("pending"));
  for (let attemptCount = 0; attemptCount < MAX_SYNC_ATTEMPT_COUNT && hasPendingChanges(); attemptCount += 1) {
    for (const phone of phones) await phone.setOnline(true);
  }
  for (const phone of phones) await phone.setOnline(true);
}

/** Runs `steps` on two phones of one account. `histories` holds every version that each phone has shown, in order. */
export async function runSyncScenario(steps: Step[]) {
  const tripServer = createFakeTripServer();
  const phones = [await createSignedInPhone(tripServer), await createSignedInPhone(tripServer)];
  const addedStopIds: string[] = [];
  const deletedStopIds: string[] = [];
  const histories = phones.map(({ store }) => {
    const history: TripVersion[] = [];
    store.sub(tripRecordsAtom, () => history.push(...store.get(tripRecordsAtom)));
    return history;
  });

  await phones[0].trips.createTrip(TRIP_DETAILS);
  await waitUntilSynced(phones);
  for (const [stepIndex, { action, phoneIndex, tripIndex, clockChangeMs }] of steps.entries()) {
    const phone = phones[phoneIndex];
    phone.adapters.clock.advanceTime(clockChangeMs);
    await flushPromises();
    await ACTIONS[action]({ phone, stepIndex, tripIndex, addedStopIds, deletedStopIds });
  }
  await waitUntilSynced(phones);
  return { phones, histories, tripServer, addedStopIds, deletedStopIds };
}
