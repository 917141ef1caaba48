import { createNodeSqlConnection } from "../fakes/node-sql-connection";

let connection = createNodeSqlConnection();

/** Each test has one database, which outlives a restart of the app. */
export const openDatabaseAsync = async () => connection;

beforeEach(() => {
  connection = createNodeSqlConnection();
});
