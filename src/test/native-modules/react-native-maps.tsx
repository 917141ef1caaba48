import { createElement, useImperativeHandle, type Ref } from "react";

/** The commands that the app sent to a map. */
export const mapCommands = { animateCamera: jest.fn(), setCamera: jest.fn() };
export const markerCommands = { redraw: jest.fn() };

/**
 * Use as `jest.mock("react-native-maps", () => jest.requireActual("@/test/native-modules/react-native-maps"))`.
 * Each component is a host element that keeps its props, with the component's name as its test id.
 */
export default function MapView({ ref, ...props }: { ref: Ref<typeof mapCommands> }) {
  useImperativeHandle(ref, () => mapCommands);
  return createElement("MapView", { ...props, testID: "MapView" });
}

export const Circle = (props: object) => createElement("Circle", { ...props, testID: "Circle" });
export const Marker = jest.fn(function Marker({ ref, ...props }: { ref: Ref<typeof markerCommands> }) {
  useImperativeHandle(ref, () => markerCommands);
  return createElement("Marker", { ...props, testID: "Marker" });
});
export const Overlay = (props: object) => createElement("Overlay", { ...props, testID: "Overlay" });
export const Polyline = (props: object) => createElement("Polyline", { ...props, testID: "Polyline" });
