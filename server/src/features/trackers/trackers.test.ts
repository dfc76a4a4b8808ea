import { TRACKER_LIMITS } from "@sekka/contract"
import { beforeEach, describe, expect, it } from "vitest"
import { saveJobs } from "#features/jobs/writeJobs.ts"
import { addJob } from "../../../../test/server/addJob.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { trackJob } from "../../../../test/server/trackers.ts"
import { advanceTracker } from "./advanceTracker.ts"
import { trackers } from "./tables.ts"

const server = setUpTestServer()
let user
let tracker

beforeEach(async () => {
  user = await server.signUp()
  tracker = await trackJob(server, user)
})

describe("saving a job", () => {
  it("keeps one tracker however often the job is saved", async () => {
    await Promise.all(
      [1, 2, 3].map(() => user.call("createTracker", { body: { job_id: tracker.jobId } })),
    )
    expect((await user.call("listTrackers")).items).toHaveLength(1)
  })

  it("restores an archived job at its stage", async () => {
    await tracker.update({ stage: "interview", archived: true })
    const saved = await user.call("createTracker", { body: { job_id: tracker.jobId } })
    expect(saved).toMatchObject({ stage: "interview", archived: false })
  })

  it("refuses a job that somebody else pasted", async () => {
    const job = await addJob(server, { source: "pasted", ownerId: (await server.signUp()).id })
    expect((await user.request("createTracker", { body: { job_id: job.id } })).status).toBe(404)
  })
})

describe("a full list", () => {
  beforeEach(async () => {
    const inputs = Array.from({ length: TRACKER_LIMITS.trackerCount - 1 }, () => ({
      source: "external",
      title: "Cashier",
      description: "Join us.",
    }))
    const now = server.context.clock.now()
    const jobs = await saveJobs(server.context, inputs)
    await server.context.db.insert(trackers).values(
      jobs.map(({ id }) => ({
        userId: user.id,
        jobId: id,
        createdAt: now,
        stageChangedAt: now,
        updatedAt: now,
      })),
    )
  })

  it("refuses one more job and names the limit", async () => {
    const { body } = await user.request("createTracker", {
      body: { job_id: (await addJob(server)).id },
    })
    expect(body.error.message).toContain("300")
  })

  it("pages through every tracker once", async () => {
    const ids = []
    let cursor
    do {
      const page = await user.call("listTrackers", { query: { cursor } })
      ids.push(...page.items.map(({ id }) => id))
      cursor = page.next_cursor
    } while (cursor)
    expect([ids.length, new Set(ids).size]).toEqual([300, 300])
  })
})

describe("another account", () => {
  it.each([
    ["getTracker"],
    ["updateTracker", { stage: "hired" }],
    ["deleteTracker"],
    ["getPlan"],
    ["createPlan"],
    ["addPlanStep", { text: "Call them" }],
    ["updatePlanStep", { done: true }],
    ["deletePlanStep"],
    ["improveDraft", { draft: "Hello" }],
  ])("gets 404 from %s", async (endpointName, body = undefined) => {
    const { steps } = await tracker.createPlan()
    const stranger = await server.signUp()
    const response = await stranger.request(endpointName, {
      params: { id: tracker.id, step_id: steps[0].id },
      body,
    })
    expect(response.status).toBe(404)
  })

  it("cannot reach my step through its own tracker", async () => {
    const { steps } = await tracker.createPlan()
    const strangerTracker = await trackJob(server, await server.signUp())
    await expect(strangerTracker.updateStep(steps[0], { done: true })).rejects.toThrow("404")
  })
})

describe("advanceTracker", () => {
  const advanceTo = (stage) =>
    advanceTracker(server.context, { userId: user.id, jobId: tracker.jobId, stage })

  it("never moves a job back", async () => {
    await tracker.update({ stage: "offer" })
    expect((await advanceTo("applied")).stage).toBe("offer")
  })

  it("tells the user's devices", async () => {
    const socket = await server.connectSocket(user)
    const event = new Promise((resolve) => socket.once("tracker:update", resolve))
    await advanceTo("applied")
    expect(await event).toEqual({ tracker_id: tracker.id })
  })
})

describe("milestones", () => {
  const claimCelebration = () => user.call("claimCelebration", { params: { stage: "applied" } })

  it("records only the stage that was reached", async () => {
    await tracker.update({ stage: "interview" })
    expect(await user.call("getMilestones")).toMatchObject({
      first_applied: null,
      first_interview: server.context.clock.now().toISOString(),
      pending_celebrations: [{ stage: "interview", tracker_id: tracker.id }],
    })
  })

  it("grants a celebration to one of several devices", async () => {
    await tracker.update({ stage: "applied" })
    const claims = await Promise.all([1, 2, 3, 4].map(claimCelebration))
    expect(claims.filter((claim) => claim.is_granted)).toHaveLength(1)
  })

  it("changes nothing when a job moves back and forth", async () => {
    await tracker.update({ stage: "applied" })
    await claimCelebration()
    const expected = await user.call("getMilestones")

    server.clock.advance({ hours: 1 })
    await tracker.update({ stage: "saved" })
    await tracker.update({ stage: "applied" })
    expect(await user.call("getMilestones")).toEqual({ ...expected, pending_celebrations: [] })
  })

  it("outlives the tracker that earned it", async () => {
    await tracker.update({ stage: "applied" })
    await user.call("deleteTracker", { params: tracker.params })
    expect((await user.call("getMilestones")).first_applied).not.toBeNull()
  })
})
