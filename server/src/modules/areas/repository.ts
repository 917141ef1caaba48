import { CompiledQuery } from "kysely";
import type { Database } from "../../database/connection.ts";

/** The query builder would compile this statement again for each request. */
const DOCUMENT_SQL = "SELECT body FROM area_documents WHERE area_id = ? AND language = ?";

/** Returns an Area as JSON, validated and serialized when it was published. */
export async function findAreaDocument(
  database: Database,
  areaId: string,
  language: string,
): Promise<Buffer | undefined> {
  const { rows } = await database.executeQuery<{ body: Buffer }>(CompiledQuery.raw(DOCUMENT_SQL, [areaId, language]));
  return rows[0]?.body;
}

export async function isAreaPublished(database: Database, areaId: string): Promise<boolean> {
  const area = await database.selectFrom("areas").select("id").where("id", "=", areaId).executeTakeFirst();
  // MySQL ignores trailing spaces when it compares, but the access check does not.
  return area?.id === areaId;
}
