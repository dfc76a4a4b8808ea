import { createMessage } from "../../../../../test/app/conversations.ts"
import { buildTimeline } from "./timeline.ts"

const buildFromTimes = (times) =>
  buildTimeline(
    times.map((time, index) => createMessage(index + 1, { sent_at: `2027-01-10T${time}:00.000Z` })),
    null,
  )

it("starts a new day at midnight in Cairo", () => {
  expect(buildFromTimes(["21:58", "21:59", "22:01"]).map(({ startsDay }) => startsDay)).toEqual([
    true,
    false,
    true,
  ])
})

it("ends a sender's run after a pause", () => {
  expect(buildFromTimes(["10:00", "10:01", "10:30"]).map(({ endsRun }) => endsRun)).toEqual([
    false,
    true,
    true,
  ])
})
