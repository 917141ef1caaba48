import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { PIN_IMAGES } from "@/assets/pins";
import { mapCommands, Marker, markerCommands } from "@/test/native-modules/react-native-maps";
import type { MapAdapterProps, MapPin } from "../map-adapter";
import { NativeMap } from "../native-map";

jest.mock("react-native-maps", () => jest.requireActual("@/test/native-modules/react-native-maps"));

const PIN: MapPin = { id: "palace", lat: 43.731, lng: 7.42, image: "spot-2", label: "The Palace" };
const CAMERA = { center: { lat: 43.732, lng: 7.424 }, zoom: 17 };
const USER_LOCATION = { lat: 43.73, lng: 7.421, accuracyM: 12, label: "Your location" };
const DEFAULT_PROPS: MapAdapterProps = {
  initialCamera: { center: { lat: 43.73, lng: 7.42 }, zoom: 15 },
  camera: null,
  isCameraAnimated: true,
  padding: { top: 0, bottom: 0 },
  hasBaseMap: true,
  isDark: false,
  isInteractive: true,
  overlay: null,
  strokes: [],
  pins: [],
  userLocation: null,
};

const createMap = (props: Partial<MapAdapterProps>) => <NativeMap {...DEFAULT_PROPS} {...props} />;
const getMapView = () => screen.getByTestId("MapView");

async function renderLoadedMap(props: Partial<MapAdapterProps> = {}) {
  await render(createMap(props));
  await fireEvent(getMapView(), "layout", { nativeEvent: { layout: { width: 512, height: 800 } } });
  await fireEvent(getMapView(), "mapReady");
}

describe("drawing", () => {
  it("uses Google's map", async () => {
    await renderLoadedMap();

    expect(getMapView()).toHaveProp("provider", "google");
  });

  it("hides the base map without hasBaseMap", async () => {
    await renderLoadedMap({ hasBaseMap: false });

    expect(getMapView()).toHaveProp("mapType", "none");
  });

  it("styles the base map in the dark theme", async () => {
    await renderLoadedMap({ isDark: true });

    expect(getMapView().props.customMapStyle).toContainEqual({
      elementType: "geometry",
      stylers: [{ color: "#30393b" }],
    });
  });

  it("gives the overlay's bounds with the northeast corner first", async () => {
    await renderLoadedMap({ overlay: { imageUrl: "file:///overlay.jpg", swLat: 1, swLng: 2, neLat: 3, neLng: 4 } });

    expect(screen.getByTestId("Overlay")).toHaveProp("bounds", [
      [3, 4],
      [1, 2],
    ]);
  });

  it("positions a pin without tracking view changes", async () => {
    await renderLoadedMap({ pins: [PIN] });

    expect(screen.getByLabelText("The Palace").props).toMatchObject({
      coordinate: { latitude: 43.731, longitude: 7.42 },
      tracksViewChanges: false,
    });
  });

  it("draws a pin's image as a child on iOS, and with the image prop on Android", async () => {
    await renderLoadedMap({ pins: [PIN] });

    const { image, children } = screen.getByLabelText("The Palace").props;

    expect({ image, childImage: children.props?.source }).toEqual(
      Platform.select({ ios: { childImage: PIN_IMAGES["spot-2"] }, android: { image: PIN_IMAGES["spot-2"] } }),
    );
  });

  if (Platform.OS === "ios") {
    it("redraws a pin once its image has loaded", async () => {
      await renderLoadedMap({ pins: [PIN] });
      const { children } = screen.getByLabelText("The Palace");

      await fireEvent(children[0], "load");

      expect(markerCommands.redraw).toHaveBeenCalledTimes(1);
    });
  }

  it("replaces a pin's marker when its zIndex changes", async () => {
    await renderLoadedMap({ pins: [{ ...PIN, zIndex: 1 }] });
    const initialMarker = screen.getByLabelText("The Palace");

    await screen.rerender(createMap({ pins: [{ ...PIN, zIndex: 11 }] }));

    expect(initialMarker).not.toBeOnTheScreen();
    expect(screen.getByLabelText("The Palace")).toHaveProp("zIndex", 11);
  });

  it("draws a stroke above the overlay", async () => {
    await renderLoadedMap({ strokes: [{ id: "route", path: [{ lat: 1, lng: 2 }], color: "#123456", width: 4 }] });

    expect(screen.getByTestId("Polyline").props).toMatchObject({
      coordinates: [{ latitude: 1, longitude: 2 }],
      zIndex: 1,
    });
  });

  it("draws the accuracy of the user's location as a circle", async () => {
    await renderLoadedMap({ userLocation: USER_LOCATION });

    expect(screen.getByTestId("Circle").props).toMatchObject({
      center: { latitude: 43.73, longitude: 7.421 },
      radius: 12,
    });
  });

  it("renders only the user's marker when the user moves", async () => {
    await renderLoadedMap({ pins: [PIN], userLocation: USER_LOCATION });
    Marker.mockClear();

    await screen.rerender(createMap({ pins: [{ ...PIN }], userLocation: { ...USER_LOCATION, lat: 43.7301 } }));

    expect(Marker.mock.calls.map(([props]) => props)).toMatchObject([{ identifier: "user" }]);
  });
});

