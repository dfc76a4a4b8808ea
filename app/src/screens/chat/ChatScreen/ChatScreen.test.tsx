import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import {
  CONVERSATION_ID,
  createConversation,
  createMessage,
  PEER,
} from "../../../../../test/app/conversations.ts"
import { refuseWith } from "../../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import { TEST_USER } from "../../../../../test/app/testDevice.ts"
import ConversationSync from "#services/chat/ConversationSync.ts"
import ChatScreen from "./ChatScreen.tsx"

const SYNC_TIMEOUT = { timeout: 8_000 }

const SyncedChatScreen = (props) => (
  <>
    <ConversationSync />
    <ChatScreen {...props} />
  </>
)

/** `records` is what the server holds. A test changes it to simulate what the app has missed. */
const renderChat = async ({
  conversation = {},
  messages = [createMessage(1)],
  socketHandlers = {},
} = {}) => {
  const records = { conversation, messages }
  const handlers = {
    getConversation: () =>
      createConversation({ ...records.conversation, last_message: records.messages.at(-1) }),
    listMessages: ({ query }) => ({
      items: records.messages.filter(({ sequence }) => sequence > (query.after ?? 0)),
      next_cursor: null,
    }),
  }
  const device = await renderScreen(SyncedChatScreen, {
    params: { conversationId: CONVERSATION_ID },
    handlers,
    socketHandlers,
  })
  await screen.findByTestId("message-list")
  return { ...device, records, handlers }
}

const getComposer = () => screen.getByLabelText("Write a message")
const pressSend = () => fireEvent.press(screen.getByRole("button", { name: "Send" }))

const sendText = (text) => {
  fireEvent.changeText(getComposer(), text)
  pressSend()
}

const refuseSend = () => ({
  ok: false,
  status: 429,
  error: { code: "rate_limited", message: "Too fast" },
})
const toStoredMessage = ({ body, client_id }) =>
  createMessage(2, { body, client_id, sender_id: TEST_USER.id })

describe("sending", () => {
  it("keeps refused text in the composer and resends it under the same client_id", async () => {
    const { socket } = await renderChat({ socketHandlers: { "message:send": refuseSend } })
    sendText("Hello")
    await screen.findByText("Too fast")
    expect(getComposer()).toHaveDisplayValue("Hello")

    pressSend()
    await waitFor(() => expect(socket.getSentPayloads("message:send")).toHaveLength(2))
    const [first, second] = socket.getSentPayloads("message:send")
    expect(second).toEqual(first)
  })

  it("keeps what is typed while a message is on its way", async () => {
    let acknowledge
    const deferSend = (payload) =>
      new Promise(
        (resolve) => (acknowledge = () => resolve({ ok: true, message: toStoredMessage(payload) })),
      )
    await renderChat({ socketHandlers: { "message:send": deferSend } })
    sendText("Hello")
    await screen.findByLabelText("Sending")
    fireEvent.changeText(getComposer(), "And also")
    acknowledge()

    await screen.findByLabelText("Sent")
    expect(getComposer()).toHaveDisplayValue("And also")
  })

  it("clears the composer when an unacknowledged message turns up after a restart", async () => {
    const { socket, records, restart } = await renderChat({
      socketHandlers: { "message:send": () => new Promise(() => {}) },
    })
    sendText("Hello")
    await screen.findByLabelText("Sending")
    records.messages.push(toStoredMessage(socket.getSentPayloads("message:send")[0]))
    await restart()

    await screen.findByLabelText("Sent")
    await waitFor(() => expect(getComposer()).toHaveDisplayValue(""))
  })
})

describe("receiving", () => {
  it("fills a gap in the sequence even if the first catch-up fails", async () => {
    const { api, socket, records, handlers } = await renderChat()
    records.messages.push(createMessage(2), createMessage(3))
    api.setHandler("listMessages", refuseWith(429, "Too fast"))
    await socket.receive("message:new", createMessage(3))
    await waitFor(() => expect(api.getCalls("listMessages")).toHaveLength(2))
    expect(socket.getSentPayloads("conversation:read").at(-1).sequence).toBe(1)

    api.setHandler("listMessages", handlers.listMessages)
    expect(await screen.findByText("Message 2", {}, SYNC_TIMEOUT)).toBeOnTheScreen()
  })

  it("fetches a lost last message that the heartbeat reveals", async () => {
    const messages = [createMessage(1)]
    let answerHeartbeat
    await renderChat({
      messages,
      socketHandlers: {
        "conversation:join": () => new Promise((resolve) => (answerHeartbeat = resolve)),
      },
    })
    messages.push(createMessage(2))
    answerHeartbeat({
      ok: true,
      last_sequence: 2,
      peer_read_sequence: 1,
      deal_state: "none",
      deal_version: 0,
      is_read_only: false,
    })

    expect(await screen.findByText("Message 2")).toBeOnTheScreen()
  })

  it("shows typing until the message arrives", async () => {
    const { socket } = await renderChat()
    await socket.receive("conversation:typing", {
      conversation_id: CONVERSATION_ID,
      user_id: PEER.id,
    })
    expect(screen.getByText("typing…")).toBeOnTheScreen()
    await socket.receive("message:new", createMessage(2))
    expect(screen.queryByText("typing…")).toBeNull()
  })

  it("turns read-only when the conversation's state says so", async () => {
    const { socket, records } = await renderChat()
    records.conversation = { is_read_only: true }
    await socket.receive("conversation:state", { conversation_id: CONVERSATION_ID })
    await screen.findByText("This chat is read-only now.")
    expect(screen.queryByLabelText("Write a message")).toBeNull()
  })
})

describe("a proposal", () => {
  const createProposal = (version, price_egp) => ({
    conversation: {
      deal_state: "proposed",
      deal: {
        version,
        price_egp,
        scope: "A logo",
        delivery_date: null,
        proposed_by: PEER.id,
        agreed_by: [PEER.id],
      },
    },
    message: createMessage(version, {
      body: "",
      deal_event: { action: "propose", version, price_egp },
    }),
  })

  it("shows the new terms when agreeing to an old version is refused", async () => {
    const [shown, current] = [createProposal(1, 2500), createProposal(2, 3000)]
    const { api, records } = await renderChat({
      conversation: shown.conversation,
      messages: [shown.message],
    })
    Object.assign(records, {
      conversation: current.conversation,
      messages: [shown.message, current.message],
    })
    api.setHandler("agreeDeal", refuseWith(409, "The terms changed"))
    fireEvent.press(await screen.findByRole("button", { name: "Agree deal" }))

    await screen.findByText("Mona proposed EGP 2,500")
    await waitFor(() => expect(screen.getAllByText("EGP 3,000")).toHaveLength(2))
    expect(api.getCalls("agreeDeal")).toMatchObject([{ body: { version: 1 } }])
  })
})
