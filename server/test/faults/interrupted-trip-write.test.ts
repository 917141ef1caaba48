import { afterAll, describe, expect, it } from "vitest";
import { startSmtpInbox } from "../../dev/smtp-inbox.ts";
import { createHttpClient, signInByEmail } from "../support/http-client.ts";
import { spawnServer } from "../support/server-process.ts";
import { createTestStorage } from "../support/test-storage.ts";
import { generateEmail } from "../support/test-users.ts";
import { buildTrip, buildTripStops } from "../support/user-data-builders.ts";
import { waitForStatement } from "../support/wait-for-statement.ts";

const storage = await createTestStorage();
const inbox = await startSmtpInbox();
afterAll(storage.destroyStorage);
afterAll(inbox.close);

/** A server on which a new account has saved `trip`. */
async function startServerWithTrip(environment = {}) {
  const server = spawnServer(storage, { SMTP_URL: inbox.smtpUrl, ...environment });
  const serverUrl = await server.waitForUrl();
  const token = await signInByEmail(createHttpClient(serverUrl), inbox.httpUrl, generateEmail());
  const client = createHttpClient(serverUrl, token);
  const trip = buildTrip({ stops: buildTripStops(2) });
  await client.requestJson("PUT", `/trips/${trip.id}`, trip);
  return { server, client, token, trip };
}

async function connectToNewServer(token) {
  return createHttpClient(await spawnServer(storage).waitForUrl(), token);
}

function buildEdit(trip) {
  return { ...trip, name: "Edited", stops: buildTripStops(20), updatedAt: "2027-02-01T10:00:00.000Z" };
}

/** The server's transaction stops at its UPDATE statement until `callback` returns. */
function runWithTripLocked(tripId, callback) {
  return storage.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom("trips").select("id").where("id", "=", tripId).forUpdate().execute();
    return callback();
  });
}

function killServerDuringWrite(server, client, edit) {
  return runWithTripLocked(edit.id, async () => {
    const write = Promise.allSettled([client.sendRequest("PUT", `/trips/${edit.id}`, edit)]);
    await waitForStatement(storage.database, "update %trips%");
    await server.killServer();
    await write;
  });
}

describe("when the server is killed", () => {
  it("keeps the whole previous version of a trip that was being written", async () => {
    const { server, client, token, trip } = await startServerWithTrip();

    await killServerDuringWrite(server, client, buildEdit(trip));

    const newClient = await connectToNewServer(token);
    expect((await newClient.requestJson("GET", `/trips/${trip.id}`)).trip).toEqual(trip);
  });

  it("stores the interrupted write when it is sent again", async () => {
    const { server, client, token, trip } = await startServerWithTrip();
    const edit = buildEdit(trip);
    await killServerDuringWrite(server, client, edit);
    const newClient = await connectToNewServer(token);

    await newClient.requestJson("PUT", `/trips/${trip.id}`, edit);

    expect((await newClient.requestJson("GET", "/trips")).versions).toMatchObject([{ trip: edit }]);
  });
});

describe("when a trip write exceeds DATABASE_TIMEOUT_MS", () => {
  it("answers 503 and rolls the write back", async () => {
    const { client, trip } = await startServerWithTrip({ DATABASE_TIMEOUT_MS: "2000" });
    const tripPath = `/trips/${trip.id}`;

    const response = await runWithTripLocked(trip.id, () => client.sendRequest("PUT", tripPath, buildEdit(trip)));

    expect(response.status).toBe(503);
    // This write waits for the account's lock, so it sees the outcome of the abandoned transaction.
    expect((await client.requestJson("PUT", tripPath, trip)).version.trip).toEqual(trip);
  });
});
