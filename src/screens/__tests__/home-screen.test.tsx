import { act, screen } from "@testing-library/react-native";
import { createServices } from "@/app/create-services";
import { resumableVisitAtom } from "@/atoms/visit-atoms";
import { AREA_CENTER, buildArea, offsetPosition } from "@/test/builders/catalog";
import { buildCity } from "@/test/builders/city";
import { createCatalogAdapters } from "@/test/create-catalog-adapters";
import { downloadArea } from "@/test/download-area";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

const area = buildArea();
const catalog = { areas: [area], cities: [buildCity({ id: "beijing", name: "Beijing" })] };

describe("with a position", () => {
  async function renderHomeAt(distanceM: number, areas = [area]) {
    const adapters = createCatalogAdapters({ areas });
    adapters.location.emitFix(offsetPosition(AREA_CENTER, distanceM));
    return renderApp(await createServices(adapters));
  }

  it("shows the distance to the nearest area", async () => {
    await renderHomeAt(5000);

    expect(await screen.findByRole("button", { name: "Le Rocher · 5 km · 4 spots · 1 h 30 min" })).toBeOnTheScreen();
  });

  it("marks the area that the user is in", async () => {
    await renderHomeAt(600);

    expect(await screen.findByRole("button", { name: /^Le Rocher · You’re here/ })).toBeOnTheScreen();
  });

  it("opens the guide map from Start", async () => {
    const user = await renderHomeAt(600);

    await user.press(await screen.findByRole("button", { name: "Start Le Rocher" }));

    expect(await screen.findByTestId("map")).toBeOnTheScreen();
  });

  it("opens a museum's exhibit list from Start", async () => {
    const user = await renderHomeAt(600, [buildArea({ type: "museum", name: "Aquarium" })]);

    await user.press(await screen.findByRole("button", { name: "Start Aquarium" }));

    expect(await screen.findByRole("button", { name: "Play in order" })).toBeOnTheScreen();
  });

  it("does not name a city when the nearest area is 50 km away", async () => {
    await renderHomeAt(50_000);

    await screen.findByRole("button", { name: /^Le Rocher/ });

    expect(screen.queryByRole("button", { name: "Monaco city guide" })).not.toBeOnTheScreen();
  });
});

describe("without a position", () => {
  function createAdaptersWithoutPermission() {
    const adapters = createCatalogAdapters(catalog);
    adapters.location.setPermissions({ foreground: "undetermined", background: "undetermined" });
    adapters.location.emitFix(AREA_CENTER);
    return adapters;
  }

  it("lists popular areas without a permission prompt", async () => {
    const adapters = createAdaptersWithoutPermission();

    await renderApp(await createServices(adapters));
    await screen.findByRole("button", { name: /^Le Rocher/ });

    expect(screen.getByRole("heading", { name: "Popular places" })).toBeOnTheScreen();
    expect(adapters.location.shownPrompts).toEqual([]);
  });

  it("switches to Near me after Enable location", async () => {
    const user = await renderApp(await createServices(createAdaptersWithoutPermission()));

    await user.press(screen.getByRole("button", { name: "Enable location" }));

    expect(await screen.findByRole("heading", { name: "Near me" })).toBeOnTheScreen();
  });

  it("lists popular areas when the position request never resolves", async () => {
    const adapters = createCatalogAdapters(catalog);
    adapters.location.getCurrentFix = () => new Promise(() => undefined);

    await renderApp(await createServices(adapters));

    expect(await screen.findByRole("heading", { name: "Popular places" })).toBeOnTheScreen();
  });
});

describe("offline", () => {
  it("lists the downloads after a cold start", async () => {
    const adapters = createCatalogAdapters(catalog);
    await downloadArea(await createServices(adapters), area);
    adapters.network.setCondition("offline");

    await renderApp(await createServices(adapters));

    expect(await screen.findByText("You’re offline. Your downloads still work.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Le Rocher/ })).toHaveTextContent(/Partly downloaded/);
  });

  it("offers Start for the downloaded area that the user is in", async () => {
    const adapters = createCatalogAdapters(catalog);
    await downloadArea(await createServices(adapters), area);
    adapters.network.setCondition("offline");
    adapters.location.emitFix(AREA_CENTER);

    await renderApp(await createServices(adapters));

    await screen.findByText("You’re offline. Your downloads still work.");
    expect(screen.getByRole("button", { name: "Start Le Rocher" })).toBeOnTheScreen();
  });

  it("lists the downloads first when the server has not answered for 1.5 s", async () => {
    const adapters = createCatalogAdapters(catalog);
    await downloadArea(await createServices(adapters), area);
    adapters.network.setCondition("unresponsive");
    await renderApp(await createServices(adapters));

    await act(() => jest.advanceTimersByTime(1500));

    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
    expect(headings).toEqual(["Waytale", "Your downloads", "Near me", "City guides"]);
  });

  it.each([
    [true, ["GET /areas"]],
    [false, []],
  ])("with isActive %s retries %j after 15 s", async (isActive, expectedRequests) => {
    const adapters = createCatalogAdapters(catalog);
    adapters.network.setCondition("offline");
    await renderApp(await createServices(adapters));
    await act(() => adapters.appState.setActive(isActive));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    adapters.network.requestLog.length = 0;

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(adapters.network.requestLog).toEqual(expectedRequests);
  });

  it("loads the catalog when the connection returns", async () => {
    const adapters = createCatalogAdapters(catalog);
    adapters.network.setCondition("offline");
    await renderApp(await createServices(adapters));
    await screen.findByRole("heading", { name: "You’re offline" });

    await act(() => adapters.network.setCondition("online"));

    expect(await screen.findByRole("button", { name: /^Le Rocher/ })).toBeOnTheScreen();
  });
});

it("loads the areas on Try again after a server error", async () => {
  const adapters = createCatalogAdapters(catalog);
  adapters.network.addRoute("GET", "/areas", () => buildErrorResponse(500, "internal_error"));
  const user = await renderApp(await createServices(adapters));
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  adapters.network.addRoute("GET", "/areas", () => ({ areas: [area], nextCursor: null }));

  await user.press(retryButton);

  expect(await screen.findByRole("button", { name: /^Le Rocher/ })).toBeOnTheScreen();
});

it("opens a city from the city guides", async () => {
  const user = await renderApp(await createServices(createCatalogAdapters(catalog)));

  await user.press(await screen.findByRole("button", { name: /^Beijing/ }));

  expect(await screen.findByRole("heading", { name: "Beijing" })).toBeOnTheScreen();
});

describe("with a visit in progress", () => {
  async function renderHomeWithVisit() {
    const services = await createServices(createCatalogAdapters(catalog));
    services.store.set(resumableVisitAtom, { areaId: area.id, areaName: area.name, areaType: "scenic", routeId: null });
    return renderApp(services);
  }

  it("reopens the guide map with one press", async () => {
    const user = await renderHomeWithVisit();

    await user.press(screen.getByRole("button", { name: "Continue" }));

    expect(await screen.findByTestId("map")).toBeOnTheScreen();
  });

  it("removes the visit's card on End", async () => {
    const user = await renderHomeWithVisit();

    await user.press(screen.getByRole("button", { name: "End the visit to Le Rocher" }));

    expect(screen.queryByText("Visit in progress")).not.toBeOnTheScreen();
  });
});
