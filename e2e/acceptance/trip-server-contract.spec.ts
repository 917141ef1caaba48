import { randomUUID } from "node:crypto";
import { expect, test, type APIRequestContext } from "@playwright/test";
import * as fc from "fast-check";
import { createFakeTripServer } from "../../src/test/trip/fake-trip-server";
import { createEmailAddress, readSignInCode } from "../support/account";
import { API_URL } from "../support/environment";

const USER_ID = "user-ana";
const WRITE_COUNT = 80;

/** Small ranges make ties, repeats and outdated cursors frequent. A null `name` is a deletion. */
const writeArbitrary = fc.record({
  tripIndex: fc.nat(1),
  name: fc.constantFrom("Alps", "Coast", null),
  clockOffsetMs: fc.nat(1),
  isCursorCurrent: fc.boolean(),
});

function buildVersion(id: string, name: string | null, updatedAtMs: number) {
  const createdAt = new Date(0).toISOString();
  const updatedAt = new Date(updatedAtMs).toISOString();
  const trip = name === null ? null : { id, name, startDate: "2032-04-10", days: 2, createdAt, updatedAt, stops: [] };
  return { id, updatedAt, trip };
}

async function createRealTripServer(request: APIRequestContext) {
  const email = createEmailAddress();
  await request.post(`${API_URL}/auth/code/request`, { data: { email } });
  const code = await readSignInCode(email);
  const { token } = await (await request.post(`${API_URL}/auth/code/verify`, { data: { email, code } })).json();
  const headers = { Authorization: `Bearer ${token}` };
  return {
    readPage: async (cursor: number) => (await request.get(`${API_URL}/trips`, { headers, params: { cursor } })).json(),
    writeVersion: ({ id, updatedAt, trip }, cursor: number) =>
      trip
        ? request.put(`${API_URL}/trips/${id}`, { headers, params: { cursor }, data: trip })
        : request.delete(`${API_URL}/trips/${id}`, { headers, params: { cursor, updatedAt } }),
  };
}

/** The error code of a refusal, or else the body. */
async function readOutcome(response) {
  const body = "json" in response ? await response.json() : response;
  return body.code ?? body;
}

test("the fake trip server of the app's tests answers as the real server does", async ({ request }) => {
  const realServer = await createRealTripServer(request);
  const fakeServer = createFakeTripServer();
  const tripIds = [randomUUID(), randomUUID()];
  const writes = await fc.sample(writeArbitrary, { seed: 1, numRuns: WRITE_COUNT });
  let cursor = 0;

  for (const [index, { tripIndex, name, clockOffsetMs, isCursorCurrent }] of writes.entries()) {
    if (isCursorCurrent) {
      const page = await realServer.readPage(cursor);
      expect(fakeServer.readPage(USER_ID, cursor)).toEqual(page);
      cursor = Number(page.nextCursor);
    }
    const version = buildVersion(tripIds[tripIndex], name, Math.floor(index / 4) + clockOffsetMs);
    const expectedOutcome = await readOutcome(await realServer.writeVersion(version, cursor));
    expect(await readOutcome(fakeServer.writeVersion(USER_ID, version, cursor))).toEqual(expectedOutcome);
  }
});
