import { screen } from "@testing-library/react-native";
import { createServices } from "@/app/create-services";
import { buildArea } from "@/test/builders/catalog";
import { buildCity } from "@/test/builders/city";
import { createCatalogAdapters } from "@/test/create-catalog-adapters";
import { downloadArea } from "@/test/download-area";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

const area = buildArea();
const catalog = { areas: [area], cities: [buildCity({ id: "beijing", name: "Beijing" })] };

async function searchCatalog(query: string, adapters = createCatalogAdapters(catalog)) {
  const user = await renderApp(await createServices(adapters), "/search");
  await user.paste(screen.getByRole("searchbox"), query);
  return user;
}

it.each(["Le Rocher", "Beijing"])("opens the result %s", async (name) => {
  const user = await searchCatalog(name);

  await user.press(await screen.findByRole("button", { name: new RegExp(`^${name}`) }));

  expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
});

it("sends one request for a query that is typed without a pause", async () => {
  const adapters = createCatalogAdapters(catalog);
  const user = await renderApp(await createServices(adapters), "/search");

  await user.type(screen.getByRole("searchbox"), "Rocher");
  await screen.findByRole("heading", { name: "Places and museums" });

  expect(adapters.network.requestLog.filter((request) => request === "GET /search")).toHaveLength(1);
});

it("ignores spaces around the query", async () => {
  await searchCatalog("  Rocher ");

  expect(await screen.findByRole("button", { name: /^Le Rocher/ })).toBeOnTheScreen();
});

it("suggests popular areas for a blank query", async () => {
  await searchCatalog(" ");

  expect(await screen.findByRole("heading", { name: "Popular places" })).toBeOnTheScreen();
});

it("names a query that has no result", async () => {
  await searchCatalog("<b>Atlantis</b>");

  expect(await screen.findByRole("heading", { name: "Nothing found for “<b>Atlantis</b>”" })).toBeOnTheScreen();
});

it("finds a downloaded area offline", async () => {
  const adapters = createCatalogAdapters(catalog);
  await downloadArea(await createServices(adapters), area);
  adapters.network.setCondition("offline");

  await searchCatalog("rocher", adapters);

  expect(await screen.findByRole("button", { name: /^Le Rocher/ })).toBeOnTheScreen();
});

it("asks for a connection when no download matches offline", async () => {
  const adapters = createCatalogAdapters(catalog);
  adapters.network.setCondition("offline");

  await searchCatalog("rocher", adapters);

  expect(await screen.findByRole("heading", { name: "Needs connection" })).toBeOnTheScreen();
});
