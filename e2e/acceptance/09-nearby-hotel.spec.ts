import { expect, test } from "@playwright/test";
import { createAccountClient, signIn } from "../support/account";
import { fetchFromApi, getVisibleText } from "../support/app";
import { CAP_MARTIN, fetchAreaStop, getStopNames, openNewTrip } from "../support/trips";

test("the nearest hotel is inserted after its stop, with a name and coordinates", async ({ page }) => {
  const areaStop = await fetchAreaStop("le-rocher");
  const { places } = await fetchFromApi(`/nearby?kind=hotel&lat=${areaStop.lat}&lng=${areaStop.lng}`);
  const { name, lat, lng } = places[0];
  const tripId = await openNewTrip(page, [areaStop, CAP_MARTIN]);
  await signIn(page);
  const callApi = await createAccountClient(page);

  await page.getByRole("button", { name: "Hotels nearby" }).first().click();
  await page.getByRole("button", { name: "Add to day" }).first().click();

  await expect(getStopNames(page)).toHaveText(["Le Rocher", name, "Cap Martin"]);
  await expect(getVisibleText(page, "Saved to your account")).toBeVisible();
  const { trip } = await (await callApi("GET", `/trips/${tripId}`)).json();
  expect(trip.stops[1]).toMatchObject({ kind: "hotel", name, lat, lng });
});
