import { DEAL_ACTIONS } from "@sekka/contract"
import fc from "fast-check"
import { describe, expect, it } from "vitest"
import {
  agreeDeal,
  DEAL_TERMS,
  recordEvents,
  startChat,
} from "../../../../test/server/conversations.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { openConversation } from "./openConversation.ts"

const server = setUpTestServer()

const propose = (user, { params }, changes = {}) =>
  user.request("proposeDeal", { params, body: { ...DEAL_TERMS, ...changes } })

const agree = (user, { params }, version) =>
  user.request("agreeDeal", { params, body: { version } })

describe("proposing", () => {
  it("counts as the proposer's agreement only", async () => {
    const chat = await startChat(server)
    await propose(chat.hirer, chat)
    const { body } = await agree(chat.hirer, chat, 1)
    expect(body).toMatchObject({ deal_state: "proposed", deal: { agreed_by: [chat.hirer.id] } })
  })

  it("makes one version of a repeated request", async () => {
    const chat = await startChat(server)
    const responses = await Promise.all([propose(chat.hirer, chat), propose(chat.hirer, chat)])
    expect(responses.map(({ body }) => body.version)).toEqual([1, 1])
  })

  it("sends the terms to the peer's socket", async () => {
    const chat = await startChat(server)
    const updates = recordEvents(await server.connectSocket(chat.freelancer), "deal:update")
    await propose(chat.hirer, chat, { price_egp: "٢٬٠٠٠", delivery_date: "2027-01-14" })
    await expect
      .poll(() => updates)
      .toMatchObject([{ deal: { price_egp: 2000, delivery_date: "2027-01-14" } }])
  })

  it.each([
    ["price_egp", 0],
    ["scope", "Logo, call 01012345678"],
    ["delivery_date", "2027-01-09"],
  ])("refuses a %s of %s", async (field, value) => {
    const chat = await startChat(server)
    const { body } = await propose(chat.hirer, chat, { [field]: value })
    expect(Object.keys(body.error.fields)).toEqual([field])
  })

  it("is refused across a block", async () => {
    const chat = await startChat(server)
    await chat.freelancer.call("blockUser", { body: { user_id: chat.hirer.id } })
    expect((await propose(chat.hirer, chat)).status).toBe(403)
  })
})

describe("agreeing", () => {
  it("refuses an old version and names the new price", async () => {
    const chat = await startChat(server)
    await propose(chat.freelancer, chat)
    await propose(chat.freelancer, chat, { price_egp: 3000 })
    const { status, body } = await agree(chat.hirer, chat, 1)
    expect([status, body.error.message]).toEqual([409, expect.stringContaining("EGP 3,000")])
  })

  it("fixes the terms", async () => {
    const chat = await startChat(server)
    await agreeDeal(chat)
    expect((await propose(chat.freelancer, chat, { price_egp: 9000 })).status).toBe(409)
  })

  it("lets only one of a simultaneous agreement and change succeed", async () => {
    const chat = await startChat(server)
    await propose(chat.freelancer, chat)
    const responses = await Promise.all([
      agree(chat.hirer, chat, 1),
      propose(chat.freelancer, chat, { price_egp: 9000 }),
    ])
    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409])
  })
})

describe("finishing", () => {
  it("works across a block and tells the peer without naming anyone", async () => {
    const chat = await startChat(server)
    await agreeDeal(chat)
    await chat.freelancer.call("blockUser", { body: { user_id: chat.hirer.id } })
    await chat.hirer.call("finishDeal", { params: chat.params })
    const { items } = await chat.freelancer.call("listNotifications")
    expect(JSON.stringify(items)).toContain("marked finished")
    expect(JSON.stringify(items)).not.toContain("Hany")
  })

  it("counts one finished job when both sides finish at once", async () => {
    const chat = await startChat(server)
    await agreeDeal(chat)
    await Promise.all(
      [chat.hirer, chat.freelancer].map((user) => user.call("finishDeal", { params: chat.params })),
    )
    expect(await chat.freelancer.call("getOwnProfile")).toMatchObject({ finished_job_count: 1 })
  })
})

describe("any sequence of commands", () => {
  const STATE_CHANGES = [
    "none>proposed",
    "proposed>proposed",
    "proposed>none",
    "proposed>agreed",
    "agreed>finished",
  ]

  const commandArbitrary = fc.record({
    role: fc.constantFrom("hirer", "freelancer"),
    action: fc.constantFrom(...DEAL_ACTIONS, "propose", "agree"),
    versionAge: fc.constantFrom(0, 0, 0, 1),
    price: fc.integer({ min: 1, max: 3 }),
  })

  it("agrees a deal only on terms that one side proposed and the other saw", async () => {
    const chat = await startChat(server)
    const reachedStates = new Set()
    const property = fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 8, maxLength: 12 }),
      async (commands) => {
        const key = {
          hirerId: chat.hirer.id,
          freelancerId: chat.freelancer.id,
          jobId: crypto.randomUUID(),
        }
        const params = { id: await openConversation(server.context, key) }
        let previous = await chat.hirer.call("getConversation", { params })

        for (const { role, action, versionAge, price } of commands) {
          const version = (previous.deal?.version ?? 0) - versionAge
          const body = { ...DEAL_TERMS, price_egp: price, version }
          const { status } = await chat[role].request(`${action}Deal`, { params, body })
          const current = await chat.hirer.call("getConversation", { params })

          expect([200, 409]).toContain(status)
          if (status === 409 || current.last_message?.id === previous.last_message?.id)
            expect(current).toEqual(previous)
          else expect(STATE_CHANGES).toContain(`${previous.deal_state}>${current.deal_state}`)
          if (previous.contacts) expect(current.deal).toEqual(previous.deal)
          else if (current.contacts) {
            expect([action, versionAge]).toEqual(["agree", 0])
            expect(previous.deal.proposed_by).not.toBe(chat[role].id)
            expect(current.deal).toEqual({ ...previous.deal, agreed_by: current.participant_ids })
          }
          reachedStates.add(current.deal_state)
          previous = current
        }
      },
    )
    await fc.assert(property, { seed: 20270110, numRuns: 15 })
    expect(reachedStates.size).toBe(4)
  })
})
