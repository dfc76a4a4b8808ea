import { beforeEach, describe, expect, it } from "vitest"
import { closeJobs } from "#features/jobs/writeJobs.ts"
import { addJob } from "../../../../test/server/addJob.ts"
import {
  getLatestDigest,
  moveToCairoTime,
  resetDigestState,
  sendDigests,
  signUpFollower,
} from "../../../../test/server/digests.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { eraseDigestData, exportDigestData } from "./personalData.ts"

const server = setUpTestServer()

let user, job
beforeEach(async () => {
  await resetDigestState(server)
  user = await signUpFollower(server, "accountant in Dakahlia or remote")
  job = await addJob(server, { city: "dakahlia", description: "Requirements:\n• Excel" })
  await sendDigests(server)
})

describe("reading a digest", () => {
  it("says which search it came from, even after that is unfollowed", async () => {
    const [{ id }] = (await user.call("listSavedSearches")).items
    await user.call("deleteSavedSearch", { params: { id } })

    expect((await getLatestDigest(user)).reason).toBe(
      "Because you follow Accountant in Dakahlia or remote",
    )
  })

  it("follows the account's language", async () => {
    await user.call("updateMe", { body: { lang: "ar" } })

    expect((await getLatestDigest(user)).reason).toBe("عشان متابع محاسب في الدقهلية أو من البيت")
  })

  it("explains a job with the skills in About me", async () => {
    await user.call("addToAboutMe", { body: { skills: ["excel"] } })

    expect((await getLatestDigest(user)).jobs[0].reason).toContain("Excel, which you have")
  })

  it("keeps a job that has closed since, and says so", async () => {
    await closeJobs(server.context, [job.id])

    expect((await getLatestDigest(user)).jobs).toMatchObject([{ status: "closed" }])
  })

  it("marks a hidden job", async () => {
    await user.call("hideJob", { params: { id: job.id } })

    expect((await getLatestDigest(user)).jobs).toMatchObject([{ hidden: true }])
  })

  it("shows a job again after the hiding is undone", async () => {
    await user.call("hideJob", { params: { id: job.id } })
    await user.call("unhideJob", { params: { id: job.id } })

    expect((await getLatestDigest(user)).jobs).toMatchObject([{ hidden: false }])
  })

  it("marks its notification as read", async () => {
    await getLatestDigest(user)

    expect((await user.call("getUnreadNotifications")).count).toBe(0)
  })

  it("answers 404 to another user", async () => {
    const { id } = await getLatestDigest(user)
    const stranger = await server.signUp()

    expect((await stranger.request("getDigest", { params: { id } })).status).toBe(404)
  })

  it("lists earlier digests, newest first", async () => {
    moveToCairoTime(server, "10:00", 1)
    await addJob(server, { remote: true })
    await addJob(server, { remote: true })
    await sendDigests(server)

    expect((await user.call("listDigests")).items).toMatchObject([
      { sent_on: "2027-01-11", job_count: 2 },
      { sent_on: "2027-01-10", job_count: 1 },
    ])
  })
})

describe("personal data", () => {
  beforeEach(async () => {
    await user.call("hideJob", { params: { id: job.id } })
    await user.call("muteJobTrait", { params: { id: "city:dakahlia" }, body: { job_id: job.id } })
  })

  it("is exported", async () => {
    expect(await exportDigestData(server.context, user.id)).toMatchObject({
      saved_searches: [{ text: "accountant in Dakahlia or remote" }],
      digests: [{ job_ids: [job.id] }],
      hidden_jobs: [{ job_id: job.id }],
      muted_job_traits: [{ id: "city:dakahlia" }],
    })
  })

  it("is erased", async () => {
    await eraseDigestData(server.context, user.id)

    expect(Object.values(await exportDigestData(server.context, user.id)).flat()).toEqual([])
  })
})
