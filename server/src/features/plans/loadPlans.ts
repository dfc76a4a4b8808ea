import type { Language, Plan, PlanStep } from "@sekka/contract"
import { inArray } from "drizzle-orm"
import { groupBy } from "es-toolkit"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { plans, planSteps, type PlanRow, type PlanStepRow } from "./tables.ts"

export type PlanReadContext = DataContext & Partial<Pick<ServerContext, "model">>

const presentStep = (
  { id, kind, stage, text, detail, draft, done, due }: PlanStepRow,
  language: Language,
): PlanStep => ({
  id,
  kind,
  stage,
  text: text[language],
  detail: detail?.[language] ?? null,
  draft,
  done,
  due,
})

export const presentPlan = (
  { model }: PlanReadContext,
  { id, trackerId, steps }: PlanRow & { steps: PlanStepRow[] },
  language: Language,
): Plan => ({
  id,
  tracker_id: trackerId,
  steps: steps.map((row) => presentStep(row, language)),
  can_improve_drafts: Boolean(model),
})

export const loadStepRows = ({ db }: DataContext, trackerIds: string[]) =>
  db
    .select()
    .from(planSteps)
    .where(inArray(planSteps.trackerId, trackerIds))
    .orderBy(planSteps.position, planSteps.id)

/** Returns the plans of `trackerIds`, keyed by tracker id. The caller has checked ownership. */
export const loadPlans = async (
  context: PlanReadContext,
  trackerIds: string[],
  language: Language,
) => {
  const planRows = await context.db.select().from(plans).where(inArray(plans.trackerId, trackerIds))
  const stepRows = groupBy(await loadStepRows(context, trackerIds), ({ trackerId }) => trackerId)
  return new Map(
    planRows.map((plan) => [
      plan.trackerId,
      presentPlan(context, { ...plan, steps: stepRows[plan.trackerId] ?? [] }, language),
    ]),
  )
}
