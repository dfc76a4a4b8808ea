import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { createDirectoryStorage } from "@sekka/server/platform/files/directoryStorage.ts"
import { add } from "date-fns"
import { pino, stdSerializers } from "pino"
import { io } from "socket.io-client"
import { afterAll, beforeAll, inject, onTestFinished } from "vitest"
import { runSweeps, waitForTasks } from "../../dev/server/backgroundWork.ts"
import { createScratchDatabase, dropDatabase } from "../../dev/server/localDatabase.ts"
import { startDevServer } from "../../dev/server/startDevServer.ts"
import { createApiClient } from "./apiClient.ts"
import { signIn, signUp } from "./signUp.ts"

/** Sunday 10 January 2027, 12:00 in Cairo. */
export const TEST_START_TIME = new Date("2027-01-10T10:00:00Z")

const createFrozenClock = () => {
  let current = TEST_START_TIME
  return {
    now: () => current,
    moveTo: (instant) => void (current = new Date(instant)),
    advance: (duration) => void (current = add(current, duration)),
  }
}

/**
 * Runs the real server on its own database for the enclosing file or `describe` block.
 * `options` are those of startDevServer. The clock stands still until a test moves it.
 */
export const setUpTestServer = ({ ports = {}, ...options } = {}) => {
  const server = {
    signUp: (changes = undefined) => signUp(server, changes),
    signIn: (identifier) => signIn(server, identifier),
    runSweeps: () => runSweeps(server.context),
    waitForTasks: () => waitForTasks(server.context),

    async connectSocket({ token }) {
      const socket = io(server.origin, {
        auth: { token },
        transports: ["websocket"],
        forceNew: true,
        reconnection: false,
      })
      onTestFinished(() => void socket.close())
      await new Promise((resolve, reject) =>
        socket.once("connect", resolve).once("connect_error", reject),
      )
      return socket
    },
  }

  beforeAll(async () => {
    const databaseUrl = await createScratchDatabase(inject("templateDatabaseUrl"))
    const filesDirectory = await mkdtemp(join(tmpdir(), "sekka-files-"))
    const devServer = await startDevServer({
      databaseUrl,
      hasSamples: false,
      hasRateLimits: false,
      clock: createFrozenClock(),
      ports: {
        files: createDirectoryStorage(filesDirectory),
        crashReporter: { report: () => {} },
        // Unredacted, so that a failing test shows why.
        logger: pino({ level: "error", serializers: { error: stdSerializers.err } }),
        ...ports,
      },
      ...options,
    })
    Object.assign(server, devServer, {
      databaseUrl,
      filesDirectory,
      visitor: createApiClient(devServer.origin),
    })
  })

  afterAll(async () => {
    await server.stop()
    await dropDatabase(server.databaseUrl)
    await rm(server.filesDirectory, { recursive: true })
  })

  return server
}
