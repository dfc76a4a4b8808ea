import { addCalendarDays, toCairoDate } from "@sekka/contract"
import { lt } from "drizzle-orm"
import type { Feature } from "#platform/feature.ts"
import type { Sweep } from "#platform/queue/tasks.ts"
import { eraseDigestData, exportDigestData } from "./personalData.ts"
import { digestRoutes } from "./routes.ts"
import { mailDigestTask } from "./sending/mailDigestTask.ts"
import { sendDueDigests } from "./sending/sendDueDigests.ts"
import { digests } from "./tables.ts"

const RETENTION_DAYS = 365

const oldDigestsSweep: Sweep = {
  name: "delete_old_digests",
  schedule: "41 0 * * *",
  async run({ db, clock }) {
    const oldestKeptDate = addCalendarDays(toCairoDate(clock.now()), -RETENTION_DAYS)
    await db.delete(digests).where(lt(digests.sentOn, oldestKeptDate))
  },
}

export const digestsFeature: Feature = {
  routes: digestRoutes,
  tasks: [mailDigestTask],
  sweeps: [{ name: "send_digests", schedule: "*/5 * * * *", run: sendDueDigests }, oldDigestsSweep],
  exportPersonalData: exportDigestData,
  erasePersonalData: eraseDigestData,
}
