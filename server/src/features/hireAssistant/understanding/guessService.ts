import { countBy, groupBy, once } from "es-toolkit"
import { listContentStems, VOCABULARY } from "#language/index.ts"

/** A word in only one of a service's phrases can be incidental, as "short" is in "short video". */
const MIN_PHRASE_COUNT = 2

const getServiceIdsByStem = once(() => {
  const usages = VOCABULARY.filter((entry) => entry.skillType === "service").flatMap(
    ({ id, phrases }) =>
      Object.entries(countBy(phrases.flatMap(listContentStems), (stem) => stem)).map(
        ([stem, phraseCount]) => ({ id, stem, phraseCount }),
      ),
  )
  const usagesByStem = groupBy(usages, (usage) => usage.stem)
  const distinctiveUsages = usages.filter(
    ({ stem, phraseCount }) => phraseCount >= MIN_PHRASE_COUNT && usagesByStem[stem]?.length === 1,
  )
  return new Map(distinctiveUsages.map(({ stem, id }) => [stem, id]))
})

/** Finds a service from a word that no other service uses: «يوتيوب» for «مونتاج يوتيوب». */
export const guessServiceId = (words: string[]) =>
  listContentStems(words.join(" ")).flatMap((stem) => getServiceIdsByStem().get(stem) ?? [])[0]
