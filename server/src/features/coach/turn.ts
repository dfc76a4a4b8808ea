import {
  aboutMeSchema,
  EMPTY_ABOUT_ME,
  idSchema,
  jobQuerySchema,
  languageSchema,
  type AboutMe,
  type CoachCommand,
  type JobQuery,
  type Language,
  type LocalizedText,
  type SuggestionAction,
} from "@sekka/contract"
import { z } from "zod"
import type { UserRow } from "#features/accounts/tables.ts"
import type { ServerContext } from "#platform/context.ts"
import type { AdTopic } from "./understanding/cuePhrases.ts"
import type { CommonQuestion } from "./wording/commonQuestion.ts"

/** What the coach remembers between turns. Defaults let a thread stored by an older release open. */
export const coachStateSchema = z.object({
  language: languageSchema.nullable().default(null),
  query: jobQuerySchema.nullable().default(null),
  nextCursor: z.string().nullable().default(null),
  /** The latest list of results, which "the second one" refers to. */
  listedJobIds: z.array(z.string()).default([]),
  /** The job that "this one" refers to. */
  focusJobId: idSchema.nullable().default(null),
  /** What the person said about themselves in this thread, whether or not they saved it. */
  statedAboutMe: aboutMeSchema.default(EMPTY_ABOUT_ME),
  /** The question that the coach asked last. It lasts for one turn. */
  pendingQuestion: z.enum(["pay_subject", "background", "job_outcome"]).nullable().default(null),
})
export type CoachState = z.infer<typeof coachStateSchema>

export interface Turn {
  context: ServerContext
  user: UserRow
  threadId?: string
  text: string
  language: Language
  state: CoachState
  /** The stored About me, with what this thread adds to it. */
  aboutMe: AboutMe
}

export type SmallTalkTopic =
  | "greeting"
  | "thanks"
  | "farewell"
  | "capabilities"
  | "discouraged"
  | "hiring"
  | "cost"
  | "abroad"
  | "unsupportedFilter"

export type Intent =
  | CoachCommand
  | { type: "small_talk"; topic: SmallTalkTopic }
  | { type: "common_question"; question: CommonQuestion }
  | { type: "skills" | "follow" | "work_abroad"; query: JobQuery }
  | { type: "ad_question"; job_id: string; topic: AdTopic | "scams" }
  | { type: "save" | "details"; job_id: string }
  | { type: "act_for_me"; job_id?: string }
  | { type: "practice"; job_id?: string; role?: LocalizedText }
  | { type: "compare" | "missing_job" | "pasted_ad" | "pasted_cv" | "unknown" }

export interface ReplySuggestion {
  label: LocalizedText
  action: SuggestionAction
}

/** A reply before grounding: it cites jobs by id and holds none of their text. */
export interface Reply {
  text: LocalizedText
  suggestions: ReplySuggestion[]
  jobs?: { id: string; reason?: string | null }[]
  query?: JobQuery
  state?: Partial<CoachState>
}
