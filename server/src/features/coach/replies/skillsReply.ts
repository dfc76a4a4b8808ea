import type { JobQuery } from "@sekka/contract"
import { countBy, sortBy } from "es-toolkit"
import { getConcept, toConcepts } from "#language/index.ts"
import type { Reply, Turn } from "../turn.ts"
import { appendCount, joinTexts } from "../wording/composeText.ts"
import { searchMessages } from "../wording/searchMessages.ts"
import { keepSubjectOnly, listMarketJobs, MIN_AD_COUNT, nameSubject } from "./marketJobs.ts"
import { replyWithSearch } from "./searchReplies.ts"
import { suggestAdvice, suggestPay, suggestTheseJobs } from "./suggestions.ts"

const MAX_LISTED_SKILLS = 5

const isHardSkill = (id: string) =>
  getConcept(id)?.kind === "skill" && getConcept(id)?.skillType !== "soft"

/** Counts what the open ads ask for, or falls back on the vocabulary when there are few of them. */
export const replyWithSkillsInDemand = async (turn: Turn, query: JobQuery): Promise<Reply> => {
  const subject = keepSubjectOnly(query)
  const jobs = await listMarketJobs(turn, subject)
  const adCounts = countBy(
    jobs.flatMap(({ tags }) => Object.keys(tags).filter(isHardSkill)),
    (id) => id,
  )
  const isCounted = jobs.length >= MIN_AD_COUNT
  const skillIds = isCounted
    ? sortBy(Object.entries(adCounts), [([, count]) => -count]).map(([id]) => id)
    : subject.concepts.flatMap((id) => getConcept(id)?.skillIds ?? [])
  if (skillIds.length === 0) return replyWithSearch(turn, query)

  const lines = toConcepts(skillIds.slice(0, MAX_LISTED_SKILLS)).map(({ id, name }) =>
    isCounted ? appendCount(name, adCounts[id] ?? 0) : name,
  )
  const opening = isCounted
    ? searchMessages.skillsInDemand(nameSubject(query), jobs.length)
    : searchMessages.typicalSkills(nameSubject(query))
  return {
    text: joinTexts([joinTexts([opening, ...lines], "\n• "), searchMessages.learnOneSkill], "\n"),
    suggestions: [suggestTheseJobs(query), suggestPay(query), suggestAdvice("no_experience")],
  }
}
