import { driveSessionAtom } from "@/atoms/drive-atoms";
import { currentTrackAtom } from "@/atoms/playback-atoms";
import { resumableVisitAtom } from "@/atoms/visit-atoms";
import { serveAccounts, SIGN_IN_CODE } from "@/test/fake-api/serve-accounts";
import { createWalkHarness } from "@/test/guide/walk-harness";

/** A guest has walked to spot 1, and signed in during its narration. */
async function signInDuringWalk() {
  const walk = await createWalkHarness();
  serveAccounts(walk.adapters);
  await walk.walkToSpots(1);
  await walk.advanceSeconds(1);
  await walk.auth.signInWithCode("ana@example.com", SIGN_IN_CODE);
  return walk;
}

it("keeps playing when a guest signs in", async () => {
  const { store } = await signInDuringWalk();

  expect(store.get(currentTrackAtom)?.title).toBe("Spot 1");
});

describe.each([
  ["sign-out", (auth) => auth.signOut()],
  ["account deletion", (auth) => auth.deleteAccount()],
  ["another user's sign-in", (auth) => auth.signInWithCode("ben@example.com", SIGN_IN_CODE)],
])("%s", (_, changeUser) => {
  it("stops the narration", async () => {
    const { auth, store } = await signInDuringWalk();

    await changeUser(auth);

    expect(store.get(currentTrackAtom)).toBeNull();
  });

  it("clears the played spots", async () => {
    const { auth, getSpotStates } = await signInDuringWalk();

    await changeUser(auth);

    expect(getSpotStates()).toEqual({});
  });

  it("offers no visit to resume", async () => {
    const { auth, store } = await signInDuringWalk();

    await changeUser(auth);

    expect(store.get(resumableVisitAtom)).toBeNull();
  });

  it("deletes the drive with its destination", async () => {
    const { auth, drive, store } = await signInDuringWalk();
    await drive.startDrive({ name: "Ana's hotel", lat: 43.77, lng: 7.5 });

    await changeUser(auth);

    expect(store.get(driveSessionAtom)).toBeNull();
  });
});
