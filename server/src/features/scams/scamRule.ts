import type { ScamSign } from "@sekka/contract"

export interface ScamRule {
  kind: ScamSign["kind"]
  /** Any one of these phrases is the sign. */
  phrases: string[]
  /** For speed, a sentence with no Arabic is tried only if a word starts with one of these. */
  latinStems: string
  /** Words that must be somewhere in the ad. */
  adContext?: string
  /** Words that give the phrase an honest meaning when they are in its sentence. */
  exceptions?: string
  /** The sentence must name a price apart from the pay that the ad states. */
  needsSidePrice?: boolean
}
