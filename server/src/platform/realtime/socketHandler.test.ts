import { randomUUID } from "node:crypto"
import { noop, range } from "es-toolkit"
import { expect, it } from "vitest"
import { z } from "zod"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { messages } from "../http/messages.ts"
import { createListenerFactory, MAX_QUEUED_EVENTS } from "./socketHandler.ts"

const server = setUpTestServer()

/** Returns a function that passes a payload to a listener and resolves with its acknowledgement. */
const createEmitter = async () => {
  const socket = { data: { userId: (await server.signUp()).id, language: "en" } }
  const schema = z.object({ body: z.string() })
  const listener = createListenerFactory(server.context, socket)(schema, noop)
  return (payload) => new Promise((resolve) => listener(payload, resolve))
}

it("refuses in the language that the account changed to after connecting", async () => {
  const user = await server.signUp({ lang: "en" })
  const socket = await server.connectSocket(user)
  await user.call("updateMe", { body: { lang: "ar" } })

  const reply = await socket.emitWithAck("conversation:join", { conversation_id: randomUUID() })

  expect(reply.error.message).toBe(messages.notFound.ar)
})

it("refuses a payload that is nested deeper than the call stack", async () => {
  const emit = await createEmitter()
  const body = JSON.parse("[".repeat(100_000) + "]".repeat(100_000))

  expect(await emit({ body })).toMatchObject({ ok: false, status: 422 })
})

it("refuses only the events that overflow the queue", async () => {
  const emit = await createEmitter()

  const burst = await Promise.all(range(MAX_QUEUED_EVENTS + 1).map(() => emit({ body: "Hello" })))
  const replies = [...burst, await emit({ body: "Hello" })]

  expect(replies.filter(({ ok }) => !ok)).toMatchObject([{ status: 429 }])
})
