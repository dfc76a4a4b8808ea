import { spokenLanguageIdSchema } from "@sekka/contract"
import { uniqBy } from "es-toolkit"
import { useTrackers } from "#services/trackers/useTrackers.ts"

/** The skills that the person's saved jobs mention, which are the ones worth answering first. */
export const useSuggestedSkills = () => {
  const { data: trackers = [] } = useTrackers()
  const skills = trackers
    .flatMap(({ job }) => job.concepts)
    .filter(({ id, kind }) => kind === "skill" && !spokenLanguageIdSchema.safeParse(id).success)
  return uniqBy(skills, ({ id }) => id)
}
