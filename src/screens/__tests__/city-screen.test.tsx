import { screen, waitFor } from "@testing-library/react-native";
import type { City } from "@/api/types";
import { createServices } from "@/app/create-services";
import { buildArea, buildTrack } from "@/test/builders/catalog";
import { buildCity, buildVideo } from "@/test/builders/city";
import { createCatalogAdapters } from "@/test/create-catalog-adapters";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

async function renderCity(overrides: Partial<City>) {
  const city = buildCity(overrides);
  const adapters = createCatalogAdapters({ areas: [buildArea()], cities: [city] });
  const user = await renderApp(await createServices(adapters), "/cities/monaco");
  return { adapters, user };
}

it("plays an audio guide", async () => {
  const track = buildTrack({ id: "guide-1", title: "Market food" });
  const { adapters, user } = await renderCity({
    guides: [{ track, imageUrl: "/media/1.jpg", thumbnailUrl: "/media/2.jpg" }],
  });

  await user.press(await screen.findByRole("button", { name: "Play Market food" }));

  await waitFor(() => expect(adapters.audio.getState().uri).toBe("https://api.waytale.test/media/guide-1.m4a"));
});

it("opens a free video", async () => {
  const { user } = await renderCity({ videos: [buildVideo()] });

  await user.press(await screen.findByRole("button", { name: "Watch Monaco at dawn" }));

  expect(await screen.findByTestId("video")).toHaveProp("uri", "https://api.waytale.test/media/video-1.mp4");
});

it("opens Membership for a locked video", async () => {
  const { user } = await renderCity({ videos: [buildVideo({ isFree: false })] });

  await user.press(await screen.findByRole("button", { name: "Watch Monaco at dawn, locked" }));

  expect(await screen.findByText("Hear every story, wherever you go")).toBeOnTheScreen();
});

it("opens one of its areas", async () => {
  const { user } = await renderCity({ areas: [buildArea()] });

  await user.press(await screen.findByRole("button", { name: /^Le Rocher/ }));

  expect(await screen.findByRole("heading", { name: "Le Rocher" })).toBeOnTheScreen();
});

it("links to the paged list when it has more areas than it shows", async () => {
  const { user } = await renderCity({ areas: [buildArea()], areaCount: 21 });

  await user.press(await screen.findByRole("button", { name: "See all" }));

  expect(await screen.findByRole("radio", { name: "Museums" })).toBeOnTheScreen();
});

it("offers other places when it has no content", async () => {
  await renderCity({});

  expect(await screen.findByRole("button", { name: "Browse other places" })).toBeOnTheScreen();
});
