import { groupBy, uniq } from "es-toolkit"
import { expect, test } from "vitest"
import { splitPhraseWords } from "../matching/phraseMatcher.ts"
import { PLACE_PHRASES } from "../places/placePhrases.ts"
import { CUE_PHRASES } from "../query/cues.ts"
import { CONCEPT_PHRASES } from "./conceptPhrases.ts"
import { findConcepts } from "./findConcepts.ts"
import { getAncestorIds, getConcept, getRelatedIds, VOCABULARY } from "./vocabulary.ts"

const listBrokenReferences = (getIds, isValid) =>
  VOCABULARY.flatMap((entry) =>
    getIds(entry)
      .filter((id) => !isValid(getConcept(id), entry))
      .map((id) => `${entry.id} -> ${id}`),
  )

test("ids are unique", () => {
  const repeated = VOCABULARY.filter((entry) => getConcept(entry.id) !== entry)

  expect(repeated.map((entry) => entry.id)).toEqual([])
})

test("no phrase has two meanings among concepts, places and cues", () => {
  const meanings = [
    ...CONCEPT_PHRASES.map(({ phrase, value }) => ({ phrase, meaning: value.entry.id })),
    ...PLACE_PHRASES.map(({ phrase, value }) => ({ phrase, meaning: value.governorateId })),
    ...CUE_PHRASES.map(({ phrase, value }) => ({ phrase, meaning: JSON.stringify(value) })),
  ]

  const clashes = Object.entries(
    groupBy(meanings, ({ phrase }) => splitPhraseWords(phrase).join(" ")),
  )
    .map(([words, group]) => [words, ...uniq(group.map(({ meaning }) => meaning))])
    .filter((wordsAndMeanings) => wordsAndMeanings.length > 2)

  expect(clashes).toEqual([])
})

test("a parent exists and is of the same kind", () => {
  const broken = listBrokenReferences(
    (entry) => (entry.parentId ? [entry.parentId] : []),
    (parent, entry) => parent?.kind === entry.kind,
  )

  expect(broken).toEqual([])
})

test("related entries and homonyms exist", () => {
  const getIds = (entry) => [...entry.listedRelatedIds, ...entry.homonymIds]

  expect(listBrokenReferences(getIds, Boolean)).toEqual([])
})

test("an occupation's skills are skills", () => {
  const isSkill = (skill) => skill?.kind === "skill"

  expect(listBrokenReferences((entry) => entry.skillIds, isSkill)).toEqual([])
})

test.each(["en", "ar"])("typing the %s name of an occupation finds that occupation", (language) => {
  const misread = VOCABULARY.filter(
    ({ id, kind, name }) =>
      kind === "occupation" && findConcepts(name[language], "query")[0]?.id !== id,
  )

  expect(misread.map((entry) => entry.name[language])).toEqual([])
})

test("an occupation's ancestors end with its trade", () => {
  expect(getAncestorIds("cost-accountant")).toEqual(["accountant", "accounting-finance"])
})

test("relations hold in both directions", () => {
  expect(getRelatedIds("financial-analyst")).toContain("accountant")
})
