import { API_PREFIX, endpoints } from "@sekka/contract"
import { findUserByIdentifier } from "@sekka/server/features/accounts/identities.ts"
import { createSession } from "@sekka/server/features/accounts/sessions.ts"
import { users } from "@sekka/server/features/accounts/tables.ts"
import { blocks } from "@sekka/server/features/blocks/tables.ts"
import { eq } from "drizzle-orm"
import fc from "fast-check"
import { beforeAll, expect, it } from "vitest"
import { TEST_LOGINS } from "../../dev/server/testLogins.ts"
import { createApiClient } from "./apiClient.ts"
import { createHostileInput, hostileValue } from "./hostileInput.ts"
import { setUpTestServer } from "./testServer.ts"

const RUN_OPTIONS = { seed: 1, numRuns: 25, endOnFailure: true }
const SOCKET_EVENTS = ["conversation:join", "message:send"]
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

const crashes = []
const server = setUpTestServer({
  hasSamples: true,
  ports: { crashReporter: { report: (error) => crashes.push(error) } },
})

/** Real ids by the first segment of the path that listed them, so that requests get past a 404. */
const idsByResource = {}
const getResource = (path) => path.split("/")[1]
const listAllIds = () => Object.values(idsByResource).flat()

/** Undoes what earlier requests did to the account's standing, and signs it in with every role. */
const openSession = async () => {
  const { context } = server
  const { id } = await findUserByIdentifier(context, TEST_LOGINS.freelancer.identifier)
  await context.db.update(users).set({ deletionDueAt: null, suspendedAt: null })
  await context.db
    .update(users)
    .set({ roleFlags: ["seeker", "hirer", "moderator"] })
    .where(eq(users.id, id))
  await context.db.delete(blocks)
  return createSession(context, id)
}

beforeAll(async () => {
  const client = createApiClient(server.origin, await openSession())
  await client.call("sendCoachMessage", { body: { text: "graphic designer" } })
  for (const [name, { method, path, params }] of Object.entries(endpoints)) {
    if (method !== "GET" || params) continue
    const { items = [] } = (await client.request(name)).body
    const ids = items
      .slice(0, 3)
      .flatMap((item) => String(item.id ?? item.user_id).match(UUID) ?? [])
    idsByResource[getResource(path)] = [...(idsByResource[getResource(path)] ?? []), ...ids]
  }
})

// Deletions go last, so that the other requests find their records.
const endpointEntries = Object.entries(endpoints).sort(
  ([, first], [, second]) => Number(first.method === "DELETE") - Number(second.method === "DELETE"),
)

it.each(endpointEntries.filter(([, { params, query, body }]) => params ?? query ?? body))(
  "%s never answers bad input with a server error",
  async (_name, endpoint) => {
    const token = await openSession()
    const ownIds = idsByResource[getResource(endpoint.path)] ?? []
    const input = fc.record({
      params: createHostileInput(endpoint.params, ownIds.length > 0 ? ownIds : listAllIds()),
      query: createHostileInput(endpoint.query, listAllIds()),
      body: createHostileInput(endpoint.body, listAllIds()),
    })

    const property = fc.asyncProperty(input, async ({ params, query, body }) => {
      const path = endpoint.path.replace(/:(\w+)/g, (_match, name) =>
        encodeURIComponent(String(params[name]).toWellFormed()),
      )
      const response = await fetch(
        `${server.origin}${API_PREFIX}${path}?${new URLSearchParams(query)}`,
        {
          method: endpoint.method,
          headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
          body: JSON.stringify(body),
        },
      )
      expect(response.status, await response.text()).not.toBe(500)
    })
    await fc.assert(property, RUN_OPTIONS)
  },
)

it("survives bad input on every socket event", async () => {
  crashes.length = 0
  const socket = await server.connectSocket({ token: await openSession() })
  const [serverSocket] = server.context.realtime.io.sockets.sockets.values()
  const events = serverSocket.eventNames().filter((name) => name.includes(":"))
  const conversationId = fc.oneof(fc.constantFrom(...idsByResource.conversations), hostileValue)
  const payload = fc.oneof(
    hostileValue,
    fc.record(
      {
        conversation_id: conversationId,
        body: hostileValue,
        client_id: hostileValue,
        sequence: hostileValue,
      },
      { requiredKeys: ["conversation_id"] },
    ),
  )

  for (const value of fc.sample(payload, { seed: 1, numRuns: 60 })) {
    for (const event of events) socket.emit(event, value).emit(event, value, "not a callback")
    await socket.emitWithAck("message:send", value)
  }

  expect(events).toEqual(expect.arrayContaining(SOCKET_EVENTS))
  expect([socket.connected, crashes]).toEqual([true, []])
})
