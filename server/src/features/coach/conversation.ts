import {
  mergeAboutMe,
  type AboutMe,
  type CoachCommand,
  type Language,
  type ThreadKind,
} from "@sekka/contract"
import { loadBackground } from "#features/aboutMe/loadBackground.ts"
import { extractAboutMe, findAboutMeAdditions } from "#features/aboutMe/extractAboutMe.ts"
import type { UserRow } from "#features/accounts/tables.ts"
import { markTargetRead } from "#features/notifications/markRead.ts"
import { saveTurn } from "#features/threads/threadMessages.ts"
import { getOwnThread } from "#features/threads/threads.ts"
import { getTracker } from "#features/trackers/loadTrackers.ts"
import { detectLanguage } from "#language/index.ts"
import type { ServerContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { groundMessages, type CoachAttachments } from "./groundMessages.ts"
import { askAboutTracker } from "./replies/checkinReplies.ts"
import { composeReply } from "./replies/composeReply.ts"
import { coachStateSchema, type Reply, type Turn } from "./turn.ts"
import { understandMessage } from "./understanding/understandMessage.ts"
import { formatJobName } from "./wording/composeText.ts"

export const COACH_THREAD_KINDS: ThreadKind[] = ["search", "plan"]

const MAX_SUGGESTIONS = 3

interface IncomingMessage {
  text: string
  thread_id?: string | null
  command?: CoachCommand
}

interface Exchange {
  kind: ThreadKind
  title: string
  reply: Reply
  aboutMeAdditions?: AboutMe | null
}

const saveExchange = async (turn: Turn, { kind, title, reply, aboutMeAdditions }: Exchange) => {
  const { context, user, language, text } = turn
  const attachments: CoachAttachments = {
    language,
    jobs: reply.jobs?.map(({ id, reason }) => ({ id, reason })),
    query: reply.query,
    suggestions: reply.suggestions
      .slice(0, MAX_SUGGESTIONS)
      .map(({ label, action }) => ({ label: label[language], action })),
    aboutMe: aboutMeAdditions,
  }
  const state = { ...turn.state, language, pendingQuestion: null, ...reply.state }
  const row = await saveTurn(context, { id: turn.threadId, userId: user.id, kind, title, state }, [
    ...(text ? [{ role: "user" as const, text }] : []),
    { role: "assistant", text: reply.text[language], attachments },
  ])
  return { ...getOnlyRow(await groundMessages(context, user.id, [row])), thread_id: row.threadId }
}

const addStatedFacts = (turn: Turn, additions: AboutMe | null): Turn =>
  additions
    ? {
        ...turn,
        aboutMe: mergeAboutMe(turn.aboutMe, additions),
        state: { ...turn.state, statedAboutMe: mergeAboutMe(turn.state.statedAboutMe, additions) },
      }
    : turn

/** One turn of the pipeline: understand, retrieve and compose, store, ground. */
export const answerMessage = async (
  context: ServerContext,
  user: UserRow,
  appLanguage: Language,
  { text, thread_id: threadId, command }: IncomingMessage,
) => {
  const thread = threadId
    ? await getOwnThread(context, user.id, threadId, COACH_THREAD_KINDS)
    : undefined
  const state = coachStateSchema.parse(thread?.state ?? {})
  const aboutMe = mergeAboutMe(state.statedAboutMe, await loadBackground(context, user.id))
  const incoming: Turn = {
    context,
    user,
    threadId: thread?.id,
    text,
    state,
    aboutMe,
    language: state.language ?? appLanguage,
  }

  const intent = command ?? (await understandMessage(incoming))
  // A tapped label and a pasted ad are not the person's own words.
  const isOwnWords = !command && intent.type !== "pasted_ad"
  // "My English isn't good" claims no skill.
  const mayStateFacts = isOwnWords && intent.type !== "common_question"
  const aboutMeAdditions = mayStateFacts
    ? findAboutMeAdditions(aboutMe, extractAboutMe(text))
    : null
  const typedLanguage = isOwnWords && intent.type !== "pasted_cv" ? detectLanguage(text) : null
  const turn = {
    ...addStatedFacts(incoming, aboutMeAdditions),
    language: typedLanguage ?? incoming.language,
  }

  const reply = await composeReply(turn, intent)
  // The first search names a thread better than the greeting before it.
  const title =
    !thread || (thread.kind === "search" && reply.query && !state.query) ? text : thread.title
  return saveExchange(turn, { kind: "search", title, reply, aboutMeAdditions })
}

/** Opens a thread in which the coach speaks first, about one of the person's jobs. */
export const startCheckin = async (
  context: ServerContext,
  user: UserRow,
  language: Language,
  trackerId: string,
) => {
  const tracker = await getTracker(context, { userId: user.id, trackerId }, language)
  await markTargetRead(context, user.id, { type: "checkin", tracker_id: trackerId })
  const turn: Turn = {
    context,
    user,
    language,
    text: "",
    state: coachStateSchema.parse({}),
    aboutMe: await loadBackground(context, user.id),
  }
  return saveExchange(turn, {
    kind: "plan",
    title: formatJobName(tracker.job)[language],
    reply: askAboutTracker(turn, tracker),
  })
}
