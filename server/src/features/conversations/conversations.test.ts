import { randomUUID } from "node:crypto"
import { PAGE_SIZE } from "@sekka/contract"
import { range, uniq } from "es-toolkit"
import { describe, expect, it } from "vitest"
import { addJob } from "../../../../test/server/addJob.ts"
import {
  agreeDeal,
  finishDeal,
  publishProfile,
  sendText,
  startChat,
} from "../../../../test/server/conversations.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { openConversation } from "./openConversation.ts"

const NEW_CONVERSATION_LIMIT = 4
const MESSAGE_LIMIT = 30

const server = setUpTestServer({
  settings: {
    rateLimits: {
      newConversations: { count: NEW_CONVERSATION_LIMIT, windowSeconds: 86_400 },
      chatMessages: { count: MESSAGE_LIMIT, windowSeconds: 86_400 },
    },
  },
})

const start = (hirer, freelancer, fields = {}) =>
  hirer.request("startConversation", { body: { user_id: freelancer.id, ...fields } })

const openForJob = ({ hirer, freelancer }, jobId) =>
  openConversation(server.context, { hirerId: hirer.id, freelancerId: freelancer.id, jobId })

const list = async (user, query = {}) => (await user.call("listConversations", { query })).items

describe("starting", () => {
  it("gives a pair one conversation when both start it at once", async () => {
    const [first, second] = [await server.signUp(), await server.signUp()]
    await Promise.all([first, second].map(publishProfile))
    const responses = await Promise.all([
      start(first, second),
      start(second, first),
      start(first, second),
    ])
    expect(uniq(responses.map(({ body }) => body.id))).toEqual([expect.any(String)])
  })

  it("copies the requested service from the profile", async () => {
    const { hirer, freelancer } = await startChat(server)
    const { body } = await start(hirer, freelancer, { service_name: "Menu design" })
    expect(body.service).toEqual({ name: "Menu design", price_egp: 1200 })
  })

  it("makes the one who asks about a service the hirer", async () => {
    const chat = await startChat(server)
    await sendText(server, chat, chat.hirer, "Hello")
    await publishProfile(chat.hirer)
    const { body } = await start(chat.freelancer, chat.hirer, { service_name: "Menu design" })
    expect(body).toMatchObject({ id: chat.id, role: "hirer" })
  })

  it("refuses a person without a published profile", async () => {
    expect((await start(await server.signUp(), await server.signUp())).status).toBe(404)
  })

  it("refuses one's own id in upper case", async () => {
    const { freelancer } = await startChat(server)
    expect((await start(freelancer, { id: freelancer.id.toUpperCase() })).status).toBe(422)
  })

  it("returns the pair's conversation to the freelancer, though the hirer has no profile", async () => {
    const chat = await startChat(server)
    const { body } = await start(chat.freelancer, chat.hirer)
    expect(body).toMatchObject({ id: chat.id, role: "freelancer" })
  })

  it("refuses a blocked person", async () => {
    const { hirer, freelancer } = await startChat(server)
    await freelancer.call("blockUser", { body: { user_id: hirer.id } })
    expect((await start(hirer, freelancer)).status).toBe(404)
  })

  it("limits new conversations but not returning to one", async () => {
    const { hirer, freelancer } = await startChat(server)
    await Promise.all(range(NEW_CONVERSATION_LIMIT - 1).map(() => startChat(server, { hirer })))
    await expect(startChat(server, { hirer })).rejects.toThrow("429")
    expect((await start(hirer, freelancer)).status).toBe(200)
  })

  it("stores no message past the sender's rate limit", async () => {
    const chat = await startChat(server)
    for (const index of range(MESSAGE_LIMIT))
      await sendText(server, chat, chat.hirer, `Line ${index}`)
    await expect(sendText(server, chat, chat.hirer, "One more")).rejects.toMatchObject({
      status: 429,
    })
    expect((await chat.freelancer.call("getConversation", chat)).unread_count).toBe(MESSAGE_LIMIT)
  })

  it("keeps one conversation per job apart from the one without a job", async () => {
    const chat = await startChat(server)
    const jobId = randomUUID()
    const ids = await Promise.all([openForJob(chat, jobId), openForJob(chat, jobId)])
    expect(uniq([chat.id, ...ids])).toHaveLength(2)
  })
})

