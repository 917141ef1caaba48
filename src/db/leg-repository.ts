import type { SqlConnection } from "@/adapters/database/sql-connection";
import type { AreaSummary } from "@/api/types";
import type { Language } from "@/constants/languages";
import type { Leg } from "@/domain/trip/legs";
import { selectJsonValue } from "./json-rows";

export interface LegWithAreas extends Leg {
  /** The catalog areas along the road, in driving order. */
  areas: AreaSummary[];
}

export interface CachedLeg {
  leg: LegWithAreas;
  language: Language;
  fetchedAtMs: number;
}

interface LegRepository {
  findLeg: (key: string) => Promise<CachedLeg | null>;
  writeLeg: (key: string, cachedLeg: CachedLeg) => Promise<void>;
  deleteLegsExcept: (keys: string[]) => Promise<void>;
}

export function createLegRepository(connection: SqlConnection): LegRepository {
  return {
    findLeg: (key) => selectJsonValue(connection, "SELECT json FROM trip_legs WHERE key = ?", [key]),
    async writeLeg(key, cachedLeg) {
      const statement = "INSERT OR REPLACE INTO trip_legs (key, json) VALUES (?, ?)";
      await connection.runAsync(statement, [key, JSON.stringify(cachedLeg)]);
    },
    async deleteLegsExcept(keys) {
      const statement = "DELETE FROM trip_legs WHERE key NOT IN (SELECT value FROM json_each(?))";
      await connection.runAsync(statement, [JSON.stringify(keys)]);
    },
  };
}
