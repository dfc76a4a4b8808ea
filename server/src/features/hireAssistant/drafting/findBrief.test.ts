import { expect, it } from "vitest"
import { getConcept } from "#language/index.ts"
import briefs from "./briefs.json" with { type: "json" }
import { findBrief } from "./findBrief.ts"

it("names only concepts of the vocabulary", () => {
  const conceptIds = briefs.byWork.flatMap((brief) => brief.conceptIds)

  expect(conceptIds.filter((id) => !getConcept(id))).toEqual([])
})

it.each([
  ["logo-design", "concepts"],
  ["food-photography", "lighting"],
  ["landing-page", "hosting"],
  ["wall-painting", "materials"],
  ["leak-repair", "parts"],
  ["maths-teacher", "lessons"],
])("asks about %s with the word %s", (conceptId, word) => {
  const questions = findBrief(conceptId).questions.map(({ en }) => en)

  expect(questions).toContainEqual(expect.stringContaining(word))
})
