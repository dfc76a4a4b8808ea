import { PAGE_SIZE } from "@sekka/contract"
import { beforeEach, describe, expect, it } from "vitest"
import { finishDeal, publishProfile, startChat } from "../../../../test/server/conversations.ts"
import { listNotificationsOfKind } from "../../../../test/server/digests.ts"
import {
  decideReport,
  MODERATOR_NOTE,
  readReport,
  reportItem,
  requestDecision,
  signUpModerator,
} from "../../../../test/server/moderation.ts"
import { setUpTestServer } from "../../../../test/server/testServer.ts"
import { setModeratorRole } from "./moderators.ts"
import { reports } from "./tables.ts"

const server = setUpTestServer()
let moderator
let reporter
let target
let report

const listQueue = async (query = {}) => (await moderator.call("listReports", { query })).items

const advanceClock = (duration) => {
  server.clock.advance(duration)
  return server.runSweeps()
}

beforeEach(async () => {
  await server.context.db.delete(reports)
  moderator = await signUpModerator(server)
  reporter = await server.signUp()
  target = await server.signUp()
  report = await reportItem(reporter, "profile", target)
})

describe("the queue", () => {
  it("pages open reports oldest first", async () => {
    const expectedIds = [report.id]
    for (let index = 0; index < PAGE_SIZE; index++) {
      server.clock.advance({ minutes: 1 })
      expectedIds.push((await reportItem(reporter, "profile", target, { details: `${index}` })).id)
    }
    const { items, next_cursor } = await moderator.call("listReports")
    const allItems = [...items, ...(await listQueue({ cursor: next_cursor }))]
    expect(allItems.map(({ id }) => id)).toEqual(expectedIds)
  })

  it.each([
    [23, { minutes_left: 60, is_overdue: false }],
    [24, { minutes_left: 0, is_overdue: false }],
    [25, { minutes_left: -60, is_overdue: true }],
  ])("gives the time left after %i hours", async (hours, expected) => {
    server.clock.advance({ hours })
    expect(await listQueue()).toMatchObject([expected])
    expect(await moderator.call("countOpenReports")).toEqual({
      open_count: 1,
      overdue_count: Number(expected.is_overdue),
    })
  })

  it("moves a resolved report to the resolved list", async () => {
    await decideReport(moderator, report, "dismiss")
    expect(await listQueue()).toEqual([])
    expect(await listQueue({ state: "resolved" })).toMatchObject([{ outcome: "dismiss" }])
  })

  it("shows the person's earlier reports with a new one", async () => {
    await decideReport(moderator, report, "warn")
    const laterReport = await readReport(moderator, await reportItem(reporter, "profile", target))
    expect(laterReport.related_reports).toMatchObject([{ id: report.id, outcome: "warn" }])
  })
})

describe("a moderator", () => {
  it("is notified of a new report, and once more at 20 hours", async () => {
    const countNotifications = async () =>
      (await listNotificationsOfKind(moderator, "moderation")).length
    const counts = []
    for (const hours of [19, 1, 1]) {
      await advanceClock({ hours })
      counts.push(await countNotifications())
    }
    expect(counts).toEqual([1, 2, 2])
  })

  it("neither hears of, sees nor decides a report about themselves", async () => {
    const ownCase = await reportItem(reporter, "profile", moderator)
    expect(await listNotificationsOfKind(moderator, "moderation")).toHaveLength(1)
    expect(await listQueue()).toMatchObject([{ id: report.id }])
    await expect(readReport(moderator, ownCase)).rejects.toThrow("404")
    await requestDecision(moderator, ownCase, "dismiss").expect(404)
  })

  it("cannot take down a review of their own work", async () => {
    await publishProfile(moderator)
    const chat = await startChat(server, { freelancer: moderator })
    await finishDeal(chat)
    const review = await chat.hirer.call("createReview", {
      params: chat.params,
      body: { stars: 1 },
    })
    const reviewReport = await reportItem(moderator, "review", review)
    await requestDecision(moderator, reviewReport, "take_down").expect(404)
  })

  it("loses access as soon as the role is revoked", async () => {
    await setModeratorRole(server.context, moderator.id, false)
    await moderator.request("listReports").expect(403)
  })

  it("cannot be made through the API", () =>
    reporter.request("updateMe", { body: { role_flags: ["moderator"] } }).expect(422))
})

describe("a decision", () => {
  it("is logged with who made it and why", async () => {
    expect((await decideReport(moderator, report, "dismiss")).log).toMatchObject([
      { action: "dismiss", moderator: { id: moderator.id }, note: MODERATOR_NOTE },
    ])
  })

  it("needs a note", () => requestDecision(moderator, report, "warn", { note: " " }).expect(422))

  it("is made once when two moderators race", async () => {
    const otherModerator = await signUpModerator(server)
    const responses = await Promise.all([
      requestDecision(moderator, report, "dismiss"),
      requestDecision(otherModerator, report, "suspend"),
    ])
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
    expect((await readReport(moderator, report)).log).toHaveLength(1)
  })

  it("changes nothing when a part of it does not apply", async () => {
    await requestDecision(moderator, report, "suspend", { with_take_down: true }).expect(409)
    expect(await readReport(moderator, report)).toMatchObject({
      state: "open",
      is_target_suspended: false,
    })
  })

  it.each([
    ["dismiss", "nothing against our rules"],
    ["suspend", "we took action"],
  ])("to %s reaches the reporter, even across a block", async (action, expectedText) => {
    await reporter.call("blockUser", { body: { user_id: target.id } })
    await decideReport(moderator, report, action)
    expect(await listNotificationsOfKind(reporter, "report")).toMatchObject([
      { body: expect.stringContaining(expectedText) },
    ])
  })

  it("to warn shows the note to the person until they mark it read", async () => {
    await decideReport(moderator, report, "warn")
    const { warning } = await target.call("getUnreadWarning")
    expect(warning.body).toContain(MODERATOR_NOTE)

    await target.call("markNotificationRead", { params: { id: warning.id } })
    expect(await target.call("getUnreadWarning")).toEqual({ warning: null })
  })
})
