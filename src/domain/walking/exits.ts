import type { FacilityKind } from "@/constants/facilities";

/** An area that marks no exit is left through its entrances. */
export function findExits<Facility extends { kind: FacilityKind }>(facilities: Facility[]): Facility[] {
  const exits = facilities.filter(({ kind }) => kind === "exit");
  return exits.length > 0 ? exits : facilities.filter(({ kind }) => kind === "entrance");
}
