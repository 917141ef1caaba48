import { AppState, Platform } from "react-native";
import type { Position } from "@/domain/geo/position";
import { executeMockTask } from "./expo-task-manager";

type Listener = (event: object) => void;
type MockPermission = "undetermined" | "granted" | "denied" | "blocked";

export const Accuracy = { Balanced: 3, Highest: 5 };
export const ActivityType = { AutomotiveNavigation: 2, Fitness: 3 };
export const PermissionStatus = { GRANTED: "granted", UNDETERMINED: "undetermined", DENIED: "denied" };

function createLocationSystem() {
  const grantedPermissions = { foreground: "granted" as MockPermission, background: "granted" as MockPermission };
  return {
    permissions: { ...grantedPermissions },
    promptAnswers: { ...grantedPermissions },
    isPrecise: true,
    areServicesEnabled: true,
    lastLocation: null as object | null,
    positionListeners: new Set<Listener>(),
    headingListeners: new Set<Listener>(),
    optionsByTaskName: new Map<string, object>(),
  };
}

/** What the operating system knows about the app's use of location. */
export const mockLocationSystem = createLocationSystem();

function getPermissionResponse(kind: "foreground" | "background") {
  const { permissions, isPrecise } = mockLocationSystem;
  const permission = permissions[kind];
  return {
    status: permission === "blocked" ? "denied" : permission,
    granted: permission === "granted",
    canAskAgain: permission !== "blocked",
    ...(Platform.OS === "ios"
      ? { ios: { accuracy: isPrecise ? "full" : "reduced" } }
      : { android: { accuracy: isPrecise ? "fine" : "coarse" } }),
  };
}

function answerPrompt(kind: "foreground" | "background") {
  mockLocationSystem.permissions[kind] = mockLocationSystem.promptAnswers[kind];
  return getPermissionResponse(kind);
}

function addListener(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const getForegroundPermissionsAsync = async () => getPermissionResponse("foreground");
export const getBackgroundPermissionsAsync = async () => getPermissionResponse("background");
export const requestForegroundPermissionsAsync = async () => answerPrompt("foreground");
export const requestBackgroundPermissionsAsync = async () => answerPrompt("background");
export const hasServicesEnabledAsync = async () => mockLocationSystem.areServicesEnabled;
export const getLastKnownPositionAsync = async () => mockLocationSystem.lastLocation;
export const getCurrentPositionAsync = () => Promise.reject(new Error("Current location is unavailable"));

export async function watchPositionAsync(_options: object, listener: Listener) {
  return addListener(mockLocationSystem.positionListeners, listener);
}

export async function watchHeadingAsync(listener: Listener) {
  return addListener(mockLocationSystem.headingListeners, listener);
}

export async function startLocationUpdatesAsync(taskName: string, options: object) {
  mockLocationSystem.optionsByTaskName.set(taskName, options);
}

export async function hasStartedLocationUpdatesAsync(taskName: string) {
  return mockLocationSystem.optionsByTaskName.has(taskName);
}

export async function stopLocationUpdatesAsync(taskName: string) {
  if (!mockLocationSystem.optionsByTaskName.delete(taskName)) throw new Error(`Task ${taskName} not found`);
}

/** Delivers a location stamped `Date.now()`: to watches in the foreground only, and to each started task. */
export async function emitMockLocation({ lat, lng }: Position, coords: object = {}) {
  const unknownValue = Platform.OS === "ios" ? -1 : 0;
  const location = {
    coords: { latitude: lat, longitude: lng, accuracy: 5, speed: unknownValue, heading: unknownValue, ...coords },
    timestamp: Date.now(),
  };
  mockLocationSystem.lastLocation = location;
  if (AppState.currentState === "active")
    for (const listener of mockLocationSystem.positionListeners) listener(location);
  for (const taskName of mockLocationSystem.optionsByTaskName.keys()) {
    await executeMockTask(taskName, { data: { locations: [location] }, error: null });
  }
}

beforeEach(() => {
  Object.assign(mockLocationSystem, createLocationSystem());
});
