import { beforeEach, describe, expect, it } from "vitest"
import { addJob } from "../../../../test/server/addJob.ts"
import {
  listNotificationsOfKind,
  moveToCairoTime,
  resetDigestState,
} from "../../../../test/server/digests.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { sendDueReminders } from "./sendDueReminders.ts"

const server = setUpTestServer()

let user, tracker, step

const updateStep = (body) =>
  user.call("updatePlanStep", { params: { id: tracker.id, step_id: step.id }, body })
const updateTracker = (body) => user.call("updateTracker", { params: { id: tracker.id }, body })

const listRemindersAt = async (time, dayOffset = 0) => {
  moveToCairoTime(server, time, dayOffset)
  await sendDueReminders(server.context)
  return listNotificationsOfKind(user, "reminder")
}

beforeEach(async () => {
  await resetDigestState(server, "2027-01-10")
  user = await server.signUp()
  const job = await addJob(server)
  tracker = await user.call("createTracker", { body: { job_id: job.id, stage: "applied" } })
  const plan = await user.call("createPlan", { params: { id: tracker.id } })
  step = plan.steps.find(({ kind }) => kind === "follow_up")
  await updateStep({ due: "2027-01-11" })
})

describe("a follow-up step that is due tomorrow", () => {
  it("reaches the inbox at 10:00 and opens its plan", async () => {
    expect(await listRemindersAt("09:59", 1)).toEqual([])
    expect(await listRemindersAt("10:00")).toMatchObject([
      { title: step.text, body: "Accountant", target: { type: "plan", tracker_id: tracker.id } },
    ])
  })

  it("reminds once", async () => {
    await listRemindersAt("10:00", 1)

    expect(await listRemindersAt("10:00", 1)).toHaveLength(1)
  })

  it("reminds again on a new date", async () => {
    await listRemindersAt("10:00", 1)
    await updateStep({ due: "2027-01-12" })

    expect(await listRemindersAt("10:00", 1)).toHaveLength(2)
  })

  it.each([
    ["it is ticked", () => updateStep({ done: true })],
    ["it is moved", () => updateStep({ due: "2027-01-13" })],
    ["its job is archived", () => updateTracker({ archived: true })],
    ["its job has moved on", () => updateTracker({ stage: "offer" })],
  ])("does not remind after %s", async (_case, arrange) => {
    await arrange()

    expect(await listRemindersAt("10:00", 1)).toEqual([])
  })
})
