import { beforeEach, describe, expect, it } from "vitest"
import { setUpTestServer, TEST_START_TIME } from "../../../../test/server/testServer.ts"
import { findStep, trackJob } from "../../../../test/server/trackers.ts"

const server = setUpTestServer()
let user
let tracker
let plan

beforeEach(async () => {
  server.clock.moveTo(TEST_START_TIME)
  user = await server.signUp()
  tracker = await trackJob(server, user)
  plan = await tracker.createPlan()
})

const listSteps = ({ steps }, stage) => steps.filter((step) => step.stage === stage)

describe("editing", () => {
  it("keeps the plan and its ticks when it is asked for again", async () => {
    const { plan: expected } = await tracker.updateStep(plan.steps[0], { done: true })
    expect(await tracker.createPlan()).toEqual(expected)
  })

  it("puts an added step in date order", async () => {
    const body = { text: "Ask Ali for a referral", due: "2027-01-13" }
    const changed = await user.call("addPlanStep", { params: tracker.params, body })
    expect(changed.plan.steps.map(({ kind }) => kind).slice(3, 6)).toEqual([
      "practice",
      "custom",
      "follow_up",
    ])
  })
})

describe("applying", () => {
  it("moves the job when its step is ticked", async () => {
    expect((await tracker.updateStep(findStep(plan, "apply"), { done: true })).stage).toBe(
      "applied",
    )
  })

  it("moves the job back when that tick is undone", async () => {
    await tracker.update({ stage: "applied" })
    expect((await tracker.updateStep(findStep(plan, "apply"), { done: false })).stage).toBe("saved")
  })

  it("ticks its step when the job is moved", async () => {
    expect(findStep((await tracker.update({ stage: "applied" })).plan, "apply").done).toBe(true)
  })

  it("counts the follow-up in working days from the Cairo date of applying", async () => {
    // Wednesday night in UTC is already Thursday in Cairo.
    server.clock.moveTo("2027-01-13T22:30:00Z")
    expect(findStep((await tracker.update({ stage: "applied" })).plan, "follow_up").due).toBe(
      "2027-01-21",
    )
  })

  it("moves the follow-up when applying is postponed", async () => {
    const changed = await tracker.updateStep(findStep(plan, "apply"), { due: "2027-01-13" })
    expect(findStep(changed.plan, "follow_up").due).toBe("2027-01-20")
  })

  it("keeps a follow-up date that the person chose", async () => {
    await tracker.updateStep(findStep(plan, "follow_up"), { due: "2027-02-01" })
    expect(findStep((await tracker.update({ stage: "applied" })).plan, "follow_up").due).toBe(
      "2027-02-01",
    )
  })
})

describe("later stages", () => {
  it("dates the interview's steps around the interview", async () => {
    await tracker.update({ stage: "interview" })
    const changed = await tracker.update({ interview_date: "2027-01-14" })
    expect(listSteps(changed.plan, "interview").map(({ text, due }) => [text, due])).toEqual([
      ["Read about Delta Foods", "2027-01-12"],
      ["Practise for Thursday's interview", "2027-01-13"],
      ["Go to the interview", "2027-01-14"],
      ["Send a thank-you note", "2027-01-17"],
      ["Ask about their decision", "2027-01-21"],
    ])
  })

  it("adds the offer's steps and keeps the ticks", async () => {
    await tracker.updateStep(plan.steps[0], { done: true })
    const changed = await tracker.update({ stage: "offer" })
    expect(listSteps(changed.plan, "offer")).toHaveLength(3)
    expect(changed.plan.steps[0].done).toBe(true)
  })

  it("drops the untouched steps of a stage that was entered by mistake", async () => {
    await tracker.update({ stage: "offer" })
    expect(listSteps((await tracker.update({ stage: "applied" })).plan, "offer")).toEqual([])
  })

  it("adds the steps of a skipped stage on moving back to it", async () => {
    await tracker.update({ stage: "offer" })
    expect(
      listSteps((await tracker.update({ stage: "interview" })).plan, "interview"),
    ).toHaveLength(5)
  })
})

describe("saving About me", () => {
  const addExcel = async () => {
    await user.call("addToAboutMe", { body: { skills: ["excel"] } })
    return (await tracker.read()).plan
  }

  it("rewrites the steps", async () => {
    expect((await addExcel()).steps[0].text).toBe("Put Excel first on your CV")
  })

  it("keeps a draft that the person edited", async () => {
    await tracker.updateStep(findStep(plan, "apply"), { draft: "My own words" })
    expect(findStep(await addExcel(), "apply").draft).toBe("My own words")
  })

  it("does not bring back a removed step", async () => {
    await user.call("deletePlanStep", { params: { id: tracker.id, step_id: plan.steps[0].id } })
    expect(findStep(await addExcel(), "show_first")).toBeUndefined()
  })
})
