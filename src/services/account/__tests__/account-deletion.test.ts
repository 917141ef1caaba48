import { deleteAccount } from "@/api/auth";
import { sessionAtom } from "@/atoms/session-atom";
import { snackbarAtom } from "@/atoms/snackbar-atom";
import { createAccountFixture } from "@/test/account-fixture";
import { enterForeground } from "@/test/app-lifecycle";

describe("when the account was deleted on another phone", () => {
  async function returnAfterDeletion() {
    const fixture = await createAccountFixture();
    await fixture.signIn();
    await fixture.trips.createTrip({ name: "Spring drive", startDate: "2027-04-10", days: 2 });
    await deleteAccount(fixture.api);
    await enterForeground(fixture.adapters);
    return fixture;
  }

  it("leaves a guest session", async () => {
    const { store } = await returnAfterDeletion();

    expect(store.get(sessionAtom)).toEqual({ status: "guest", userId: null });
  });

  it("deletes the account's local rows", async () => {
    const { database } = await returnAfterDeletion();

    expect(await database.getAllAsync("SELECT id FROM trips", [])).toEqual([]);
  });

  it("tells the user", async () => {
    const { store } = await returnAfterDeletion();

    expect(store.get(snackbarAtom)).toEqual({ text: "Your account has been deleted." });
  });
});

it("completes a deletion on retry when the first response is lost", async () => {
  const { auth, dropNextResponse, signIn, store } = await createAccountFixture();
  await signIn();
  dropNextResponse("/account");
  await auth.deleteAccount().catch(() => undefined);

  await auth.deleteAccount();

  expect(store.get(sessionAtom)).toEqual({ status: "guest", userId: null });
});
