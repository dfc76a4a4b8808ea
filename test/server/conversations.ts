import { sendMessage } from "@sekka/server/features/conversations/sendMessage.ts"
import { PUBLISHED_PROFILE } from "./freelancers.ts"

export const DEAL_TERMS = { price_egp: 2500, scope: "A logo with three concepts" }

export const publishProfile = (user) =>
  user.call("saveProfile", {
    body: { ...PUBLISHED_PROFILE, services: [{ name: "Menu design", price_egp: 1200 }] },
  })

/** Starts a conversation between the given users, or between new ones. */
export const startChat = async (server, { hirer = undefined, freelancer = undefined } = {}) => {
  hirer ??= await server.signUp({ name: "Hany Fawzy" })
  if (!freelancer) {
    freelancer = await server.signUp({
      name: "Mona Adel",
      phone_e164: "01001234567",
      socials: ["social.example/mona"],
    })
    await publishProfile(freelancer)
  }
  const { id } = await hirer.call("startConversation", { body: { user_id: freelancer.id } })
  return { id, params: { id }, hirer, freelancer }
}

/** Sends without a socket. */
export const sendText = (server, chat, sender, body) =>
  sendMessage(server.context, sender.id, { conversation_id: chat.id, body })

export const agreeDeal = async ({ params, hirer, freelancer }) => {
  const { version } = await freelancer.call("proposeDeal", { params, body: DEAL_TERMS })
  await hirer.call("agreeDeal", { params, body: { version } })
}

export const finishDeal = async (chat) => {
  await agreeDeal(chat)
  await chat.hirer.call("finishDeal", { params: chat.params })
}

/** Returns an array that fills with the payloads of `eventName`. */
export const recordEvents = (socket, eventName) => {
  const payloads = []
  socket.on(eventName, (payload) => payloads.push(payload))
  return payloads
}
