import { memoize, uniq } from "es-toolkit"
import { createColloquialMatcher } from "#features/coach/understanding/colloquialMatcher.ts"
import {
  findConcepts,
  getTradeId,
  isKindOf,
  isStopWord,
  splitPhrases,
  splitWords,
  stemWord,
  tokenize,
} from "#language/index.ts"
import type { Question } from "../questions/question.ts"
import { GENERAL_QUESTIONS } from "../questions/questionBank.ts"
import { LEISURE_WORDS, TRADE_WORDS } from "./tradeWords.ts"

const MIN_CLEAR_MATCH_COUNT = 2
/** How many more of another question's words an answer needs before it counts as answering that one. */
const RIVAL_MARGIN = 3
const MIN_SKELETON_LENGTH = 3

/** Words that the wording of any question has, so that they say nothing about its subject. */
const QUESTION_WORDS = new Set(
  splitWords(`ad lists duty work job real piece task done involved answer say name give show pick one two three then not no cover use used keep
    ask find check quickly early end time describe student and but dont doesnt isnt
    هتعمل هتعملها هتتصرف احكيلي كلمني الوظيفه شغل الشغل مره واحده حقيقيه الاول وبعدها وفي الاخر غير او ومعاه مش
    اسأل اسأله اشرح وضح ووضح اختار حدد وحدد ابدأ اتكلم خلي وخلي حط وحط خد وهات اعرف اطلب واطلب واكتب واختم`),
)

const listKeywords = ({ text, tip, keywords, skillId }: Question) => {
  const wording = skillId ? [] : splitWords(`${text.en} ${text.ar} ${tip.en} ${tip.ar}`)
  return uniq([
    ...(keywords ? splitPhrases(keywords) : []),
    ...wording.filter((word) => word.length > 2 && !isStopWord(word) && !QUESTION_WORDS.has(word)),
  ])
}

/** «هطابق» and «مطابقة» share this much: Arabic answers use verbs where the tips use nouns. */
const toArabicSkeleton = (word: string) =>
  stemWord(word.replace(/^و?(بال|لل|ال)?(?=.{3})/, ""))
    .replace(/^[هبما]ت?(?=.{3})/, "")
    .replace(/[اوي]|[تهة]$/g, "")

/** Creates a function that counts, in an answer, the distinct words that belong to each owner. */
const createWordCounter = <Owner>(owners: Owner[], listPhrases: (owner: Owner) => string[]) => {
  const entries = owners.flatMap((value) =>
    listPhrases(value).map((phrase) => ({ phrase, value, skeleton: toArabicSkeleton(phrase) })),
  )
  const findMatches = createColloquialMatcher(entries)

  return (answer: string) => {
    const matches = findMatches(answer)
    const words = tokenize(answer).map(({ text, start }) => {
      const skeleton = toArabicSkeleton(text)
      const similarEntries =
        skeleton.length >= MIN_SKELETON_LENGTH && !isStopWord(text)
          ? entries.filter((entry) => entry.skeleton === skeleton)
          : []
      const wordMatches = [...matches.filter((match) => match.start === start), ...similarEntries]
      return { skeleton, owners: wordMatches.map(({ value }) => value) }
    })
    return (owner: Owner) =>
      new Set(words.flatMap((word) => (word.owners.includes(owner) ? word.skeleton : []))).size
  }
}

const getListCounter = memoize((list: string) => createWordCounter([list], splitPhrases))

const countListedWords = (answer: string, list: string) => getListCounter(list)(answer)(list)

const speaksOfTrade = (answer: string, tradeId: string) =>
  countListedWords(answer, TRADE_WORDS[tradeId] ?? "") >= MIN_CLEAR_MATCH_COUNT ||
  findConcepts(answer, "prose").some(
    ({ id, kind }) => kind === "skill" && getTradeId(id) === tradeId,
  )

const namesSkill = (answer: string, skillId: string) =>
  findConcepts(answer, "query").some(({ id }) => isKindOf(id, skillId) || isKindOf(skillId, id))

/**
 * How an answer's words relate to its question.
 * - clear: it has several of the question's words, or names its skill.
 * - partial: it speaks of the question's trade, or fits no other question better.
 * - unknown: it has too few listed words to tell, as a good answer in other words may.
 * - other: it is about another question, or not about work.
 */
export type Relevance = "clear" | "partial" | "unknown" | "other"

export const createRelevanceJudge = (sessionQuestions: Question[]) => {
  const questions = uniq([...sessionQuestions, ...Object.values(GENERAL_QUESTIONS).flat()])
  const countWords = createWordCounter(questions, listKeywords)

  return (question: Question, answer: string): Relevance => {
    const { skillId, tradeId } = question
    if (skillId && namesSkill(answer, skillId)) return "clear"

    const isInTrade = tradeId !== undefined && speaksOfTrade(answer, tradeId)
    const countMatches = countWords(answer)
    const ownCount = countMatches(question)
    const rivalCount = Math.max(...questions.map(countMatches))
    // A story about a skill is also one about pressure, learning or an achievement.
    const isOutnumbered = !skillId && rivalCount >= Math.max(ownCount * 2, ownCount + RIVAL_MARGIN)
    if (isOutnumbered && !isInTrade) return "other"
    if (ownCount >= MIN_CLEAR_MATCH_COUNT) return "clear"
    if (isInTrade) return "partial"
    if (countListedWords(answer, LEISURE_WORDS) >= MIN_CLEAR_MATCH_COUNT) return "other"
    return ownCount > 0 && ownCount === rivalCount ? "partial" : "unknown"
  }
}
