import { act, screen, within } from "@testing-library/react-native";
import type { Position } from "@/domain/geo/position";
import type { LocationPermissions } from "@/domain/location/permissions";
import { buildArea, buildFacility, buildRoute } from "../builders/catalog";
import { buildPathNetwork, getGridPosition } from "../builders/path-network";
import { createFakeAdapters } from "../create-fake-adapters";
import { serveArea } from "../fake-api/serve-area";
import { fakePlatformComponents } from "../fake-platform-components";
import { renderApp } from "../render-app";
import { createGuideHarness } from "./guide-harness";

/** Four spots along a lane to the east, the last one locked, and two toilets and an exit. */
export const GUIDE_AREA = buildArea({
  pathNetworkUrl: "/media/paths.json",
  routes: [buildRoute({ spotIds: ["spot-3", "spot-1"] })],
  facilities: [
    buildFacility({ id: "garden-toilets", name: "Garden toilets", ...getGridPosition(0, 100) }),
    buildFacility({ id: "gate-toilets", name: "Gate toilets", ...getGridPosition(-300, 0) }),
    buildFacility({ id: "exit", kind: "exit", name: null, ...getGridPosition(300, 100) }),
  ],
});
export const GUIDE_PATHS = buildPathNetwork([{ points: "-300,0 300,0 300,100 0,100" }]);

/** On the lane, 100 m before the first spot. */
export const LANE_POSITION = getGridPosition(-100, 0);

export const getMapProps = () => screen.getByTestId("map").props;
export const getPin = (name: string) => within(screen.getByTestId("map")).getByRole("button", { name });
export const getPinLabels = () => screen.getAllByTestId("map-pin").map((pin) => pin.props.accessibilityLabel);
export const withinPanel = () => within(screen.getByTestId("guide-panel"));
export const withinList = () => within(screen.getByTestId("guide-list"));

export async function renderGuideMap({
  area = GUIDE_AREA,
  query = "",
  permissions = {} as Partial<LocationPermissions>,
  platformComponents = fakePlatformComponents,
} = {}) {
  const adapters = createFakeAdapters();
  adapters.location.setPermissions(permissions);
  adapters.network.addRoute("GET", "/media/paths.json", () => GUIDE_PATHS);
  serveArea(adapters.network, area);
  const guide = await createGuideHarness(adapters);
  const user = await renderApp(guide, `/areas/${area.id}/map${query}`, platformComponents);
  await screen.findByRole("heading", { name: area.name });

  return {
    ...guide,
    user,
    sendFix: (position: Position, accuracyM = 5) => act(() => guide.sendFix(position, { accuracyM })),
    advanceSeconds: (durationSec: number) => act(() => guide.advanceSeconds(durationSec)),
  };
}
