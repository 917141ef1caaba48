import type { Area, City } from "@/api/types";
import { buildVideoPlayback } from "./builders/city";
import { createFakeAdapters } from "./create-fake-adapters";
import { serveAccounts } from "./fake-api/serve-accounts";
import { servePackages } from "./fake-api/serve-packages";
import { serveTracks } from "./fake-api/serve-tracks";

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
  const guideTracks = cities.flatMap((city) => city.guides).map((guide) => guide.track);
  serveTracks(network, guideTracks);
  for (const video of [...areas, ...cities].flatMap(({ videos }) => videos)) {
    network.addRoute("GET", `/videos/${video.id}/playback`, () => buildVideoPlayback(video));
  }
  return adapters;
}
