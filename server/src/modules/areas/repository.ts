import type { Database } from "../../database/connection.ts";

/** Returns an Area as JSON, validated and serialized when it was published. */
export async function findAreaDocument(
  database: Database,
  areaId: string,
  language: string,
): Promise<Buffer | undefined> {
  const row = await database
    .selectFrom("areaDocuments")
    .select("body")
    .where("areaId", "=", areaId)
    .where("language", "=", language)
    .executeTakeFirst();
  return row?.body;
}

export async function isAreaPublished(database: Database, areaId: string): Promise<boolean> {
  const area = await database.selectFrom("areas").select("id").where("id", "=", areaId).executeTakeFirst();
  // MySQL ignores trailing spaces when it compares, but the access check does not.
  return area?.id === areaId;
}
