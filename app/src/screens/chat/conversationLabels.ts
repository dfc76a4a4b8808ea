import type { ChatMessage, Conversation } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { useFormatters } from "#hooks/useFormatters.ts"
import { findOpenableContacts, formatInlineContact } from "#services/chat/contactLinks.ts"
import { usePersonName } from "#services/chat/usePersonName.ts"

/** What the conversation is about, if anything says so yet. */
export const getSubject = ({ job_title, service, deal }: Conversation) =>
  job_title ?? service?.name ?? deal?.scope

const formatBody = (body: string) =>
  findOpenableContacts(body).reduce(
    (text, { quote }) => text.replace(quote, formatInlineContact),
    body,
  )

/** Returns a function that formats a message as one line: its text, or the step of the deal. */
export const useDescribeMessage = ({ peer }: Conversation) => {
  const { t } = useTranslation("chat")
  const { formatMoney } = useFormatters()
  const { givenName } = usePersonName(peer)

  return ({ body, deal_event: event, sender_id }: ChatMessage) => {
    if (!event) return formatBody(body)
    const side = sender_id === peer.id ? "peer" : "own"
    return t(`event_${event.action}_${side}`, {
      name: givenName,
      price: formatMoney(event.price_egp),
    })
  }
}
