import { mapValues, uniq } from "es-toolkit"
import { findConcepts, getTradeId } from "#language/index.ts"
import type { ProfileRow, WorkTags } from "../tables.ts"
import { computeFits } from "./computeFits.ts"
import { isInPersonWork } from "./workConcepts.ts"

interface ProfileText extends Pick<ProfileRow, "headline" | "bio" | "skills" | "services"> {
  captionsByImageId: Record<string, string>
}

const findConceptIds = (text: string, mode: "title" | "prose") =>
  uniq(findConcepts(text, mode).map(({ id }) => id))

/** Works out which concepts of the vocabulary a profile offers, and how surely. */
export const tagProfile = ({ headline, bio, skills, services, captionsByImageId }: ProfileText) => {
  // Free text also names clients' businesses: "Logo for a pharmacy" does not make a pharmacist.
  const ownTradeIds = new Set(skills.map(getTradeId))
  const isOwnTrade = (conceptId: string) => ownTradeIds.has(getTradeId(conceptId))
  const findOfferedIds = (title: string) => {
    const conceptIds = findConceptIds(title, "title")
    return conceptIds.some(isOwnTrade) ? conceptIds.filter(isOwnTrade) : conceptIds.slice(0, 1)
  }

  const workTags: WorkTags = {
    services: services.map(({ name }) => findOfferedIds(name)),
    samples: mapValues(captionsByImageId, (caption) =>
      findConceptIds(caption, "title").filter(isOwnTrade),
    ),
  }
  return {
    workTags,
    fitByConceptId: computeFits({
      statedIds: uniq([...skills, ...findOfferedIds(headline), ...workTags.services.flat()]),
      captionIds: Object.values(workTags.samples).flat(),
      bioIds: findConceptIds(bio, "prose").filter(isOwnTrade),
    }),
    worksRemotely: !skills.every(isInPersonWork),
  }
}
