import { waitFor } from "@testing-library/react-native"
import { renderScreen } from "../../../../test/app/renderScreen.tsx"
import { createTestDevice } from "../../../../test/app/testDevice.ts"
import { listLocalReminders, reconcileReminders } from "./localReminders.ts"
import ReminderScheduler from "./ReminderScheduler.tsx"

const createTracker = ({ step = {}, ...fields } = {}) => ({
  id: "tracker-1",
  stage: "applied",
  archived: false,
  job: { title: "Junior Accountant" },
  plan: {
    steps: [
      {
        id: "step-1",
        kind: "follow_up",
        stage: "applied",
        text: "Follow up",
        done: false,
        due: "2099-01-14",
        ...step,
      },
    ],
  },
  ...fields,
})

const toPage = (tracker) => ({ items: [tracker], next_cursor: null })
const listScheduled = ({ pushGateway }) => [...pushGateway.reminders.values()]

const renderScheduler = async () => {
  const device = await renderScreen(ReminderScheduler, {
    handlers: { listTrackers: toPage(createTracker()) },
  })
  await waitFor(() => expect(listScheduled(device.ports)).toHaveLength(1))
  return device
}

it("schedules a follow-up step for 10:00 on its due date", async () => {
  const { ports } = await renderScheduler()

  expect(listScheduled(ports)).toMatchObject([
    {
      title: "Follow up",
      body: "Junior Accountant",
      path: "/plans/tracker-1",
      fireAt: new Date(2099, 0, 14, 10),
    },
  ])
})

describe("reconcileReminders", () => {
  const reconcile = (ports, tracker, signal = new AbortController().signal) =>
    reconcileReminders(ports.pushGateway, listLocalReminders([tracker], new Date()), signal)

  it.each([
    ["the step is ticked", { step: { done: true } }],
    ["the step loses its date", { step: { due: null } }],
    ["the step moves into the past", { step: { due: "2020-01-01" } }],
    ["the job is archived", { archived: true }],
    ["the job moves on", { stage: "interview" }],
    ["the plan is gone", { plan: null }],
  ])("cancels the reminder when %s", async (_case, changes) => {
    const { ports } = createTestDevice()
    await reconcile(ports, createTracker())

    await reconcile(ports, createTracker(changes))

    expect(listScheduled(ports)).toEqual([])
  })

  it("replaces the reminder of a step that moves to another date", async () => {
    const { ports } = createTestDevice()
    await reconcile(ports, createTracker())

    await reconcile(ports, createTracker({ step: { due: "2099-01-20" } }))

    expect(listScheduled(ports)).toMatchObject([{ fireAt: new Date(2099, 0, 20, 10) }])
  })

  it("schedules nothing if it is aborted during the permission prompt", async () => {
    const { ports } = createTestDevice()
    const controller = new AbortController()
    ports.pushGateway.register.mockImplementation(async () => {
      controller.abort()
      return true
    })

    await reconcile(ports, createTracker(), controller.signal)

    expect(listScheduled(ports)).toEqual([])
  })
})
