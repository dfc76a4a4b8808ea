import { eq } from "drizzle-orm"
import { beforeAll, expect, test } from "vitest"
import { withTransaction } from "#platform/database/transaction.ts"
import { addJob } from "../../../../test/server/addJob.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { retagJobsSweep } from "./retagJobs.ts"
import { jobs } from "./tables.ts"
import { closeJobs, reopenJobs, updateJob } from "./writeJobs.ts"

const server = setUpTestServer()
let seeker

beforeAll(async () => {
  seeker = await server.signUp()
})

const searchIds = async (q) =>
  (await seeker.call("searchJobs", { query: { q } })).items.map((job) => job.id)

test("a saved job shows its concepts by name", async () => {
  const { id } = await addJob(server, { title: "محاسب", description: "إجادة Excel" })

  const job = await seeker.call("getJob", { params: { id } })

  expect(job.concepts.map((concept) => concept.name.en)).toEqual(["Accountant", "Excel"])
})

test("a post keeps exactly the skills that its hirer chose", async () => {
  const job = await addJob(server, { source: "app", ownerId: seeker.id, skills: ["bookkeeping"] })

  expect(job.skills).toEqual(["bookkeeping"])
})

test("an updated job is found by its new title only", async () => {
  const { id } = await addJob(server, { title: "Plumber" })

  await updateJob(server.context, id, { title: "Dentist" })

  expect(await searchIds("dentist")).toEqual([id])
  expect(await searchIds("plumber")).toEqual([])
})

test("a closed job is not found", async () => {
  const { id } = await addJob(server, { title: "Barista" })

  await closeJobs(server.context, [id])

  expect(await searchIds("barista")).toEqual([])
})

test("a reopened job is found again", async () => {
  const { id } = await addJob(server, { title: "Lawyer", status: "closed" })

  await reopenJobs(server.context, [id])

  expect(await searchIds("lawyer")).toEqual([id])
})

test("an undated job keeps the date on which it was first saved", async () => {
  const { id, postedAt } = await addJob(server)
  server.clock.advance({ days: 3 })

  const savedAgain = await addJob(server, { id })

  expect(savedAgain.postedAt).toEqual(postedAt)
})

test("a job dated in the future counts from now", async () => {
  const job = await addJob(server, { postedAt: new Date("2100-01-01") })

  expect(job.postedAt).toEqual(server.clock.now())
})

test("a job saved in a transaction that rolls back is not found", async () => {
  const saving = withTransaction(server.context, async (context) => {
    await addJob({ context }, { title: "Tailor" })
    throw new Error("Rolled back")
  })

  await expect(saving).rejects.toThrow("Rolled back")
  expect(await searchIds("tailor")).toEqual([])
})

test("the sweep tags again a job that an older vocabulary tagged", async () => {
  const { id } = await addJob(server, { title: "Zorbixer" })
  await server.context.db
    .update(jobs)
    .set({ title: "Translator", taggingVersion: "older" })
    .where(eq(jobs.id, id))

  await retagJobsSweep.run(server.context)

  expect(await searchIds("مترجم")).toEqual([id])
})
