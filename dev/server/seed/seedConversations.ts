import { detectMainScript } from "@sekka/contract"
import { identities } from "@sekka/server/features/accounts/tables.ts"
import type { ServerContext } from "@sekka/server/platform/context.ts"
import { SAMPLE_CHATS } from "../../samples/conversations/chats.ts"
import { SAMPLE_CLIENTS } from "../../samples/conversations/clients.ts"
import { SAMPLE_FREELANCERS } from "../../samples/freelancers/index.ts"
import { playChat } from "./conversations/playChat.ts"
import { seedPastDeals } from "./conversations/seedPastDeals.ts"
import { createSampleAccount } from "./sampleAccounts.ts"
import type { Seeder } from "./seeder.ts"

const FIRST_CLIENT_PHONE = 201000000100

const toIdentifier = (login: string) => `${login}@sekka.example`

const createClients = async (context: ServerContext) => {
  const clients = []
  for (const [index, [login, name, city]] of SAMPLE_CLIENTS.entries()) {
    const client = await createSampleAccount(context, {
      identifier: toIdentifier(login),
      name,
      city,
      lang: detectMainScript(name) ?? "ar",
      roleFlags: ["hirer"],
      phoneE164: `+${FIRST_CLIENT_PHONE + index}`,
    })
    clients.push(client)
  }
  return clients
}

export const seedConversations: Seeder = async (context) => {
  const clients = await createClients(context)
  const accounts = await context.db.select().from(identities)
  const getUserId = (identifier: string) => {
    const account = accounts.find((candidate) => candidate.identifier === identifier)
    if (!account) throw new Error(`No sample account has the identifier ${identifier}`)
    return account.userId
  }

  const freelancers = SAMPLE_FREELANCERS.map((sample) => ({
    ...sample,
    id: getUserId(sample.identifier),
  }))
  await seedPastDeals(context, freelancers, clients)
  for (const chat of SAMPLE_CHATS) {
    await playChat(
      context,
      chat,
      getUserId(toIdentifier(chat.hirer)),
      getUserId(toIdentifier(chat.freelancer)),
    )
  }
}
