import { createNodeSqlConnection } from "@/test/fakes/node-sql-connection";
import { openDatabase } from "../database";
import { createDocumentRepository } from "../document-repository";

async function writeDocumentAndFail(transaction) {
  await createDocumentRepository(transaction, "inside").writeDocument("uncommitted");
  throw new Error("Task failed");
}

it("keeps stored data when it is opened again", async () => {
  const connection = createNodeSqlConnection();
  await createDocumentRepository(await openDatabase(connection), "note").writeDocument("stored");

  const database = await openDatabase(connection);

  expect(await createDocumentRepository(database, "note").readDocument()).toBe("stored");
});

it("rolls back a transaction whose task fails", async () => {
  const database = await openDatabase(createNodeSqlConnection());

  await database.runTransaction(writeDocumentAndFail).catch(() => undefined);

  expect(await createDocumentRepository(database, "inside").readDocument()).toBeNull();
});

it("keeps a concurrent write out of a transaction that rolls back", async () => {
  const database = await openDatabase(createNodeSqlConnection());
  const repository = createDocumentRepository(database, "outside");

  await Promise.allSettled([database.runTransaction(writeDocumentAndFail), repository.writeDocument("committed")]);

  expect(await repository.readDocument()).toBe("committed");
});

it("rejects with the original error when SQLite has already rolled back", async () => {
  const database = await openDatabase(createNodeSqlConnection());

  const result = database.runTransaction((transaction) =>
    transaction.execAsync("INSERT OR ROLLBACK INTO documents (key, json) VALUES ('note', NULL)"),
  );

  await expect(result).rejects.toMatchObject({ message: "NOT NULL constraint failed: documents.json" });
});
