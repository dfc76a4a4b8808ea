import type { Intent, Turn } from "../../turn.ts"
import type { MessageReading } from "../readMessage.ts"

/** Returns null when the message is not of this rule's kind. */
export type IntentRule = (
  turn: Turn,
  message: MessageReading,
) => Intent | null | Promise<Intent | null>
