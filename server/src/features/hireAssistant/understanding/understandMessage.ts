import type { Language } from "@sekka/contract"
import type { ServerContext } from "#platform/context.ts"
import type { HireRequest } from "../hireRequest.ts"
import { inferNeeds } from "./inferNeeds.ts"
import { readHireMessage, type HireReading } from "./readHireMessage.ts"
import { isRefinement, updateRequest } from "./updateRequest.ts"

const CONVERSATIONAL_INTENTS = [
  "draft",
  "delegation",
  "help",
  "details",
  "thanks",
  "greeting",
] as const

export type Intent = (typeof CONVERSATIONAL_INTENTS)[number] | "search" | "unclear"

export interface Understanding {
  intent: Intent
  request: HireRequest
  language: Language
}

const findConversationalIntent = ({ cues }: HireReading) =>
  CONVERSATIONAL_INTENTS.find((intent) => cues.has(intent))

/** Whether the message seems to ask for work in words that the vocabulary lacks. */
const namesUnknownWork = (reading: HireReading, previous: HireRequest) => {
  if (reading.needs.length > 0 || reading.unknownWords.length === 0) return false
  if (previous.needs.length > 0 && isRefinement(reading)) return false
  const intent = findConversationalIntent(reading)
  if (intent === undefined || (intent === "details" && previous.needs.length === 0))
    return reading.isRequest || previous.needs.length === 0
  return intent === "greeting" && reading.isRequest
}

export const understandMessage = async (
  context: ServerContext,
  userId: string,
  text: string,
  previous: Omit<Understanding, "intent">,
): Promise<Understanding> => {
  const builtInReading = readHireMessage(text, context.clock.now(), previous.language)
  const reading = namesUnknownWork(builtInReading, previous.request)
    ? { ...builtInReading, needs: await inferNeeds(context, userId, builtInReading) }
    : builtInReading
  const { language } = reading

  const conversationalIntent = reading.needs.length === 0 && findConversationalIntent(reading)
  const yieldsToRefinement = ["details", "thanks", "greeting"].includes(conversationalIntent || "")
  if (conversationalIntent && !(yieldsToRefinement && isRefinement(reading)))
    return { intent: conversationalIntent, request: previous.request, language }

  const request = updateRequest(previous.request, reading)
  const isSearch = request.needs.length > 0 && (reading.needs.length > 0 || isRefinement(reading))
  return { intent: isSearch ? "search" : "unclear", request, language }
}
