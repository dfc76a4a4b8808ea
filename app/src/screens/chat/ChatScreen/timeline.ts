import type { ChatMessage } from "@sekka/contract"
import { getCairoDate } from "#utils/formatDate.ts"

const RUN_INTERVAL_MS = 5 * 60_000

export interface TimelineEntry {
  message: ChatMessage
  startsDay: boolean
  startsUnread: boolean
  /** The last of one sender's run of messages, which carries the time and the delivery mark. */
  endsRun: boolean
}

const getDate = ({ sent_at }: ChatMessage) => getCairoDate(Date.parse(sent_at))

const isSameRun = (first: ChatMessage, second: ChatMessage) =>
  first.sender_id === second.sender_id &&
  !first.deal_event &&
  !second.deal_event &&
  getDate(first) === getDate(second) &&
  Date.parse(second.sent_at) - Date.parse(first.sent_at) < RUN_INTERVAL_MS

export const buildTimeline = (messages: ChatMessage[], firstUnreadSequence: number | null) =>
  messages.map((message, index): TimelineEntry => {
    const previous = messages[index - 1]
    const next = messages[index + 1]
    return {
      message,
      startsDay: !previous || getDate(previous) !== getDate(message),
      startsUnread: previous !== undefined && message.sequence === firstUnreadSequence,
      endsRun: !next || !isSameRun(message, next),
    }
  })
