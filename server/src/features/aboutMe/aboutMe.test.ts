import { EMPTY_ABOUT_ME } from "@sekka/contract"
import { beforeEach, describe, expect, it } from "vitest"
import { addJob } from "../../../../test/server/addJob.ts"
import { PUBLISHED_PROFILE } from "../../../../test/server/freelancers.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { ACCOUNTANT_JOB } from "../../../../test/server/trackers.ts"

const server = setUpTestServer()
let user

beforeEach(async () => {
  user = await server.signUp()
})

describe("About me", () => {
  it("accepts years in Arabic digits", async () => {
    expect(
      (await user.call("replaceAboutMe", { body: { experience_years: "٣" } })).experience_years,
    ).toBe(3)
  })

  it("refuses a skill that the vocabulary lacks", async () => {
    expect(
      (await user.request("replaceAboutMe", { body: { skills: ["levitation"] } })).status,
    ).toBe(422)
  })

  it("keeps every one of several additions made at once", async () => {
    const skillIds = ["excel", "photoshop", "sql"]
    await Promise.all(skillIds.map((id) => user.call("addToAboutMe", { body: { skills: [id] } })))
    expect((await user.call("getAboutMe")).skills.map(({ id }) => id).sort()).toEqual(skillIds)
  })

  it("saves nothing from a CV until it is confirmed", async () => {
    await user.call("extractAboutMe", { body: { text: "Skills: Excel" } })
    expect(await user.call("getAboutMe")).toEqual(EMPTY_ABOUT_ME)
  })
})

describe("job fit", () => {
  it("rates each requirement and quotes the ad", async () => {
    await user.call("replaceAboutMe", { body: { education: "BCom", skills: ["excel"] } })
    const { id } = await addJob(server, ACCOUNTANT_JOB)
    const { requirements } = await user.call("getJobFit", { params: { id } })
    expect(requirements.map(({ quote, status }) => [quote, status])).toEqual([
      ["Bachelor's degree in accounting", "met"],
      ["1-3 years of experience", "unknown"],
      ["Good Excel", "met"],
      ["Familiarity with e-invoicing", "missing"],
      ["Good English", "unknown"],
    ])
  })

  it("counts the skills of the freelancer profile", async () => {
    await user.call("saveProfile", { body: { ...PUBLISHED_PROFILE, skills: ["excel"] } })
    const { id } = await addJob(server, ACCOUNTANT_JOB)
    const { requirements } = await user.call("getJobFit", { params: { id } })
    expect(requirements.find(({ quote }) => quote === "Good Excel").status).toBe("met")
  })

  it("is 404 for a job that somebody else pasted", async () => {
    const { id } = await addJob(server, { source: "pasted", ownerId: (await server.signUp()).id })
    expect((await user.request("getJobFit", { params: { id } })).status).toBe(404)
  })
})
