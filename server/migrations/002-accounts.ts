import { type Kysely, sql } from "kysely";

// The binary collation keeps identifiers that differ only by an accent, such as jose@ and josé@, distinct.
const TABLE_OPTIONS = sql`ENGINE = InnoDB CHARACTER SET utf8mb4 COLLATE utf8mb4_bin`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id CHAR(36) PRIMARY KEY,
      provider ENUM('guest', 'email', 'apple') NOT NULL,
      subject VARCHAR(255) NOT NULL,
      email VARCHAR(254),
      encrypted_apple_token TEXT,
      created_at DATETIME(3) NOT NULL,
      UNIQUE KEY users_identity (provider, subject)
    ) ${TABLE_OPTIONS}
  `.execute(database);

  await sql`
    CREATE TABLE sign_in_codes (
      email_hash CHAR(64) PRIMARY KEY,
      code_hash CHAR(64),
      expires_at DATETIME(3) NOT NULL,
      failed_attempt_count INT NOT NULL,
      request_count INT NOT NULL,
      request_window_ends_at DATETIME(3) NOT NULL
    ) ${TABLE_OPTIONS}
  `.execute(database);

  await sql`
    CREATE TABLE apple_nonces (
      nonce CHAR(36) PRIMARY KEY,
      expires_at DATETIME(3) NOT NULL
    ) ${TABLE_OPTIONS}
  `.execute(database);

  await sql`
    CREATE TABLE pending_apple_revocations (
      user_id CHAR(36) PRIMARY KEY,
      encrypted_apple_token TEXT NOT NULL
    ) ${TABLE_OPTIONS}
  `.execute(database);

  await sql`
    CREATE TABLE entitlement_grants (
      source VARCHAR(64) NOT NULL,
      transaction_id VARCHAR(255) NOT NULL,
      user_id CHAR(36),
      plan_id VARCHAR(255) NOT NULL,
      area_id VARCHAR(255),
      duration_days INT,
      granted_at DATETIME(3) NOT NULL,
      PRIMARY KEY (source, transaction_id),
      FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE SET NULL
    ) ${TABLE_OPTIONS}
  `.execute(database);
}
