import { assistantInputSchema } from "@sekka/contract"
import { z } from "zod"
import { isCv } from "#features/aboutMe/cvSections.ts"
import { isPastedJob } from "#features/pastedJobs/reading/recognizeAd.ts"
import { parseInput } from "#platform/http/apiErrors.ts"
import type { Intent, Turn } from "../turn.ts"
import { readMessage } from "./readMessage.ts"
import { INTENT_RULES } from "./rules/index.ts"

const typedMessageSchema = z.object({ text: assistantInputSchema })

export const understandMessage = async (turn: Turn): Promise<Intent> => {
  if (isCv(turn.text)) return { type: "pasted_cv" }
  if (isPastedJob(turn.text)) return { type: "pasted_ad" }

  const message = readMessage(parseInput(typedMessageSchema, { text: turn.text }).text)
  for (const matchRule of INTENT_RULES) {
    const intent = await matchRule(turn, message)
    if (intent) return intent
  }
  return { type: "unknown" }
}
