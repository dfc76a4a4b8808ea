import { eq } from "drizzle-orm"
import { range } from "es-toolkit"
import { beforeEach, describe, expect, it } from "vitest"
import { closeJobs } from "#features/jobs/writeJobs.ts"
import { addJob } from "../../../../test/server/addJob.ts"
import {
  listMail,
  listNotificationsOfKind,
  moveToCairoTime,
  resetDigestState,
} from "../../../../test/server/digests.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { sendDueCheckins } from "./sendDueCheckins.ts"
import { checkins } from "./tables.ts"

const server = setUpTestServer()

let user
beforeEach(async () => {
  await resetDigestState(server)
  user = await server.signUp({ checkins_consent: true })
})

const trackJob = async (stage, title = "Accountant") => {
  const job = await addJob(server, { title })
  return user.call("createTracker", { body: { job_id: job.id, stage } })
}

const updateTracker = ({ id }, body) => user.call("updateTracker", { params: { id }, body })

/** Advances the clock, runs the sweep, and returns every check-in so far, newest first. */
const listCheckinsAfter = async (duration) => {
  server.clock.advance(duration)
  await sendDueCheckins(server.context)
  await server.waitForTasks()
  return listNotificationsOfKind(user, "checkin")
}

describe("the interview check-in", () => {
  it("asks how it went 24 hours after the stage is reached", async () => {
    const tracker = await trackJob("interview")

    expect(await listCheckinsAfter({ hours: 23, minutes: 59 })).toEqual([])
    expect(await listCheckinsAfter({ minutes: 1 })).toMatchObject([
      { title: "How did the interview go?", target: { type: "checkin", tracker_id: tracker.id } },
    ])
  })

  it("is sent once", async () => {
    await trackJob("interview")
    await listCheckinsAfter({ days: 1 })

    expect(await listCheckinsAfter({ days: 1 })).toHaveLength(1)
  })

  it("offers practice when the interview is still ahead", async () => {
    await updateTracker(await trackJob("interview"), { interview_date: "2027-01-14" })

    expect(await listCheckinsAfter({ days: 1 })).toMatchObject([
      { title: "Your interview is coming up" },
    ])
  })

  it("is not sent once the job has moved on", async () => {
    await updateTracker(await trackJob("interview"), { stage: "offer" })

    expect(await listCheckinsAfter({ days: 1 })).toEqual([])
  })

  it("waits for the end of the quiet hours", async () => {
    moveToCairoTime(server, "23:00")
    await trackJob("interview")

    expect(await listCheckinsAfter({ hours: 32, minutes: 59 })).toEqual([])
    expect(await listCheckinsAfter({ minutes: 1 })).toHaveLength(1)
  })
})

describe("the idle check-in", () => {
  it("is sent after five days without a change", async () => {
    await trackJob("applied")

    expect(await listCheckinsAfter({ days: 4, hours: 23 })).toEqual([])
    expect(await listCheckinsAfter({ hours: 1 })).toMatchObject([{ title: "Any news?" }])
  })

  it("is sent once", async () => {
    await trackJob("applied")
    await listCheckinsAfter({ days: 5 })

    expect(await listCheckinsAfter({ days: 6 })).toHaveLength(1)
  })

  it("is sent again five days after a later change", async () => {
    const tracker = await trackJob("saved")
    await listCheckinsAfter({ days: 5 })
    await updateTracker(tracker, { stage: "applied" })

    expect(await listCheckinsAfter({ days: 4 })).toHaveLength(1)
    expect(await listCheckinsAfter({ days: 1 })).toHaveLength(2)
  })

  it("keeps one record however often a job goes idle", async () => {
    const tracker = await trackJob("saved")
    await listCheckinsAfter({ days: 5 })
    await updateTracker(tracker, { stage: "applied" })
    await listCheckinsAfter({ days: 5 })

    expect(await server.context.db.$count(checkins, eq(checkins.trackerId, tracker.id))).toBe(1)
  })

  it("covers jobs that went idle hours apart, and opens the one at the furthest stage", async () => {
    await trackJob("saved", "Cashier")
    server.clock.advance({ hours: 3 })
    const tracker = await trackJob("applied", "Auditor")
    await listCheckinsAfter({ days: 4, hours: 21 })

    expect(await listCheckinsAfter({ hours: 3 })).toMatchObject([
      {
        body: "“Auditor” and 1 other job are waiting for your next step.",
        target: { tracker_id: tracker.id },
      },
    ])
  })

  it.each([
    ["hired", () => trackJob("hired")],
    ["archived", async () => updateTracker(await trackJob("applied"), { archived: true })],
    [
      "closed before the user applied",
      async () => closeJobs(server.context, [(await trackJob("saved")).job_id]),
    ],
  ])("is not sent for a job that is %s", async (_case, arrange) => {
    await arrange()

    expect(await listCheckinsAfter({ days: 5 })).toEqual([])
  })
})

describe("every check-in", () => {
  it("needs consent", async () => {
    await user.call("updateMe", { body: { checkins_consent: false } })
    await trackJob("interview")

    expect(await listCheckinsAfter({ days: 5 })).toEqual([])
  })

  it("is sent once by racing workers", async () => {
    await trackJob("saved")
    await trackJob("applied")
    server.clock.advance({ days: 4 })
    await trackJob("interview")
    server.clock.advance({ days: 1 })

    await Promise.all(range(4).map(() => sendDueCheckins(server.context)))

    expect(await listNotificationsOfKind(user, "checkin")).toHaveLength(2)
  })

  it("is also mailed in the account's language", async () => {
    await user.call("updateMe", { body: { lang: "ar" } })
    await trackJob("interview")

    await listCheckinsAfter({ days: 1 })

    expect(listMail(server, user)).toMatchObject([{ subject: "المقابلة كانت عاملة إيه؟" }])
  })

  it("has an unsubscribe link that withdraws consent", async () => {
    await trackJob("interview")
    await listCheckinsAfter({ days: 1 })
    const [mail] = listMail(server, user)

    await fetch(mail.headers["List-Unsubscribe"].slice(1, -1), { method: "POST" })

    expect((await user.call("getMe")).checkins_consent).toBe(false)
  })
})
