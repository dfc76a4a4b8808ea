import {
  DEAL_TRANSITIONS,
  hasAgreedDeal,
  isDealActionAllowed,
  toCairoDate,
  type DealTerms,
} from "@sekka/contract"
import { eq } from "drizzle-orm"
import { isEqual } from "es-toolkit"
import { refreshReputation } from "#features/reviews/reputation.ts"
import type { ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { ApiError, InvalidInputError } from "#platform/http/apiErrors.ts"
import {
  getOwnConversation,
  getPeerId,
  ReadOnlyError,
  type AccessedConversation,
  type ParticipantKey,
} from "./access.ts"
import { appendMessage } from "./appendMessage.ts"
import { announceDeal, announceMessage, announceState } from "./broadcasts.ts"
import { messages } from "./messages.ts"
import { notifyParticipant } from "./notifications.ts"
import { presentMessage } from "./presentMessage.ts"
import { recordReplyTime } from "./replyTime.ts"
import { conversations, type ConversationRow } from "./tables.ts"

export type DealCommand =
  | { action: "propose"; terms: DealTerms }
  | { action: "agree" | "decline" | "withdraw"; version: number }
  | { action: "finish" }

/** A retried request succeeds without a second effect. A proposer has already agreed. */
const isAlreadyApplied = (
  conversation: AccessedConversation,
  userId: string,
  command: DealCommand,
) => {
  const { dealState, dealVersion, dealTerms, dealProposerId } = conversation
  const isOwnProposal = dealState === "proposed" && dealProposerId === userId
  switch (command.action) {
    case "propose":
      return isOwnProposal && isEqual(command.terms, dealTerms)
    case "agree":
      return command.version === dealVersion && (isOwnProposal || hasAgreedDeal(dealState))
    case "decline":
    case "withdraw":
      return command.version === dealVersion && dealState === "none"
    case "finish":
      return dealState === "finished"
  }
}

/** Returns the terms that `command` is about, or throws if the state graph forbids it. */
const authorizeCommand = (
  conversation: AccessedConversation,
  userId: string,
  command: DealCommand,
) => {
  const { dealState: state, isReadOnly } = conversation
  const terms = command.action === "propose" ? command.terms : conversation.dealTerms
  const isProposer = conversation.dealProposerId === userId
  if (
    terms &&
    state === "proposed" &&
    "version" in command &&
    command.version !== conversation.dealVersion
  )
    throw new ApiError(409, "deal_changed", messages.dealChanged(terms.price_egp))
  if (terms && isDealActionAllowed(command.action, { state, isProposer, isReadOnly })) return terms
  throw isReadOnly
    ? new ReadOnlyError()
    : new ApiError(409, "deal_conflict", messages.dealConflicts[state])
}

const getDealChanges = (
  conversation: AccessedConversation,
  userId: string,
  command: DealCommand,
): Partial<ConversationRow> => {
  const dealState = DEAL_TRANSITIONS[command.action].to
  if (command.action === "propose") {
    const dealVersion = conversation.dealVersion + 1
    return { dealState, dealVersion, dealTerms: command.terms, dealProposerId: userId }
  }
  return dealState === "none" ? { dealState, dealTerms: null, dealProposerId: null } : { dealState }
}

const applyCommand = async (
  context: ServerContext,
  participant: ParticipantKey,
  command: DealCommand,
): Promise<number> => {
  const { conversationId, userId } = participant
  const conversation = await getOwnConversation(context, participant)
  if (isAlreadyApplied(conversation, userId, command)) return conversation.dealVersion
  const { price_egp } = authorizeCommand(conversation, userId, command)

  const { action } = command
  const changes = getDealChanges(conversation, userId, command)
  const message = await appendMessage(context, conversation, {
    senderId: userId,
    clientId: null,
    body: "",
    contacts: [],
    dealEvent: { action, price_egp, version: changes.dealVersion ?? conversation.dealVersion },
  })
  if (!message) return applyCommand(context, participant, command)

  await context.db.update(conversations).set(changes).where(eq(conversations.id, conversationId))
  await recordReplyTime(context, conversation, message)
  if (action === "finish") await refreshReputation(context, conversation.freelancerId)
  await notifyParticipant(
    context,
    { conversationId, userId: getPeerId(conversation, userId) },
    { kind: "deal", actorId: userId, body: messages.dealNotification(action, price_egp) },
  )

  const updated = { ...conversation, ...changes, lastSequence: message.sequence }
  announceMessage(context, updated, presentMessage(message, updated.dealState))
  announceDeal(context, updated)
  announceState(context, updated)
  return updated.dealVersion
}

/** Applies a participant's command, and returns the version of the deal that it concerned. */
export const changeDeal = async (
  context: ServerContext,
  participant: ParticipantKey,
  command: DealCommand,
) => {
  const deliveryDate = command.action === "propose" ? command.terms.delivery_date : null
  if (deliveryDate && deliveryDate < toCairoDate(context.clock.now()))
    throw new InvalidInputError({ delivery_date: messages.deliveryDatePassed })
  return withTransaction(context, (transactionContext) =>
    applyCommand(transactionContext, participant, command),
  )
}
