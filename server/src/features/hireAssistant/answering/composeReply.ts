import { MAX_SUGGESTED_FREELANCERS, type GovernorateId, type LocalizedText } from "@sekka/contract"
import type { UserRow } from "#features/accounts/tables.ts"
import type { ServerContext } from "#platform/context.ts"
import type { HireRequest } from "../hireRequest.ts"
import { EXAMPLE_NEEDS, replies } from "../messages.ts"
import type { StoredGroup, StoredReply } from "../storedReply.ts"
import type { Intent, Understanding } from "../understanding/understandMessage.ts"
import { getJobPrice } from "./cardFacts.ts"
import { listNotes, listSuggestions, selectHeadline, type NeedAnswer } from "./describeResults.ts"
import { findFreelancers } from "./findFreelancers.ts"
import { findUsualPrice } from "./findUsualPrice.ts"

interface ReplyContent {
  text: LocalizedText
  request: HireRequest
  groups: StoredGroup[]
  suggestions: LocalizedText[]
}

const EMPTY_GROUP: StoredGroup = { conceptIds: [], userIds: [], note: null, usualPrice: null }

const answerSearch = async (
  context: ServerContext,
  viewerId: string,
  city: GovernorateId | null,
  { request, language }: Understanding,
): Promise<ReplyContent> => {
  const groupSize = Math.floor(MAX_SUGGESTED_FREELANCERS / request.needs.length)
  const answers: NeedAnswer[] = []
  const groups: StoredGroup[] = []
  for (const need of request.needs) {
    const search = { viewerId, need, request, city }
    const result = await findFreelancers(context, search)
    const cards = result.cards.slice(0, groupSize)
    const answer = { ...search, ...result, cards, hasMore: result.cards.length > groupSize }
    const noteTexts = listNotes(answer).map((note) => note[language])
    answers.push(answer)
    groups.push({
      conceptIds: result.conceptIds,
      userIds: cards.map((card) => card.user_id),
      note: noteTexts.join(" ") || null,
      usualPrice: need.conceptId ? await findUsualPrice(context, viewerId, need.conceptId) : null,
    })
  }

  const needs = answers.map(({ need, cards }) => ({
    ...need,
    lastResults: cards.map((card) => ({ userId: card.user_id, priceEgp: getJobPrice(card) })),
  }))
  return {
    text: selectHeadline(answers, request),
    request: { ...request, needs },
    groups,
    suggestions: listSuggestions(answers, request),
  }
}

const answerWithoutSearch = (
  intent: Exclude<Intent, "search">,
  request: HireRequest,
): ReplyContent => {
  if (request.needs.length === 0) {
    const text = intent === "draft" || intent === "details" ? replies.unclear : replies[intent]
    return { text, request, groups: [], suggestions: EXAMPLE_NEEDS }
  }
  return {
    text: intent === "unclear" ? replies.unclearFollowUp : replies[intent],
    request,
    // A group without people still offers its draft.
    groups: intent === "draft" ? request.needs.map(() => EMPTY_GROUP) : [],
    suggestions: [],
  }
}

/** Returns the text of the assistant's message and the attachments to store with it. */
export const composeReply = async (
  context: ServerContext,
  hirer: UserRow,
  understanding: Understanding,
) => {
  const { intent, language } = understanding
  const city = understanding.request.place?.governorateId ?? hirer.city
  const { text, request, groups, suggestions } =
    intent === "search"
      ? await answerSearch(context, hirer.id, city, understanding)
      : answerWithoutSearch(intent, understanding.request)

  const attachments: StoredReply = {
    request,
    language,
    city,
    groups,
    suggestions: suggestions.map((suggestion) => suggestion[language]),
  }
  return { text: text[language], attachments }
}
