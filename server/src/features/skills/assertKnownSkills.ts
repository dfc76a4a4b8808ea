import { getConcept } from "#language/index.ts"
import { InvalidInputError } from "#platform/http/apiErrors.ts"

const UNKNOWN_SKILL = { en: "Choose skills from the list", ar: "اختار المهارات من القايمة" }

/** Throws InvalidInputError on `skills` unless every id is in the vocabulary. */
export const assertKnownSkills = (skillIds: string[]) => {
  if (!skillIds.every(getConcept)) throw new InvalidInputError({ skills: UNKNOWN_SKILL })
}
