import type { Area, City } from "@/api/types";
import { buildTrackPlayback } from "./builders/catalog";
import { buildVideoPlayback } from "./builders/city";
import { createFakeAdapters } from "./create-fake-adapters";
import { serveAccounts } from "./serve-accounts";
import { servePackages } from "./serve-packages";

/** Fake adapters whose API serves `areas` and `cities`, listed in the given order, and sells the plans. */
export function createCatalogAdapters({ areas = [], cities = [] }: { areas?: Area[]; cities?: City[] } = {}) {
  const adapters = createFakeAdapters();
  const { network } = adapters;

  serveAccounts(adapters);
  network.addRoute("GET", "/areas", () => ({ areas, nextCursor: null }));
  network.addRoute("GET", "/cities", () => ({ cities, nextCursor: null }));
  network.addRoute("GET", "/search", ({ query }) => ({
    areas: areas.filter((area) => area.name.includes(query.q)),
    cities: cities.filter((city) => city.name.includes(query.q)),
  }));
  for (const area of areas) servePackages(network, area);
  for (const city of cities) network.addRoute("GET", `/cities/${city.id}`, () => city);
  for (const { track } of cities.flatMap((city) => city.guides)) {
    network.addRoute("GET", `/tracks/${track.id}/playback`, () => buildTrackPlayback(track));
  }
  for (const video of [...areas, ...cities].flatMap(({ videos }) => videos)) {
    network.addRoute("GET", `/videos/${video.id}/playback`, () => buildVideoPlayback(video));
  }
  return adapters;
}
