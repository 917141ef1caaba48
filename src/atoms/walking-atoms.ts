import { atom } from "jotai";
import type { Guidance } from "@/domain/walking/guidance";

/** Null unless the user is navigating. It changes with each fix: read it in leaf components only. */
export const guidanceAtom = atom<Guidance | null>(null);

export const isNavigatingAtom = atom((get) => get(guidanceAtom) !== null);

/** The id of a spot or a facility. Null until the nearest of several destinations is known. */
export const walkingDestinationIdAtom = atom<string | null>(null);
