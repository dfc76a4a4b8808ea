import type { Stage, Tracker } from "@sekka/contract"

export type MyJobsRow =
  | { type: "stage"; key: string; stage: Stage; count: number }
  | { type: "archive"; key: string; count: number }
  | { type: "tracker"; key: string; tracker: Tracker }

/** Nearest to a hire first. Hired jobs need nothing more, so they come last. */
const STAGE_ORDER: Stage[] = ["offer", "interview", "applied", "saved", "hired"]

const toTrackerRow = (tracker: Tracker): MyJobsRow => ({
  type: "tracker",
  key: tracker.id,
  tracker,
})

/** Groups trackers under their stages, leaving out empty ones, with the archive at the end. */
export const buildRows = (trackers: Tracker[], isArchiveOpen: boolean): MyJobsRow[] => {
  const stageRows = STAGE_ORDER.flatMap((stage): MyJobsRow[] => {
    const members = trackers.filter((tracker) => !tracker.archived && tracker.stage === stage)
    return members.length === 0
      ? []
      : [{ type: "stage", key: stage, stage, count: members.length }, ...members.map(toTrackerRow)]
  })

  const archived = trackers.filter((tracker) => tracker.archived)
  if (archived.length === 0) return stageRows
  return [
    ...stageRows,
    { type: "archive", key: "archive", count: archived.length },
    ...(isArchiveOpen ? archived.map(toTrackerRow) : []),
  ]
}
