import {Client, DatabaseError, escapeIdentifier} from 'pg';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export class DatabaseUnreachableError extends Error {}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.toString();
}

async function executeStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(
  databaseUrl: string,
): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    const isServerError = error instanceof DatabaseError;
    if (!isServerError || error.code !== UNKNOWN_DATABASE_SQLSTATE) {
      const reason = isServerError ? error.message : 'no response';
      throw new DatabaseUnreachableError(
        `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${reason}). Start it, or set DATABASE_URL in the environment or in .env.`,
      );
    }
    await executeStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${escapeIdentifier(getDatabaseName(databaseUrl))} encoding 'UTF8' template template0`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
