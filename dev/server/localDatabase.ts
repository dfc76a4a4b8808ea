import { randomBytes } from "node:crypto"
import { existsSync } from "node:fs"
import { userInfo } from "node:os"
import { ConfigurationError } from "@sekka/server/platform/environment.ts"
import pg from "pg"

const DEBIAN_SOCKET_DIRECTORY = "/var/run/postgresql"
const INVALID_CATALOG_NAME = "3D000"
/** duplicate_database and unique_violation. */
const CONCURRENT_CREATION_CODES = new Set<unknown>(["42P04", "23505"])

/** DATABASE_URL, or sekka_dev on the local server as the current system user. */
export const getDevDatabaseUrl = () => {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL
  // Debian admits system users without a password only through the socket.
  const query = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? `?host=${DEBIAN_SOCKET_DIRECTORY}`
    : ""
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost/sekka_dev${query}`
}

const getDatabaseName = (databaseUrl: string) =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1))

const quoteDatabaseName = (databaseUrl: string) => pg.escapeIdentifier(getDatabaseName(databaseUrl))

const replaceDatabaseName = (databaseUrl: string, name: string) =>
  Object.assign(new URL(databaseUrl), { pathname: name }).href

const runStatement = async (databaseUrl: string, statement: string) => {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  try {
    await client.query(statement)
  } finally {
    await client.end()
  }
}

const runAdminStatement = (databaseUrl: string, statement: string) =>
  runStatement(replaceDatabaseName(databaseUrl, "postgres"), statement)

const createDatabase = (databaseUrl: string, templateUrl?: string) =>
  runAdminStatement(
    databaseUrl,
    `create database ${quoteDatabaseName(databaseUrl)} encoding 'UTF8' template ${templateUrl ? quoteDatabaseName(templateUrl) : "template0"}`,
  )

const explainConnectionFailure = (error: NodeJS.ErrnoException) => {
  throw new ConfigurationError(
    `Cannot use PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to an address such as postgres://user:password@localhost/sekka_dev whose user may create databases.`,
  )
}

export const createDatabaseIfMissing = (databaseUrl: string) =>
  runStatement(databaseUrl, "select 1")
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== INVALID_CATALOG_NAME) throw error
      return createDatabase(databaseUrl)
    })
    .catch((error: NodeJS.ErrnoException) => {
      if (!CONCURRENT_CREATION_CODES.has(error.code)) explainConnectionFailure(error)
    })

/** Creates a uniquely named database beside the dev one, empty or copied from `templateUrl`. */
export const createScratchDatabase = async (templateUrl?: string) => {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `sekka_scratch_${randomBytes(6).toString("hex")}`,
  )
  await createDatabase(databaseUrl, templateUrl).catch(explainConnectionFailure)
  return databaseUrl
}

export const dropDatabase = (databaseUrl: string) =>
  runAdminStatement(
    databaseUrl,
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  )
