import type { Language, Plan, PlanStep } from "@sekka/contract"
import { inArray } from "drizzle-orm"
import { groupBy } from "es-toolkit"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { plans, planSteps, type PlanStepRow } from "./tables.ts"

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
    planRows.map(({ id, trackerId }): [string, Plan] => [
      trackerId,
      {
        id,
        tracker_id: trackerId,
        steps: (stepRows[trackerId] ?? []).map((row) => presentStep(row, language)),
        can_improve_drafts: Boolean(context.model),
      },
    ]),
  )
}
