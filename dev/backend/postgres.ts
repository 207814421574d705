import { Client, escapeIdentifier } from 'pg';

const CONNECT_TIMEOUT_MS = 5_000;

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns `databaseUrl` with its database replaced by `databaseName`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on its own connection and returns its row count. */
export async function executeSql(databaseUrl: string, sql: string, values: string[] = []): Promise<number> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): start it, or set DATABASE_URL.`,
    );
  });
  try {
    return (await client.query(sql, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const name = getDatabaseName(databaseUrl);
  if (!(await executeSql(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]))) {
    await executeSql(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
