import { cp, mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { createDirectoryStorage } from "@sekka/server/platform/files/directoryStorage.ts"
import { createLogger } from "@sekka/server/platform/monitoring/logger.ts"
import { add } from "date-fns"
import { runSweeps, waitForTasks } from "../../../dev/server/backgroundWork.ts"
import { createScratchDatabase, dropDatabase } from "../../../dev/server/localDatabase.ts"
import { startDevServer } from "../../../dev/server/startDevServer.ts"
import { TEST_LOGINS } from "../../../dev/server/testLogins.ts"
import { signIn, signUp } from "../../server/signUp.ts"

export const readJourneySetup = () => JSON.parse(process.env.JOURNEY_SETUP)

/**
 * Starts the dev server on a database and a files directory of its own. `options` are those of
 * startDevServer, and `language` is that of the accounts it signs in.
 */
export const startJourneyServer = async (
  { hasSamples = true, ports = {}, ...options },
  language,
) => {
  const setup = readJourneySetup()
  const databaseUrl = await createScratchDatabase(
    hasSamples ? setup.sampleDatabaseUrl : setup.emptyDatabaseUrl,
  )
  const filesDirectory = await mkdtemp(join(tmpdir(), "sekka-files-"))
  if (hasSamples) await cp(setup.sampleFilesDirectory, filesDirectory, { recursive: true })

  const server = await startDevServer({
    databaseUrl,
    // The copied database already holds them.
    hasSamples: false,
    hasRateLimits: false,
    ports: {
      files: createDirectoryStorage(filesDirectory),
      logger: createLogger("error"),
      ...ports,
    },
    ...options,
  })

  const moveClock = (instant) => {
    server.clock.moveTo(new Date(instant))
    return runSweeps(server.context)
  }

  return {
    ...server,
    /** Creates an onboarded account. `changes` are fields of PATCH /me. */
    signUp: (changes = {}) => signUp(server, { lang: language, ...changes }),
    signIn: (identifier) => signIn(server, identifier),
    /** Signs in as one of TEST_LOGINS. */
    signInAs: async (loginName) => {
      const user = await signIn(server, TEST_LOGINS[loginName].identifier)
      await user.call("updateMe", { body: { lang: language } })
      return user
    },
    /** These two resolve when the sweeps that became due, and their tasks, have finished. */
    moveClock,
    advanceClock: (duration) => moveClock(add(server.clock.now(), duration)),
    waitForTasks: () => waitForTasks(server.context),
    stop: async () => {
      await server.stop()
      await dropDatabase(databaseUrl)
      await rm(filesDirectory, { recursive: true })
    },
  }
}
