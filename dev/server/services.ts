// Prepares the PostgreSQL and Redis that the developer runs. Nothing here starts or installs them.
import { createClient, type RedisClientType } from '@redis/client';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const UNDEFINED_DATABASE = '3D000';

/** Returns `databaseUrl` with another database name. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    if (!(await isDatabasePresent(databaseUrl))) {
      await runMaintenanceSql(databaseUrl, `CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
    }
  } catch (error) {
    throw buildServiceError('PostgreSQL', 'DATABASE_URL', databaseUrl, error);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = quoteDatabaseName(databaseUrl);
  await runMaintenanceSql(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

export async function checkRedis(redisUrl: string): Promise<void> {
  try {
    await runRedisCommands(redisUrl, (client) => client.ping());
  } catch (error) {
    throw buildServiceError('Redis', 'REDIS_URL', redisUrl, error);
  }
}

/** Deletes what asynq keeps for the job queue of `namespace`. */
export async function deleteJobQueue(redisUrl: string, namespace: string): Promise<void> {
  await runRedisCommands(redisUrl, async (client) => {
    const keys = await client.keys(`asynq:{${namespace}}:*`);
    if (keys.length > 0) await client.del(keys);
    await client.sRem('asynq:queues', namespace);
  });
}

async function isDatabasePresent(databaseUrl: string): Promise<boolean> {
  try {
    await runSql(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNDEFINED_DATABASE) return false;
    throw error;
  }
}

function quoteDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function runMaintenanceSql(databaseUrl: string, sql: string): Promise<void> {
  return runSql(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

export function createPostgresClient(databaseUrl: string): Client {
  const url = new URL(databaseUrl);
  // The Go driver defaults to the operating system's user; node-postgres only reads $USER.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return new Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
}

/** Runs `sql` on a connection of its own. */
export async function runSql(databaseUrl: string, sql: string): Promise<void> {
  const client = createPostgresClient(databaseUrl);
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

async function runRedisCommands(
  redisUrl: string,
  action: (client: RedisClientType) => Promise<unknown>,
): Promise<void> {
  const client: RedisClientType = createClient({
    url: redisUrl,
    socket: { reconnectStrategy: false },
  });
  await client.connect();
  try {
    await action(client);
  } finally {
    client.destroy();
  }
}

function buildServiceError(service: string, variable: string, url: string, cause: unknown): Error {
  const address = URL.canParse(url) ? new URL(url).host : 'an invalid URL';
  return new Error(
    `Cannot use ${service} at ${address} (${String(cause)}). ` +
      `Start it, or set ${variable} in the environment or in .env.`,
    { cause },
  );
}