describe("camera", () => {
  it("sends no command before the map has loaded", async () => {
    await render(createMap({ camera: CAMERA }));

    expect(mapCommands.animateCamera).not.toHaveBeenCalled();
  });

  it("moves once the map has loaded", async () => {
    await renderLoadedMap({ camera: CAMERA });

    expect(mapCommands.animateCamera.mock.calls).toEqual([
      [{ center: { latitude: 43.732, longitude: 7.424 }, zoom: 17 }],
    ]);
  });

  it("does not move again for an equal camera", async () => {
    await renderLoadedMap({ camera: CAMERA });

    await screen.rerender(createMap({ camera: { ...CAMERA, center: { ...CAMERA.center } } }));

    expect(mapCommands.animateCamera).toHaveBeenCalledTimes(1);
  });

  it("jumps without isCameraAnimated", async () => {
    await renderLoadedMap({ camera: CAMERA, isCameraAnimated: false });

    expect(mapCommands.setCamera).toHaveBeenCalledTimes(1);
  });
});

describe("events", () => {
  it("reports the id of a pressed pin", async () => {
    const onPinPress = jest.fn();
    await renderLoadedMap({ pins: [PIN], onPinPress });

    await fireEvent.press(screen.getByLabelText("The Palace"));

    expect(onPinPress).toHaveBeenCalledWith("palace");
  });

  it.each([
    ["press", [[{ lat: 1, lng: 2 }]]],
    ["marker-press", []],
  ])("for a press event with action %s calls onMapPress with %j", async (action, expectedCalls) => {
    const onMapPress = jest.fn();
    await renderLoadedMap({ onMapPress });

    await fireEvent(getMapView(), "press", { nativeEvent: { action, coordinate: { latitude: 1, longitude: 2 } } });

    expect(onMapPress.mock.calls).toEqual(expectedCalls);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])("for a camera move with isGesture %s reports %d gestures", async (isGesture, expectedCount) => {
    const onGestureStart = jest.fn();
    await renderLoadedMap({ onGestureStart });

    await fireEvent(getMapView(), "regionChangeStart", {}, { isGesture });

    expect(onGestureStart).toHaveBeenCalledTimes(expectedCount);
  });

  it("derives the zoom from the visible longitudes", async () => {
    const onZoomChange = jest.fn();
    await renderLoadedMap({ onZoomChange });

    await fireEvent(getMapView(), "regionChangeComplete", { longitudeDelta: 360 / 512 });

    expect(onZoomChange).toHaveBeenCalledWith(10);
  });
});
