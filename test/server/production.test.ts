import { execFile } from "node:child_process"
import { once } from "node:events"
import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { text as readText } from "node:stream/consumers"
import { promisify } from "node:util"
import { SMTPServer } from "smtp-server"
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest"
import { createScratchDatabase, dropDatabase } from "../../dev/server/localDatabase.ts"
import {
  buildProductionServer,
  isServerHealthy,
  startProductionProcess,
} from "../../dev/server/productionProcess.ts"
import { createApiClient } from "./apiClient.ts"

const runProgram = promisify(execFile)

const smtpServer = new SMTPServer({
  disabledCommands: ["AUTH", "STARTTLS"],
  disableReverseLookup: true,
  onData: async (stream, _session, accept) =>
    smtpServer.emit("mail", await readText(stream), accept),
})

// Starting the server is slow, so the tests share one process and the destructive ones come last.
let release

beforeAll(async () => {
  await once(smtpServer.listen(0, "127.0.0.1"), "listening")
  await buildProductionServer()
  const databaseUrl = await createScratchDatabase()
  const server = await startProductionProcess(databaseUrl, {
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    LOG_LEVEL: "silent",
  })
  release = { ...server, databaseUrl, visitor: createApiClient(server.origin) }
})

afterAll(async () => {
  await release.stop("SIGKILL")
  await dropDatabase(release.databaseUrl)
  smtpServer.close()
})

/** Asks for a code, and holds the request open until `finish` accepts its mail. */
const startCodeRequest = async ({ visitor }, identifier) => {
  const mailReceived = once(smtpServer, "mail")
  const response = visitor.call("requestSignInCode", { body: { identifier } })
  const [mail, acceptMail] = await mailReceived
  const finish = () => {
    acceptMail()
    return response
  }
  return { code: /(\d{6}) is your Sekka code/.exec(mail)[1], finish }
}

const importPosting = async (databaseUrl, posting) => {
  const directory = await mkdtemp(join(tmpdir(), "sekka-import-"))
  onTestFinished(() => rm(directory, { recursive: true }))
  await writeFile(join(directory, "jobs.jsonl"), JSON.stringify(posting))
  await runProgram("npm", ["run", "jobs:import", "--", join(directory, "jobs.jsonl")], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  })
}

it(
  "signs in by mail, imports a file and finds its job with the coach",
  { timeout: 90_000 },
  async () => {
    const identifier = "nour@example.com"
    const { code, finish } = await startCodeRequest(release, identifier)
    await finish()
    const { token } = await release.visitor.call("createSession", {
      body: { identifier, code, birth_date: "2000-01-01", lang: "ar" },
    })
    await importPosting(release.databaseUrl, {
      ref: "ledger-1",
      title: "Accountant",
      company: "Ledger",
      location: "Cairo, Egypt",
      url: "https://jobs.example/ledger-1",
      description:
        "Keep the books of a small trading firm, reconcile its bank accounts and prepare the monthly tax returns.",
    })

    const { jobs } = await createApiClient(release.origin, token).call("sendCoachMessage", {
      body: { text: "عايز شغل محاسب في القاهرة" },
    })

    expect(jobs).toMatchObject([{ external_ref: "ledger-1" }])
  },
)

describe("with a request open and the database gone", () => {
  let openRequest

  beforeAll(async () => {
    openRequest = await startCodeRequest(release, "samir@example.com")
    await dropDatabase(release.databaseUrl)
  })

  it("reports the lost database on /health", async () => {
    expect((await fetch(`${release.origin}/health`)).status).toBe(503)
  })

  it("finishes the request before it exits", async () => {
    const exitCode = release.stop()
    await expect.poll(() => isServerHealthy(release.origin), { timeout: 10_000 }).toBe(false)

    expect([await openRequest.finish(), await exitCode]).toEqual([{ resend_after_seconds: 60 }, 0])
  })
})

it("stops at start and names each missing or bad setting", async () => {
  const { code, stderr } = await runProgram(process.execPath, ["server/dist/main.js"], {
    env: { SECRET: "short" },
  }).catch((error) => error)
  expect([code, stderr]).toEqual([
    1,
    expect.stringMatching(
      /DATABASE_URL: is required[^]*SECRET: Too small[^]*SMTP_URL: is required/,
    ),
  ])
})
