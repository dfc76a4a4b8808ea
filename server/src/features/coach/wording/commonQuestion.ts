import type { AdviceTopic, LocalizedText } from "@sekka/contract"

/** Something that job seekers often ask or say, with a short answer. */
export interface CommonQuestion {
  /** Comma-separated, in the form that `createColloquialMatcher` takes. */
  phrases: string
  answer: LocalizedText
  /** The longer advice to offer next. */
  relatedTopic?: AdviceTopic
}
