import { once } from "node:events"
import { inspect } from "node:util"
import { createLogger } from "@sekka/server/platform/monitoring/logger.ts"
import {
  createSentryCrashReporter,
  flushCrashReports,
} from "@sekka/server/platform/monitoring/sentryCrashReporter.ts"
import * as Sentry from "@sentry/node"
import { sql } from "drizzle-orm"
import express from "express"
import { afterAll, beforeEach, expect, it, onTestFinished, vi } from "vitest"
import { startChat } from "../conversations.ts"
import { startScriptedModel } from "../scriptedModel.ts"
import { setUpTestServer } from "../testServer.ts"
import { trackJob } from "../trackers.ts"

const PHONE_NUMBER = "01098765432"
const PRIVATE_WORD = "zqprivate"
// The second line imitates a stack frame, which is the part of an error that is kept.
const PRIVATE_TEXT = `${PRIVATE_WORD} كلمني على ${PHONE_NUMBER}\n    at ${PRIVATE_WORD} (chat.js:1:1)`

const logLines = []
const envelopes = []

const sentryServer = express()
  .use(express.text({ type: () => true }), (request, response) => {
    envelopes.push(request.body)
    response.json({})
  })
  .listen(0, "127.0.0.1")
await once(sentryServer, "listening")

const scriptedModel = await startScriptedModel()
const server = setUpTestServer({
  ports: {
    model: scriptedModel.model,
    logger: createLogger("trace", { write: (line) => logLines.push(line) }),
    crashReporter: createSentryCrashReporter(
      `http://key@127.0.0.1:${sentryServer.address().port}/1`,
    ),
  },
})

let user

beforeEach(async () => {
  logLines.length = 0
  envelopes.length = 0
  user = await server.signUp({ phone_e164: PHONE_NUMBER })
  for (const method of ["log", "warn", "error"]) {
    vi.spyOn(console, method).mockImplementation((...values) => logLines.push(inspect(values)))
  }
  return () => vi.restoreAllMocks()
})

afterAll(async () => {
  await Sentry.close()
  sentryServer.close().closeAllConnections()
  scriptedModel.stop()
})

/** PostgreSQL's error for a failed check quotes the row, and Drizzle's quotes the parameters. */
const failWritesTo = async (tableName) => {
  const alterTable = (action) =>
    server.context.db.execute(sql.raw(`alter table ${tableName} ${action}`))
  await alterTable("add constraint failing check (false) not valid")
  onTestFinished(() => alterTable("drop constraint failing"))
}

const readSentryEvents = async () => {
  await flushCrashReports()
  return envelopes.map((envelope) => JSON.parse(envelope.trim().split("\n").at(-1)))
}

const findLeaks = async () => {
  await flushCrashReports()
  const output = [...logLines, ...envelopes].join("\n")
  const secrets = [PRIVATE_WORD, PHONE_NUMBER.slice(1), user.token, user.identifier]
  return secrets.filter((secret) => output.includes(secret))
}

it("logs successful requests without their text, query or token", async () => {
  await user.call("sendCoachMessage", { body: { text: PRIVATE_TEXT } })
  await user.call("searchJobs", { query: { q: PRIVATE_TEXT } })

  expect(logLines.join()).toContain("/coach/messages")
  expect(await findLeaks()).toEqual([])
})

it("reports a coach message's failing query without its text", async () => {
  await failWritesTo("thread_messages")
  await user.request("sendCoachMessage", { body: { text: PRIVATE_TEXT } })

  expect(await readSentryEvents()).toHaveLength(1)
  expect(await findLeaks()).toEqual([])
})

it("reports a chat message's failing query without its text", async () => {
  const chat = await startChat(server, { hirer: user })
  const socket = await server.connectSocket(user)
  await failWritesTo("chat_messages")
  await socket.emitWithAck("message:send", { conversation_id: chat.id, body: PRIVATE_TEXT })

  expect(await readSentryEvents()).toHaveLength(1)
  expect(await findLeaks()).toEqual([])
})

it("reports a failing account update with the user's id and no phone number", async () => {
  await failWritesTo("users")
  await user.request("updateMe", { body: { phone_e164: PHONE_NUMBER } }).expect(500)

  const [event] = await readSentryEvents()
  expect([event.user, event.breadcrumbs, event.request]).toEqual([
    { id: user.id },
    undefined,
    undefined,
  ])
  expect(await findLeaks()).toEqual([])
})

it.each([
  ["answers with invalid output", () => scriptedModel.answerWithText(PRIVATE_TEXT)],
  ["times out", () => scriptedModel.stall()],
])("logs a model that %s without the prompt or the answer", async (_case, scriptFailure) => {
  const { params } = await trackJob(server, user)
  scriptFailure()
  await user.request("improveDraft", { params, body: { draft: PRIVATE_TEXT } }).expect(503)

  expect(JSON.stringify(scriptedModel.requests.at(-1))).toContain(PRIVATE_WORD)
  expect(logLines.join()).toContain("Model call failed")
  expect(await findLeaks()).toEqual([])
})
