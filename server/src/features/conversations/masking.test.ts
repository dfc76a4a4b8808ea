import { CONTACT_MASK } from "@sekka/contract"
import { describe, expect, it } from "vitest"
import {
  agreeDeal,
  DEAL_TERMS,
  recordEvents,
  sendText,
  startChat,
} from "../../../../test/server/conversations.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { eraseConversations, exportConversations } from "./personalData.ts"
import { findRevealedContacts } from "./revealedContacts.ts"

const server = setUpTestServer()

const listBodies = async ({ freelancer, params }) => {
  const { items } = await freelancer.call("listMessages", { params })
  return items.filter(({ deal_event }) => !deal_event).map(({ body }) => body)
}

describe("before a deal is agreed", () => {
  it("keeps a number out of everything the peer receives", async () => {
    const chat = await startChat(server)
    const received = recordEvents(await server.connectSocket(chat.freelancer), "message:new")
    await sendText(server, chat, chat.hirer, "call 01012345678")
    await expect.poll(() => received).toMatchObject([{ body: `call ${CONTACT_MASK}` }])

    const responses = await Promise.all([
      exportConversations(server.context, chat.freelancer.id),
      ...["listMessages", "getConversation", "listConversations", "listNotifications"].map(
        (endpointName) => chat.freelancer.call(endpointName, { params: chat.params }),
      ),
    ])
    expect(JSON.stringify(responses)).not.toContain("01012345678")
  })

  it("does not find a masked number by search", async () => {
    const chat = await startChat(server)
    await sendText(server, chat, chat.hirer, "call 01012345678")
    const { items } = await chat.freelancer.call("listConversations", { query: { q: "0101" } })
    expect(items).toEqual([])
  })

  it("tells the sender what was hidden", async () => {
    const chat = await startChat(server)
    const message = await sendText(server, chat, chat.hirer, "mail hany@example.com")
    expect(message.hidden_contacts).toEqual([{ kind: "email", start: 5, end: 10 }])
  })

  it("masks a number split over messages, with answers between them", async () => {
    const chat = await startChat(server)
    for (const body of ["رقمي 010", "1234", "5678"]) {
      await sendText(server, chat, chat.hirer, body)
      await sendText(server, chat, chat.freelancer, "ok")
    }
    expect(await listBodies(chat)).toEqual([
      "رقمي 010",
      "ok",
      CONTACT_MASK,
      "ok",
      CONTACT_MASK,
      "ok",
    ])
  })

  it("leaves prices that follow a number untouched", async () => {
    const chat = await startChat(server)
    for (const body of ["01012345678", "1500", "1250", "1100"])
      await sendText(server, chat, chat.hirer, body)
    expect(await listBodies(chat)).toEqual([CONTACT_MASK, "1500", "1250", "1100"])
  })

  it("keeps contacts hidden while a deal is only proposed", async () => {
    const { params, hirer, freelancer } = await startChat(server)
    const conversation = await hirer.call("proposeDeal", { params, body: DEAL_TERMS })
    expect(conversation.contacts).toBeNull()
    expect(await findRevealedContacts(server.context, hirer.id, freelancer.id)).toBeNull()
  })
})

describe("after a deal is agreed", () => {
  const expectedContacts = { phone_e164: "+201001234567", socials: ["https://social.example/mona"] }

  it("shows the originals of earlier messages", async () => {
    const chat = await startChat(server)
    await sendText(server, chat, chat.hirer, "call 01012345678")
    await agreeDeal(chat)
    expect(await listBodies(chat)).toEqual(["call 01012345678"])
  })

  it("shows the peer's contacts in the conversation", async () => {
    const chat = await startChat(server)
    await agreeDeal(chat)
    expect((await chat.hirer.call("getConversation", chat)).contacts).toEqual(expectedContacts)
  })

  it("reveals contacts to the partner and to nobody else", async () => {
    const chat = await startChat(server)
    const otherChat = await startChat(server, { freelancer: chat.freelancer })
    await agreeDeal(chat)
    const findFor = ({ hirer, freelancer }) =>
      findRevealedContacts(server.context, hirer.id, freelancer.id)
    expect([await findFor(chat), await findFor(otherChat)]).toEqual([expectedContacts, null])
  })

  it("hides contacts again after a block", async () => {
    const chat = await startChat(server)
    await agreeDeal(chat)
    await chat.freelancer.call("blockUser", { body: { user_id: chat.hirer.id } })
    expect((await chat.hirer.call("getConversation", chat)).contacts).toBeNull()
  })

  it("removes an erased user's contacts from what the peer keeps", async () => {
    const chat = await startChat(server)
    await sendText(server, chat, chat.hirer, "call 01012345678")
    await agreeDeal(chat)
    await sendText(server, chat, chat.hirer, "or hany@example.com")
    await eraseConversations(server.context, chat.hirer.id)
    expect(await listBodies(chat)).toEqual([`call ${CONTACT_MASK}`, `or ${CONTACT_MASK}`])
  })
})
