import { sql } from "kysely";
import { connectDatabase } from "../src/database/connection.ts";

function splitDatabaseUrl(databaseUrl: string): { serverUrl: string; databaseName: string } {
  const url = new URL(databaseUrl);
  const databaseName = url.pathname.slice(1);
  url.pathname = "";
  return { serverUrl: url.href, databaseName };
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  const { serverUrl, databaseName } = splitDatabaseUrl(databaseUrl);
  await using server = await connectDatabase(serverUrl);
  await sql`CREATE DATABASE IF NOT EXISTS ${sql.id(databaseName)} CHARACTER SET utf8mb4`.execute(
    server.withoutPlugins(),
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const { serverUrl, databaseName } = splitDatabaseUrl(databaseUrl);
  await using server = await connectDatabase(serverUrl);
  await sql`DROP DATABASE IF EXISTS ${sql.id(databaseName)}`.execute(server.withoutPlugins());
}
