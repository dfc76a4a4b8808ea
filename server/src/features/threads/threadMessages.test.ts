import { beforeEach, expect, it } from "vitest"
import { NotFoundError } from "#platform/http/apiErrors.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { listRecentMessages, saveTurn } from "./threadMessages.ts"
import { deleteOwnThread } from "./threads.ts"

const MESSAGES = [
  { role: "user", text: "Hello" },
  { role: "assistant", text: "Welcome", attachments: { jobs: [] } },
]

const server = setUpTestServer()
let thread

beforeEach(async () => {
  const fields = { userId: (await server.signUp()).id, kind: "search", title: "Hello", state: {} }
  thread = { ...fields, id: (await saveTurn(server.context, fields, MESSAGES)).threadId }
})

it("returns the last message as it was stored", async () => {
  const lastMessage = await saveTurn(server.context, thread, MESSAGES)

  expect(await listRecentMessages(server.context, thread.id, 1)).toEqual([lastMessage])
})

it("does not bring back a thread that was deleted during the turn", async () => {
  await deleteOwnThread(server.context, thread.userId, thread.id)

  await expect(saveTurn(server.context, thread, MESSAGES)).rejects.toThrow(NotFoundError)
})
