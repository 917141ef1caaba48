import type { Language } from "@/constants/languages";
import type { Position } from "@/domain/geo/position";
import type { ApiClient } from "./client";
import type { Schemas } from "./types";

interface DirectionsRequest {
  from: Position;
  to: Position;
  mode: "drive" | "walk";
  avoidSteps?: boolean;
  language: Language;
}

function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

export function fetchDirections(
  api: ApiClient,
  { from, to, mode, avoidSteps = false, language }: DirectionsRequest,
): Promise<Schemas["Directions"]> {
  const query = { from: formatPosition(from), to: formatPosition(to), mode, avoidSteps: String(avoidSteps), language };
  return api.callOperation((http) => http.GET("/route", { params: { query } }));
}