describe("working together again", () => {
  it("opens a new conversation in the same roles", async () => {
    const chat = await startChat(server)
    await finishDeal(chat)
    const renewed = await chat.freelancer.call("renewConversation", { params: chat.params })
    expect(renewed).toMatchObject({
      id: expect.not.stringMatching(chat.id),
      role: "freelancer",
      deal_state: "none",
    })
  })

  it("is refused until the deal is finished", async () => {
    const chat = await startChat(server)
    await agreeDeal(chat)
    expect((await chat.hirer.request("renewConversation", { params: chat.params })).status).toBe(
      409,
    )
  })
})

describe("the list", () => {
  it("leaves out an empty conversation unless it is about a job", async () => {
    const chat = await startChat(server)
    const job = await addJob(server, { title: "Logo for a café" })
    await openForJob(chat, job.id)
    expect(await list(chat.freelancer)).toMatchObject([{ job_title: "Logo for a café" }])
  })

  it("puts the latest conversation first, with its last line and unread count", async () => {
    const first = await startChat(server)
    const second = await startChat(server, { freelancer: first.freelancer })
    for (const [chat, body] of [
      [first, "Hello"],
      [second, "Hi"],
      [first, "Are you free?"],
    ]) {
      server.clock.advance({ seconds: 1 })
      await sendText(server, chat, chat.hirer, body)
    }
    expect(await list(first.freelancer)).toMatchObject([
      { id: first.id, unread_count: 2, last_message: { body: "Are you free?" } },
      { id: second.id, unread_count: 1 },
    ])
  })

  it("counts a conversation as unread for its recipient only", async () => {
    const chat = await startChat(server)
    await sendText(server, chat, chat.hirer, "Hello")
    const counts = await Promise.all(
      [chat.hirer, chat.freelancer].map((user) => user.call("countUnreadConversations")),
    )
    expect(counts).toEqual([{ count: 0 }, { count: 1 }])
  })

  it("finds a person however their name is spelled", async () => {
    const chat = await startChat(server, { hirer: await server.signUp({ name: "أسامة مصطفى" }) })
    const otherChat = await startChat(server, { freelancer: chat.freelancer })
    await sendText(server, chat, chat.hirer, "Hello")
    await sendText(server, otherChat, otherChat.hirer, "Hello")
    expect(await list(chat.freelancer, { q: "اسامه" })).toMatchObject([{ id: chat.id }])
  })

  it("pages without repeating or skipping", async () => {
    const chat = await startChat(server)
    const ids = await Promise.all(range(PAGE_SIZE + 3).map(() => openForJob(chat, randomUUID())))
    const first = await chat.hirer.call("listConversations")
    const listed = [...first.items, ...(await list(chat.hirer, { cursor: first.next_cursor }))]
    expect(listed.map(({ id }) => id).toSorted()).toEqual(ids.toSorted())
  })
})

describe("usual reply time", () => {
  const getReplySeconds = async (freelancer) =>
    (await freelancer.call("getOwnProfile")).usual_reply_seconds

  it("is absent until the freelancer has answered", async () => {
    const chat = await startChat(server)
    await sendText(server, chat, chat.hirer, "Hello")
    expect(await getReplySeconds(chat.freelancer)).toBeNull()
  })

  it("is the median wait for a first answer", async () => {
    const { freelancer } = await startChat(server)
    for (const minutes of [5, 600, 20]) {
      const chat = await startChat(server, { freelancer })
      await sendText(server, chat, chat.hirer, "Hello")
      server.clock.advance({ minutes })
      await sendText(server, chat, freelancer, "Hi")
    }
    expect(await getReplySeconds(freelancer)).toBe(20 * 60)
  })
})
