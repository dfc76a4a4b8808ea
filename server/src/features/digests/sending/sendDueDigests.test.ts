import { eq, sql } from "drizzle-orm"
import { range } from "es-toolkit"
import { beforeEach, describe, expect, it } from "vitest"
import { users } from "#features/accounts/tables.ts"
import { updateJob } from "#features/jobs/writeJobs.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { addJob } from "../../../../../test/server/addJob.ts"
import {
  countDigests,
  listDigestTitles,
  listMail,
  moveToCairoTime,
  resetDigestState,
  sendDigests,
  signUpFollower,
} from "../../../../../test/server/digests.ts"
import { setUpTestServer } from "../../../../../test/server/testServer.ts"

const server = setUpTestServer()
beforeEach(() => resetDigestState(server))

const sendDigestsAt = async (time, dayOffset = 0) => {
  moveToCairoTime(server, time, dayOffset)
  await sendDigests(server)
}

describe("whether a digest is sent", () => {
  it("notifies a follower of a new matching job", async () => {
    const user = await signUpFollower(server)
    await addJob(server)

    await sendDigests(server)

    expect((await user.call("listNotifications")).items).toMatchObject([
      {
        kind: "digest",
        title: "1 new job for you",
        body: "Accountant",
        target: { type: "digest" },
      },
    ])
  })

  it("sends nothing when the digest is off", async () => {
    const user = await signUpFollower(server, "accountant", { digest_on: false })
    await addJob(server)

    await sendDigests(server)

    expect(await countDigests(user)).toBe(0)
  })

  it("sends nothing when no new job matches", async () => {
    const user = await signUpFollower(server)
    await addJob(server, { title: "Pastry Chef" })

    await sendDigests(server)

    expect(await countDigests(user)).toBe(0)
  })

  it("sends nothing to a suspended user", async () => {
    const user = await signUpFollower(server)
    const setSuspension = (suspendedAt) =>
      server.context.db.update(users).set({ suspendedAt }).where(eq(users.id, user.id))
    await addJob(server)

    await setSuspension(server.clock.now())
    await sendDigests(server)
    await setSuspension(null)

    expect(await countDigests(user)).toBe(0)
  })
})

describe("the hour of a digest", () => {
  it.each([
    [undefined, "09:59", 0],
    [undefined, "10:00", 1],
    [18, "17:59", 0],
    [18, "18:00", 1],
    [8, "07:59", 0],
    [8, "21:59", 1],
    [8, "22:00", 0],
  ])("with digest_hour %s, a first run at %s sends %i", async (hour, time, expectedCount) => {
    const user = await signUpFollower(server, "accountant", { digest_hour: hour })
    await addJob(server)

    await sendDigestsAt(time, 1)

    expect(await countDigests(user)).toBe(expectedCount)
  })

  it("is later that day when the first match appears after the chosen hour", async () => {
    const user = await signUpFollower(server)
    await addJob(server, { title: "Pastry Chef" })
    await sendDigests(server)

    await addJob(server)
    await sendDigestsAt("16:30")

    expect(await listDigestTitles(user)).toEqual(["Accountant"])
  })
})

