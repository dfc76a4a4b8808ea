import { createConversation, createMessage } from "../../../../test/app/conversations.ts"
import { TEST_USER } from "../../../../test/app/testDevice.ts"
import { applyMessage } from "./conversationUpdates.ts"

it("counts unread messages correctly when events repeat or arrive out of order", () => {
  const events = [4, 2, 4, 3].map((sequence) => createMessage(sequence))
  expect(events.reduce(applyMessage, createConversation())).toMatchObject({
    unread_count: 3,
    last_message: { sequence: 4 },
  })
})

it("leaves unread only what follows the person's own message", () => {
  const events = [createMessage(4), createMessage(3, { sender_id: TEST_USER.id })]
  expect(events.reduce(applyMessage, createConversation()).unread_count).toBe(1)
})
