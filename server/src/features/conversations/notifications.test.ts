import { expect, it } from "vitest"
import { sendText, startChat } from "../../../../test/server/conversations.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { sendMessage } from "./sendMessage.ts"

const server = setUpTestServer()

const countUnread = async ({ freelancer }) =>
  (await freelancer.call("getUnreadNotifications")).count

const openChatAsFreelancer = async (chat) => {
  const socket = await server.connectSocket(chat.freelancer)
  await socket.emitWithAck("conversation:join", { conversation_id: chat.id })
  return socket
}

it("notifies someone who is not looking, without the message's text", async () => {
  const chat = await startChat(server)
  await sendText(server, chat, chat.hirer, "A secret plan")
  const { items } = await chat.freelancer.call("listNotifications")
  expect(items).toMatchObject([{ kind: "message", target: { conversation_id: chat.id } }])
  expect(JSON.stringify(items)).not.toContain("secret")
})

it("notifies on a resend when the server stopped just after storing the message", async () => {
  const chat = await startChat(server)
  const outgoing = { conversation_id: chat.id, body: "Hello", client_id: "first" }
  const afterCommit = () => {
    throw new Error("Stopped")
  }
  const interruptedSend = sendMessage({ ...server.context, afterCommit }, chat.hirer.id, outgoing)
  await expect(interruptedSend).rejects.toThrow("Stopped")

  await sendMessage(server.context, chat.hirer.id, outgoing)

  expect(await countUnread(chat)).toBe(1)
})

it("notifies once per run of unread messages", async () => {
  const chat = await startChat(server)
  await sendText(server, chat, chat.hirer, "Hello")
  await chat.freelancer.call("markAllNotificationsRead")
  await sendText(server, chat, chat.hirer, "Are you there?")
  expect(await countUnread(chat)).toBe(0)
})

it("clears the notification on reading, and notifies of the next run", async () => {
  const chat = await startChat(server)
  const socket = await server.connectSocket(chat.freelancer)
  await sendText(server, chat, chat.hirer, "Hello")
  await socket.emitWithAck("conversation:read", { conversation_id: chat.id, sequence: 1 })
  expect(await countUnread(chat)).toBe(0)
  await sendText(server, chat, chat.hirer, "Are you there?")
  expect(await countUnread(chat)).toBe(1)
})

it("does not notify when the chat switch is off", async () => {
  const chat = await startChat(server)
  await chat.freelancer.call("updateMe", { body: { chat_notifications_on: false } })
  await sendText(server, chat, chat.hirer, "Hello")
  expect(await countUnread(chat)).toBe(0)
})

it("does not notify someone who has the chat open", async () => {
  const chat = await startChat(server)
  await openChatAsFreelancer(chat)
  await sendText(server, chat, chat.hirer, "Hello")
  expect(await countUnread(chat)).toBe(0)
})

it("notifies a viewer who disconnects without reading", async () => {
  const chat = await startChat(server)
  const socket = await openChatAsFreelancer(chat)
  await sendText(server, chat, chat.hirer, "Hello")
  socket.close()
  await expect.poll(() => countUnread(chat)).toBe(1)
})

it("notifies a viewer whose heartbeat has stopped", async () => {
  const chat = await startChat(server)
  await openChatAsFreelancer(chat)
  await sendText(server, chat, chat.hirer, "Hello")
  server.clock.advance({ minutes: 1 })
  await server.runSweeps()
  expect(await countUnread(chat)).toBe(1)
})