describe("which jobs are new", () => {
  it("puts a job that comes after today's digest in tomorrow's, alone", async () => {
    const user = await signUpFollower(server)
    await addJob(server, { title: "Accountant" })
    await sendDigests(server)
    await addJob(server, { title: "Cost Accountant" })
    await sendDigests(server)

    await sendDigestsAt("10:00", 1)

    expect(await listDigestTitles(user)).toEqual(["Cost Accountant"])
  })

  it("does not resend a job that its source updates", async () => {
    const user = await signUpFollower(server)
    const job = await addJob(server)
    await sendDigests(server)

    moveToCairoTime(server, "10:00", 1)
    await updateJob(server.context, job.id, { description: "Now with a bonus." })
    await sendDigests(server)

    expect(await countDigests(user)).toBe(1)
  })

  it("leaves out jobs that came before the account was created", async () => {
    await addJob(server)
    await sendDigests(server)
    server.clock.advance({ minutes: 1 })
    const user = await signUpFollower(server)

    await sendDigests(server)

    expect(await countDigests(user)).toBe(0)
  })

  it("leaves out jobs that came more than a week before the digest was turned on", async () => {
    const user = await signUpFollower(server, "accountant", { digest_on: false })
    await addJob(server)
    await sendDigests(server)

    await user.call("updateMe", { body: { digest_on: true } })
    await sendDigestsAt("12:00", 8)

    expect(await countDigests(user)).toBe(0)
  })

  it("includes a job whose import began before the last digest and committed after it", async () => {
    const user = await signUpFollower(server)
    await withTransaction(server.context, async (context) => {
      await addJob({ context }, { title: "Tax Accountant" })
      server.clock.advance({ minutes: 1 })
      await addJob(server, { title: "Cost Accountant" })
      await sendDigestsAt("12:05")
    })

    await sendDigestsAt("10:00", 1)

    expect(await listDigestTitles(user)).toEqual(["Tax Accountant"])
  })
})

describe("at most one digest a day", () => {
  const countDeliveries = async (user) => ({
    digests: (await user.call("listDigests")).items.length,
    notifications: await countDigests(user),
    mails: listMail(server, user).length,
  })
  const ONE_DELIVERY = { digests: 1, notifications: 1, mails: 1 }

  const listBlockedBackends = async () => {
    const { rows } = await server.context.db.execute(sql`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event = 'relation'`)
    return rows.map((row) => row.pid)
  }

  it("holds when another matching job is posted the same day", async () => {
    const user = await signUpFollower(server)
    await addJob(server)
    await sendDigests(server)

    await addJob(server, { title: "Cost Accountant" })
    await sendDigestsAt("21:55")

    expect(await countDeliveries(user)).toEqual(ONE_DELIVERY)
  })

  it("holds when racing workers have all found the same users due", async () => {
    const followers = await Promise.all(range(4).map(() => signUpFollower(server)))
    await addJob(server)

    const runs = await withTransaction(server.context, async ({ db }) => {
      await db.execute(sql`lock table digest_log in exclusive mode`)
      const startedRuns = range(3).map(() => sendDigests(server))
      await expect.poll(listBlockedBackends, { timeout: 10_000 }).toHaveLength(3)
      return startedRuns
    })
    await Promise.all(runs)

    for (const user of followers) expect(await countDeliveries(user)).toEqual(ONE_DELIVERY)
  })

  it("holds when a worker crashes between claiming a user and notifying them", async () => {
    const user = await signUpFollower(server)
    await addJob(server)
    await withTransaction(server.context, async ({ db }) => {
      await db.execute(sql`lock table notifications in exclusive mode`)
      const crash = expect(sendDigests(server)).rejects.toThrow()
      await expect.poll(listBlockedBackends, { timeout: 10_000 }).toHaveLength(1)
      const [workerPid] = await listBlockedBackends()
      await db.execute(sql`select pg_terminate_backend(${workerPid})`)
      await crash
    })

    await sendDigests(server)
    await sendDigests(server)

    expect(await countDeliveries(user)).toEqual(ONE_DELIVERY)
  })

  it.each([
    ["forward", "2027-04-28", ["2027-04-29T06:00", "2027-04-30T05:00", "2027-05-01T05:00"]],
    ["back", "2027-10-27", ["2027-10-28T05:00", "2027-10-29T06:00", "2027-10-30T06:00"]],
  ])(
    "holds, at 08:00 each day, when Cairo's clocks go %s",
    async (_direction, startDate, expectedUtcTimes) => {
      await resetDigestState(server, startDate)
      moveToCairoTime(server, "22:00")
      const user = await signUpFollower(server, "accountant", { digest_hour: 8 })

      for (let elapsedHours = 0; elapsedHours < 60; elapsedHours++) {
        await addJob(server)
        await sendDigests(server)
        server.clock.advance({ hours: 1 })
      }

      const { items } = await user.call("listNotifications")
      expect(items.map((item) => item.created_at.slice(0, 16)).toReversed()).toEqual(
        expectedUtcTimes,
      )
    },
  )
})
