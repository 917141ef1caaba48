import { act, screen, waitFor } from "@testing-library/react-native";
import { DAY_MS } from "@/constants/units";
import { createAccountFixture, overrideBilling } from "@/test/account-fixture";
import { buildArea } from "@/test/builders/catalog";
import { buildPlans } from "@/test/builders/membership";
import { serveArea } from "@/test/fake-api/serve-area";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

const UNLOCK_BUTTON = { name: "Unlock Le Rocher · $3.99" };

async function createAreaFixture(adapterOverrides = {}) {
  const fixture = await createAccountFixture(adapterOverrides);
  serveArea(fixture.adapters.network, buildArea());
  return fixture;
}

async function pressPaidSpot({ services }) {
  const user = await renderApp(services, "/areas/le-rocher");
  await user.press(await screen.findByRole("button", { name: /^Play Spot 4/ }));
  return user;
}

async function purchaseFromPaidSpot(fixture) {
  const user = await pressPaidSpot(fixture);
  await user.press(await screen.findByRole("button", UNLOCK_BUTTON));
  return user;
}

describe("opened from a locked spot", () => {
  it("offers that area first", async () => {
    await pressPaidSpot(await createAreaFixture());

    const [firstPlan] = await screen.findAllByRole("radio");

    expect(firstPlan).toHaveTextContent(/Le Rocher only/);
  });

  it("plays the spot after the purchase", async () => {
    const fixture = await createAreaFixture();

    await purchaseFromPaidSpot(fixture);

    expect(await screen.findByRole("button", { name: "Open the player: Spot 4" })).toBeOnTheScreen();
  });

  it("offers a guest sign-in after the purchase", async () => {
    const user = await purchaseFromPaidSpot(await createAreaFixture());

    await user.press(await screen.findByRole("button", { name: "Sign in" }));

    expect(await screen.findByLabelText("Email address")).toBeOnTheScreen();
  });

  it("does not play the spot after a later purchase if it was closed", async () => {
    const fixture = await createAreaFixture();
    const user = await pressPaidSpot(fixture);
    await screen.findByRole("button", UNLOCK_BUTTON);
    await user.press(screen.getByRole("button", { name: "Close" }));

    await act(() => fixture.purchases.purchasePlan("pass-7-day"));

    expect(screen.queryByTestId("mini-player")).not.toBeOnTheScreen();
  });

  it("shows no error for a cancelled payment", async () => {
    await purchaseFromPaidSpot(await createAreaFixture(overrideBilling({ purchase: async () => null })));

    await waitFor(() => expect(screen.getByRole("button", UNLOCK_BUTTON)).toBeEnabled());

    expect(screen.queryByText(/payment didn’t go through/)).not.toBeOnTheScreen();
  });

  it("lets the user retry a failed payment", async () => {
    const purchase = jest.fn().mockRejectedValue(new Error("Card declined"));
    const user = await purchaseFromPaidSpot(await createAreaFixture(overrideBilling({ purchase })));
    await screen.findByText("The payment didn’t go through. Please try again.");

    await user.press(screen.getByRole("button", UNLOCK_BUTTON));

    expect(purchase).toHaveBeenCalledTimes(2);
  });

  it("offers no second purchase when it is reopened during a slow payment", async () => {
    const purchase = () => new Promise(() => undefined);
    const user = await purchaseFromPaidSpot(await createAreaFixture(overrideBilling({ purchase })));
    await user.press(screen.getByRole("button", { name: "Close" }));

    await user.press(screen.getByRole("button", { name: /^Play Spot 4/ }));
    await screen.findByText("Completing your purchase…");

    expect(screen.queryByRole("button", UNLOCK_BUTTON)).not.toBeOnTheScreen();
  });

  it("offers no second purchase while a receipt is unsent", async () => {
    const purchase = async () => ({ receipt: "store:area-unlock:1", areaId: "le-rocher" });
    const fixture = await createAreaFixture(overrideBilling({ purchase }));
    const user = await pressPaidSpot(fixture);
    const unlockButton = await screen.findByRole("button", UNLOCK_BUTTON);
    await act(() => fixture.adapters.network.setCondition("offline"));

    await user.press(unlockButton);
    await screen.findByText(/^Your payment is saved/);

    expect(screen.queryByRole("button", UNLOCK_BUTTON)).not.toBeOnTheScreen();
  });
});

it.each([
  ["offline", /^Connect to the internet once/],
  ["unresponsive", /^Confirming your purchase/],
])("with a check overdue and the network %s, says %s instead of opening", async (condition, expectedMessage) => {
  const { adapters, purchases, services } = await createAreaFixture();
  await purchases.purchasePlan("area-unlock", "le-rocher");
  const user = await renderApp(services, "/areas/le-rocher");
  const playButton = await screen.findByRole("button", { name: "Play Spot 4" });
  await act(() => adapters.network.setCondition(condition));
  await act(() => adapters.clock.advanceTime(7 * DAY_MS + 60_000));

  await user.press(playButton);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("offers only membership plans when it is opened without an area", async () => {
  const { services } = await createAccountFixture();

  await renderApp(services, "/membership");

  expect(await screen.findAllByRole("radio")).toHaveLength(2);
});

it("shows the expiry of the current membership", async () => {
  const { purchases, services } = await createAccountFixture();
  await purchases.purchasePlan("pass-7-day");

  await renderApp(services, "/membership");

  expect(await screen.findByText("Everything is unlocked until Apr 17, 2027")).toBeOnTheScreen();
});

it("offers no plan when the server takes no payments", async () => {
  const { adapters, services } = await createAccountFixture();
  adapters.network.addRoute("GET", "/plans", () => ({ isPurchasable: false, plans: buildPlans() }));

  await renderApp(services, "/membership");
  await screen.findByText("Passes aren’t on sale yet");

  expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
});

it("links only to the legal pages that are configured", async () => {
  const { adapters, services } = await createAccountFixture();
  adapters.appInfo.privacyUrl = "https://waytale.test/privacy";

  await renderApp(services, "/membership");

  expect(await screen.findByRole("button", { name: /Terms|Privacy/ })).toHaveTextContent("Privacy");
});

it("states when the selected membership plan would expire", async () => {
  const { services } = await createAccountFixture();

  await renderApp(services, "/membership");

  expect(await screen.findByText("Starts now and runs until Apr 17, 2027")).toBeOnTheScreen();
});
