import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createServices } from "@/app/create-services";
import { ownerIdAtom } from "@/atoms/session-atom";
import { createHistoryRepository } from "@/db/history-repository";
import { buildArea, buildRoute, buildSpot } from "@/test/builders/catalog";
import { buildCity } from "@/test/builders/city";
import { buildRoadStory } from "@/test/builders/drive-story";
import { buildHistoryEntry } from "@/test/builders/history";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { serveArea } from "@/test/fake-api/serve-area";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

const FULL_IMAGE_URL = "/media/item-full.jpg";
const ITEMS = Array.from({ length: 200 }, (_, index) => ({
  id: `item-${index}`,
  name: `Item ${index}`,
  order: index + 1,
  coverUrl: FULL_IMAGE_URL,
  imageUrl: FULL_IMAGE_URL,
  thumbnailUrl: "/media/item-thumbnail.jpg",
}));
const AREAS = ITEMS.map(buildArea);
const FIRST_PAGES = {
  "/areas": { areas: AREAS },
  "/cities": { cities: ITEMS.map(buildCity) },
  "/drive-stories": { stories: ITEMS.map((item) => ({ ...buildRoadStory(item.name, 0), ...item })) },
};
const EMPTY_PAGE = { areas: [], cities: [], stories: [], nextCursor: null };

async function insertHistory({ database, store }) {
  for (const { name, order, imageUrl, thumbnailUrl } of ITEMS) {
    const playedAt = new Date(Date.UTC(2027, 3, 9, 12) - order * 1000).toISOString();
    const entry = buildHistoryEntry(order, { title: name, imageUrl, thumbnailUrl, playedAt });
    await createHistoryRepository(database).insertEntry(store.get(ownerIdAtom), entry);
  }
}

/** Returns a list that collects the cursor of each request for a later page. */
async function renderList(path: string) {
  const adapters = createFakeAdapters();
  const requestedCursors: string[] = [];
  adapters.location.setPermissions({ foreground: "denied" });
  serveArea(
    adapters.network,
    buildArea({ spots: ITEMS.map(buildSpot), routes: [buildRoute({ spotIds: ["item-0"] })] }),
  );
  adapters.network.addRoute("GET", "/cities/monaco", () => buildCity({ areas: AREAS }));
  for (const [endpoint, firstPage] of Object.entries(FIRST_PAGES)) {
    adapters.network.addRoute("GET", endpoint, ({ query: { cursor } }) => {
      if (cursor) requestedCursors.push(cursor);
      return cursor ? EMPTY_PAGE : { ...firstPage, nextCursor: "page-2" };
    });
  }
  const services = await createServices(adapters);
  await insertHistory(services);
  await renderApp(services, path);
  await screen.findByText("Item 1");
  return requestedCursors;
}

/** The images in the scroll view that holds the rows. */
function getItemImageUris() {
  let list = screen.getByText("Item 1");
  while (list.type !== "RCTScrollView") list = list.parent;
  const sources = list.queryAll((element) => element.props.source).flatMap((image) => image.props.source);
  return [...new Set(sources.map(({ uri }) => uri).filter((uri) => uri?.includes("/item-")))];
}

const PAGED_LIST_PATHS = ["/areas", "/cities", "/drive/library/story"];

describe.each([
  ...PAGED_LIST_PATHS,
  "/history",
  "/cities/monaco",
  "/areas/le-rocher",
  "/areas/le-rocher/exhibits",
  "/areas/le-rocher/map",
  "/areas/le-rocher/routes/route-1",
])("%s with 200 items", (path) => {
  it("mounts at most 20 of them", async () => {
    await renderList(path);

    expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThanOrEqual(20);
  });

  it("loads only their thumbnails", async () => {
    await renderList(path);

    expect(getItemImageUris()).toEqual(["https://api.waytale.test/media/item-thumbnail.jpg"]);
  });
});

it.each(PAGED_LIST_PATHS)("%s requests the next page at its end", async (path) => {
  const requestedCursors = await renderList(path);

  await fireEvent(screen.getByTestId("paged-list"), "endReached");

  await waitFor(() => expect(requestedCursors).toEqual(["page-2"]));
});
