import { groupBy } from "es-toolkit"
import type { SpellingRule } from "./spellingRules.ts"

type Script = "latin" | "arabic"

const MAX_COST = 0.34

/**
 * Creates functions that rewrite a word from `sourceScript` by `rules`, and return each of
 * `targetWords` that it can spell, with the cost of the cheapest spelling. The search abandons any
 * output that starts no target word, so its time does not grow with the number of spellings.
 */
export const createTransliterator = (
  rules: SpellingRule[],
  sourceScript: Script,
  targetWords: string[],
) => {
  const targetScript = sourceScript === "latin" ? "arabic" : "latin"
  const rulesByFirstLetter = groupBy(rules, (rule) => rule[sourceScript].charAt(0))
  const insertionRules = rulesByFirstLetter[""] ?? []

  const targetPrefixes = new Set<string>()
  for (const word of targetWords) {
    const markedWord = `<${word}>`
    for (let length = 1; length <= markedWord.length; length++) {
      targetPrefixes.add(markedWord.slice(0, length))
    }
  }

  const transliterate = (source: string) => {
    const costByWord = new Map<string, number>()
    const costByState = new Map<string, number>()

    const extendOutput = (position: number, output: string, cost: number) => {
      const state = `${position}${output}`
      if (cost >= (costByState.get(state) ?? Infinity)) return
      costByState.set(state, cost)
      if (position === source.length) {
        costByWord.set(output.replace(/[<>]/g, ""), cost)
        return
      }
      const letterRules = rulesByFirstLetter[source.charAt(position)] ?? []
      for (const rule of position > 1 ? [...letterRules, ...insertionRules] : letterRules) {
        const nextCost = cost + rule.cost
        if (nextCost > MAX_COST || !source.startsWith(rule[sourceScript], position)) continue
        const nextOutput = output + rule[targetScript]
        const dropsFirstLetter = position > 0 && nextOutput === "<"
        if (dropsFirstLetter || !targetPrefixes.has(nextOutput)) continue
        extendOutput(position + rule[sourceScript].length, nextOutput, nextCost)
      }
    }

    extendOutput(0, "", 0)
    return costByWord
  }

  return {
    findWords: (word: string) => transliterate(`<${word}>`),
    /** Finds the beginnings of target words that a half-typed word can spell. */
    findPrefixes: (prefix: string) => transliterate(`<${prefix}`),
  }
}
