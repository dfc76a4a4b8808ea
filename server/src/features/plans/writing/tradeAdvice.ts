import type { Job, LocalizedText } from "@sekka/contract"
import { getConcept } from "#language/index.ts"
import adviceByGroup from "./tradeAdvice.json"

export interface TradeAdvice {
  /** Vocabulary ids of the trades that the advice is for. */
  trades: string[]
  /** What employers in these trades look at first: "cv", "portfolio" or "practical" work. */
  evidence: string
  showFirst: LocalizedText
  interview: LocalizedText
}

const ADVICE_GROUPS: TradeAdvice[] = Object.values(adviceByGroup)
const WORKER_TITLE = /\b(?:warehouse worker|labou?rer|office boy|packer|porter)\b|(?:^|\s)عامل/i
const PROFESSIONAL_TITLE =
  /engineer|architect|manager|specialist|planner|coordinator|مهندس|مدير|[أا]خصائي/i

/** Returns how hiring works in the job's trade. */
export const getTradeAdvice = ({ title, skills }: Pick<Job, "title" | "skills">): TradeAdvice => {
  const entries = skills.flatMap((id) => getConcept(id) ?? [])
  const { tradeId = "" } = entries.find(({ kind }) => kind === "occupation") ?? entries[0] ?? {}
  const advice =
    ADVICE_GROUPS.find(({ trades }) => trades.includes(tradeId)) ?? adviceByGroup.office

  if (advice.evidence === "cv" && WORKER_TITLE.test(title)) return adviceByGroup.service
  // A factory or a site hires its engineers and managers by CV, and its workers by a trial.
  if (advice.evidence !== "practical" || !PROFESSIONAL_TITLE.test(title)) return advice
  return advice === adviceByGroup.manual ? adviceByGroup.engineering : adviceByGroup.office
}
