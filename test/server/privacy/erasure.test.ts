import { readdir } from "node:fs/promises"
import { RETENTION_DAYS } from "@sekka/contract"
import { sql } from "drizzle-orm"
import { difference } from "es-toolkit"
import { beforeAll, describe, expect, it } from "vitest"
import { startCoachChat } from "../coachChat.ts"
import { decideReport, readReport, signUpModerator } from "../moderation.ts"
import { setUpTestServer } from "../testServer.ts"
import { CONTACT_TRACES, createActiveAccount, MARKERS, NAME_TRACES } from "./activeAccount.ts"

const PERSONAL_TRACES = [MARKERS.private, MARKERS.public, ...CONTACT_TRACES, ...NAME_TRACES]

const server = setUpTestServer()
let records
let moderator

const queryRows = async (query) => (await server.context.db.execute(query)).rows

/** Reads every row of every table as text, the task queue's included. */
const findTablesContaining = async (traces) => {
  const tables = await queryRows(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`)
  const patterns = traces.map((trace) => `%${trace}%`)
  const tableNames = []
  for (const { schemaname, tablename } of tables) {
    const matches = await queryRows(sql`
      select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as stored_row
      where stored_row::text ilike any(${sql.param(patterns)})`)
    if (matches.length > 0) tableNames.push(tablename)
  }
  return tableNames.sort()
}

const advanceDays = async (days) => {
  server.clock.advance({ days })
  await server.runSweeps()
}

beforeAll(async () => {
  records = await createActiveAccount(server)
  moderator = await signUpModerator(server)
  const { partner, report } = records
  await decideReport(moderator, report, "dismiss")

  // The owner's name also reaches the partner's threads, plan, check-ins and reminders.
  await partner.call("sendHireMessage", { body: { text: "I need a logo designer" } })
  const coach = startCoachChat(partner)
  await coach.say("logo design")
  await coach.say("Make a plan", { type: "plan", job_id: records.post.id })
  await coach.say("What's next?", { type: "next_steps" })
  const [tracker] = (await partner.call("listTrackers")).items
  await partner.call("startCheckin", { body: { tracker_id: tracker.id } })
  await partner.call("startPractice", { body: { job_id: records.post.id } })
  await advanceDays(8)
})

describe("before the erasure", () => {
  it("has the account in every table that refers to users, so the walk misses none", async () => {
    const referringTables = await queryRows(sql`
      select distinct conrelid::regclass::text as name from pg_constraint
      where confrelid = 'users'::regclass`)
    const uncoveredTables = difference(
      referringTables.map(({ name }) => name),
      await findTablesContaining([records.owner.id]),
    )
    // It refers to moderators only.
    expect(uncoveredTables).toEqual(["moderation_log"])
  })

  it("exports the account's own data, with something in every section", async () => {
    const { data } = await records.owner.call("exportPersonalData")
    const emptySections = Object.keys(data).filter((name) => [data[name] ?? []].flat().length === 0)

    expect(emptySections.sort()).toEqual(["reports_made", "sanctions"])
    for (const trace of [...PERSONAL_TRACES, MARKERS.shared])
      expect(JSON.stringify(data)).toContain(trace)
  })
})

describe("after the erasure", () => {
  beforeAll(async () => {
    await records.owner.call("requestDeletion")
    await advanceDays(RETENTION_DAYS.deletedAccount)
  })

  it("holds nothing personal outside report evidence", async () => {
    expect(await findTablesContaining(PERSONAL_TRACES)).toEqual(["reports"])
  })

  it("holds the anonymous id only in what other people keep", async () => {
    expect(await findTablesContaining([records.owner.id])).toEqual([
      "chat_messages",
      "conversation_participants",
      "conversations",
      "jobs",
      "reports",
      "reviews",
      "thread_messages",
      "threads",
      "users",
    ])
  })

  it("keeps only the evidence's image files and other people's", async () => {
    const { images } = await readReport(moderator, records.report)
    const { portfolio } = await records.partner.call("getOwnProfile")
    const fileNames = await readdir(server.filesDirectory, { recursive: true })
    const otherFileNames = fileNames
      .filter((name) => name.endsWith(".webp"))
      .filter((name) => ![...images, ...portfolio].some(({ id }) => name.includes(id)))

    expect(otherFileNames).toEqual([])
    expect((await fetch(images[0].image_url)).status).toBe(200)
  })

  it("leaves the other side an anonymous, read-only chat", async () => {
    const { partner, chat } = records
    expect(await partner.call("getConversation", { params: chat.params })).toMatchObject({
      peer: { name: null, photo: null },
      contacts: null,
      is_read_only: true,
    })
  })
})

describe("after the evidence's retention period", () => {
  it("holds nothing personal at all", async () => {
    const { images } = await readReport(moderator, records.report)
    await advanceDays(RETENTION_DAYS.report)

    expect(await findTablesContaining(PERSONAL_TRACES)).toEqual([])
    expect((await fetch(images[0].image_url)).status).toBe(404)
  })
})
