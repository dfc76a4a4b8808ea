import { uniq } from "es-toolkit"
import {
  createPhraseMatcher,
  findConcepts,
  isKindOf,
  isStopWord,
  splitWords,
  stemWord,
} from "#language/index.ts"
import type { Question } from "../questions/question.ts"
import { GENERAL_QUESTIONS } from "../questions/questionBank.ts"
import { isFranco, matchAnswer } from "./matchAnswer.ts"

const MIN_CLEAR_MATCH_COUNT = 2
/** How many more of another question's words an answer needs before it counts as answering that one. */
const RIVAL_MARGIN = 3
const MIN_VERB_STEM_LENGTH = 3

/** Words that the wording of any question has, so that they say nothing about its subject. */
const QUESTION_WORDS = new Set(
  splitWords(`ad lists duty work job real piece task done involved answer say name give show pick one two three then not no cover use used keep
    ask find check quickly early end time describe student هتعمل هتعملها هتتصرف احكيلي كلمني الوظيفه شغل الشغل مره واحده حقيقيه الاول وبعدها وفي الاخر غير او ومعاه مش`),
)

const listKeywords = ({ text, tip, keywords = "", skillId }: Question) => {
  const wording = skillId ? [] : splitWords(`${text.en} ${text.ar} ${tip.en} ${tip.ar}`)
  return uniq([
    ...splitWords(keywords),
    ...wording.filter((word) => word.length > 2 && !isStopWord(word) && !QUESTION_WORDS.has(word)),
  ])
}

/** «هطابق» and «مطابقة» share this much: Arabic answers use verbs where the tips use nouns. */
const toArabicSkeleton = (word: string) =>
  stemWord(word.replace(/^و?(بال|لل|ال)?(?=.{3})/, ""))
    .replace(/^[هبما]ت?(?=.{3})/, "")
    .replace(/[اوي]|[تهة]$/g, "")

export type Relevance = "clear" | "unclear" | "none"

/** Returns a function that tells how clearly an answer is about its question, by the words it uses. */
export const createRelevanceJudge = (sessionQuestions: Question[]) => {
  const questions = uniq([...sessionQuestions, ...Object.values(GENERAL_QUESTIONS).flat()])
  const entries = questions.flatMap((question) =>
    listKeywords(question).map((phrase) => ({ phrase, value: question })),
  )
  const matcher = createPhraseMatcher(entries)

  return (question: Question, answer: string): Relevance => {
    const { skillId } = question
    const isFrancoAnswer = isFranco(answer)
    if (skillId)
      return findConcepts(answer, "query").some(
        ({ id }) => isKindOf(id, skillId) || isKindOf(skillId, id),
      )
        ? "clear"
        : "none"

    const skeletons = new Set(
      splitWords(answer)
        .map(toArabicSkeleton)
        .filter(({ length }) => length >= MIN_VERB_STEM_LENGTH),
    )
    const matches = [
      ...matchAnswer(matcher, answer, isFrancoAnswer),
      ...entries.filter(({ phrase }) => skeletons.has(toArabicSkeleton(phrase))),
    ]
    const countMatches = (target: Question) =>
      new Set(
        matches
          .filter(({ value }) => value === target)
          .map(({ phrase }) => toArabicSkeleton(phrase)),
      ).size

    const ownCount = countMatches(question)
    const rivalCount = Math.max(...questions.map(countMatches))
    if (ownCount === 0 || rivalCount >= Math.max(ownCount * 2, ownCount + RIVAL_MARGIN))
      return "none"
    return ownCount >= MIN_CLEAR_MATCH_COUNT ? "clear" : "unclear"
  }
}
