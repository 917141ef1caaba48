import { atom } from "jotai";
import type { Area } from "@/api/types";
import type { AutoPlayStatus } from "@/domain/auto-play/status";
import type { Visit } from "@/domain/auto-play/visit";

export interface ResumableVisit {
  areaId: string;
  areaName: string;
  areaType: Area["type"];
  routeId: string | null;
}

/** The visits in progress, by area id. */
export const visitsAtom = atom<Record<string, Visit>>({});

/** The visit whose auto-play is running, else the one whose guide was used last. It survives a restart. */
export const resumableVisitAtom = atom<ResumableVisit | null>(null);

/** The status of the area on screen. It changes with each fix: read it in leaf components only. */
export const autoPlayStatusAtom = atom<AutoPlayStatus>({ kind: "no-fix" });
