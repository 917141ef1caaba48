import { fireEvent, screen } from "@testing-library/react-native";
import { createServices } from "@/app/create-services";
import { buildArea } from "@/test/builders/catalog";
import { createCatalogAdapters } from "@/test/create-catalog-adapters";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

const firstPage = { areas: [buildArea()], nextCursor: "20" };
const lastPage = { areas: [buildArea({ id: "aquarium", name: "Aquarium", type: "museum" })], nextCursor: null };
const emptyPage = { areas: [], nextCursor: null };

async function renderAreaList(getPage: (query: Record<string, string>) => unknown, path = "/areas") {
  const adapters = createCatalogAdapters();
  adapters.location.emitFix({ lat: 43.7, lng: 7.2 });
  adapters.network.addRoute("GET", "/areas", ({ query }) => getPage(query));
  return renderApp(await createServices(adapters), path);
}

async function scrollToEnd() {
  await screen.findByText("Le Rocher");
  await fireEvent(screen.getByTestId("paged-list"), "endReached");
}

it("requests the areas nearest to the user", async () => {
  await renderAreaList(({ lat, lng }) => (lat === "43.7" && lng === "7.2" ? lastPage : emptyPage));

  expect(await screen.findByRole("button", { name: /^Aquarium/ })).toHaveTextContent(/18 km/);
});

it("requests the areas of the linked city", async () => {
  await renderAreaList(({ cityId }) => (cityId === "monaco" ? lastPage : emptyPage), "/areas?cityId=monaco");

  expect(await screen.findByText("Aquarium")).toBeOnTheScreen();
});

it("appends the next page at the end of the list", async () => {
  await renderAreaList(({ cursor }) => (cursor === "20" ? lastPage : firstPage));

  await scrollToEnd();

  expect(await screen.findByText("Aquarium")).toBeOnTheScreen();
  expect(screen.getByText("Le Rocher")).toBeOnTheScreen();
});

it("keeps the loaded areas when the next page fails", async () => {
  await renderAreaList(({ cursor }) => (cursor ? buildErrorResponse(500, "internal_error") : firstPage));

  await scrollToEnd();

  expect(await screen.findByText("We couldn’t load more.")).toBeOnTheScreen();
  expect(screen.getByText("Le Rocher")).toBeOnTheScreen();
});

it("filters by type", async () => {
  const user = await renderAreaList(({ type }) => (type === "museum" ? lastPage : firstPage));

  await user.press(screen.getByRole("radio", { name: "Museums" }));

  expect(await screen.findByText("Aquarium")).toBeOnTheScreen();
});

it("clears a filter that matches nothing", async () => {
  const user = await renderAreaList(({ type }) => (type ? emptyPage : lastPage));
  await user.press(screen.getByRole("radio", { name: "City walks" }));

  await user.press(await screen.findByRole("button", { name: "Show all places" }));

  expect(await screen.findByText("Aquarium")).toBeOnTheScreen();
});
