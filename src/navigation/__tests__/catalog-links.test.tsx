import { screen } from "@testing-library/react-native";
import { createServices } from "@/app/create-services";
import { buildArea, buildRoute } from "@/test/builders/catalog";
import { buildCity, buildVideo } from "@/test/builders/city";
import { createCatalogAdapters } from "@/test/create-catalog-adapters";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });

async function openLink(path: string) {
  const catalog = { areas: [buildArea({ routes: [buildRoute()] })], cities: [buildCity({ videos: [buildVideo()] })] };
  return renderApp(await createServices(createCatalogAdapters(catalog)), path);
}

it.each([
  ["/search", "City guides"],
  ["/areas", "Popular places"],
  ["/areas/le-rocher", "Choose a route"],
  ["/areas/le-rocher/routes/route-1", "The highlights"],
  ["/areas/le-rocher/exhibits", "Exhibits"],
  ["/cities", "City guides"],
  ["/cities/monaco", "Monaco"],
  ["/videos/video-1", "Monaco at dawn"],
])("returns to Home from the screen that %s opens", async (path, heading) => {
  const user = await openLink(path);
  await screen.findByRole("heading", { name: heading });

  await user.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByRole("heading", { name: "Waytale" })).toBeOnTheScreen();
});

it.each([
  "/areas/unknown",
  "/areas/unknown/routes/route-1",
  "/areas/le-rocher/routes/unknown",
  "/areas/unknown/exhibits",
  "/cities/unknown",
  "/videos/unknown",
])("shows not-found for %s", async (path) => {
  await openLink(path);

  expect(await screen.findByRole("heading", { name: "We can’t find that page" })).toBeOnTheScreen();
});
