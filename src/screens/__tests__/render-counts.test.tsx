import { act, screen } from "@testing-library/react-native";
import { NativeMap } from "@/adapters/map/native-map";
import * as spotRowModule from "@/components/area/spot-row";
import * as facilityRowModule from "@/components/guide/facility-row";
import * as guideSpotRowModule from "@/components/guide/guide-spot-row";
import * as exhibitRowModule from "@/components/museum/exhibit-row";
import { toSpotTrack } from "@/services/playback/playable-tracks";
import { getGridPosition } from "@/test/builders/path-network";
import { fakePlatformComponents } from "@/test/fake-platform-components";
import { flushPromises } from "@/test/flush-promises";
import { GUIDE_AREA, LANE_POSITION, renderGuideMap } from "@/test/guide/render-guide-map";
import { createWalkHarness } from "@/test/guide/walk-harness";
import { Marker } from "@/test/native-modules/react-native-maps";
import { renderApp } from "@/test/render-app";

jest.mock("react-native-maps", () => jest.requireActual("@/test/native-modules/react-native-maps"));
jest.useFakeTimers();

const [firstSpot] = GUIDE_AREA.spots;

/** Spies on the real row components. The returned function gives the ids of the rows that rendered. */
function spyOnRows() {
  const spies = [
    jest.spyOn(exhibitRowModule, "ExhibitRow"),
    jest.spyOn(facilityRowModule, "FacilityRow"),
    jest.spyOn(guideSpotRowModule, "GuideSpotRow"),
    jest.spyOn(spotRowModule, "SpotRow"),
  ];
  const getRowId = ([{ exhibit, facility, spot }]) => (exhibit ?? facility ?? spot).id;
  return () => [...new Set(spies.flatMap((spy) => spy.mock.calls.map(getRowId)))];
}

describe("map pins", () => {
  const getRenderedPinIds = () => [...new Set(Marker.mock.calls.map(([props]) => props.identifier))].sort();

  async function renderNativeMapAt(position) {
    const guide = await renderGuideMap({ platformComponents: { ...fakePlatformComponents, MapView: NativeMap } });
    await guide.sendFix(position);
    jest.clearAllMocks();
    return guide;
  }

  it("renders only the user's pin for a fix", async () => {
    const guide = await renderNativeMapAt(LANE_POSITION);

    await guide.sendFix(getGridPosition(-90, 0));

    expect(getRenderedPinIds()).toEqual(["user"]);
  });

  it("renders only the user's and the spot's pin for a fix that triggers a spot", async () => {
    const guide = await renderNativeMapAt(LANE_POSITION);

    await guide.sendFix(firstSpot);

    expect(getRenderedPinIds()).toEqual(["spot-1", "user"]);
  });

  it("renders only the spot's pin for the progress event that marks it as played", async () => {
    const guide = await renderNativeMapAt(firstSpot);

    await guide.advanceSeconds(1);

    expect(getRenderedPinIds()).toEqual(["spot-1"]);
  });

  it("renders no pin for a later progress event", async () => {
    const guide = await renderNativeMapAt(firstSpot);
    await guide.advanceSeconds(1);
    jest.clearAllMocks();

    await guide.advanceSeconds(20);

    expect(getRenderedPinIds()).toEqual([]);
  });
});

describe("the list of the Guide Map", () => {
  async function renderListAtFirstSpot() {
    const getRenderedRowIds = spyOnRows();
    const guide = await renderGuideMap();
    await guide.sendFix(firstSpot);
    await guide.user.press(screen.getByRole("button", { name: "Show the list" }));
    jest.clearAllMocks();
    return { ...guide, getRenderedRowIds };
  }

  it("renders only the row whose distance text a fix changes", async () => {
    const guide = await renderListAtFirstSpot();

    await guide.sendFix(getGridPosition(-4, -4));

    expect(guide.getRenderedRowIds()).toEqual(["spot-1"]);
  });

  it("renders only the playing row for a progress event", async () => {
    const guide = await renderListAtFirstSpot();

    await guide.advanceSeconds(20);

    expect(guide.getRenderedRowIds()).toEqual(["spot-1"]);
  });
});

describe.each(["/areas/le-rocher", "/areas/le-rocher/exhibits", "/areas/le-rocher/routes/route-1"])("%s", (path) => {
  async function renderDuringPlayback() {
    const getRenderedRowIds = spyOnRows();
    const walk = await createWalkHarness({ area: GUIDE_AREA });
    walk.playback.playTrack(toSpotTrack(GUIDE_AREA, firstSpot));
    await flushPromises();
    await renderApp(walk, path);
    await screen.findByText("Spot 3");
    jest.clearAllMocks();
    return { ...walk, getRenderedRowIds };
  }

  it("renders no row for a fix", async () => {
    const walk = await renderDuringPlayback();

    await act(() => walk.adapters.location.emitFix(LANE_POSITION));

    expect(walk.getRenderedRowIds()).toEqual([]);
  });

  it("renders only the playing row for a progress event", async () => {
    const walk = await renderDuringPlayback();

    await act(() => walk.advanceSeconds(20));

    expect(walk.getRenderedRowIds()).toEqual(["spot-1"]);
  });
});
