import { parseStorageConfig } from "../config.ts";
import { connectDatabase } from "../database/connection.ts";
import { migrateDatabase } from "../database/migrator.ts";
import { runEntryPoint } from "../operator-error.ts";

await runEntryPoint(async () => {
  await using database = await connectDatabase(parseStorageConfig(process.env).DATABASE_URL);
  const migrationNames = await migrateDatabase(database);
  console.log(migrationNames.length === 0 ? "The database is up to date." : `Applied ${migrationNames.join(", ")}.`);
});
