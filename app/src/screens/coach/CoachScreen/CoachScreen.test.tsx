import { EMPTY_ABOUT_ME } from "@sekka/contract"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import TrackerSync from "#services/trackers/TrackerSync.ts"
import { failWithNetworkError, refuseWith } from "../../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import CoachScreen from "./CoachScreen.tsx"

const THREAD_ID = "0b8f4c1e-6d0a-4b55-9a52-3f1f6f2f7a10"
const TRACKER_ID = "5a0c2f7e-1b9d-4c33-8e41-7d2a9b6c4e21"
const EMPTY_PAGE = { items: [], next_cursor: null }
const EXCEL = { id: "excel", kind: "skill", name: { en: "Excel", ar: "إكسل" } }

const createReply = (fields = {}) => ({
  id: "9d3e7b52-4f1a-4e8c-b6d7-2c5a8f0e1b34",
  thread_id: THREAD_ID,
  role: "assistant",
  text: "What kind of work are you after?",
  at: "2027-01-10T10:00:00.000Z",
  lang: "en",
  jobs: [],
  query: null,
  chips: [],
  suggestions: [],
  about_me: null,
  ...fields,
})

const renderCoach = (handlers, params = undefined) =>
  renderScreen(CoachScreen, {
    params,
    handlers: {
      listTrackers: EMPTY_PAGE,
      listCoachThreads: EMPTY_PAGE,
      getAboutMe: EMPTY_ABOUT_ME,
      ...handlers,
    },
  })

const sendText = (text) => {
  fireEvent.changeText(screen.getByLabelText("Write in Arabic or English"), text)
  fireEvent.press(screen.getByRole("button", { name: "Send" }))
}

it("shows the reply and empties the composer", async () => {
  await renderCoach({ sendCoachMessage: createReply() })
  sendText("I need a job")
  expect(await screen.findByText(/What kind of work are you after/)).toBeOnTheScreen()
  expect(screen.queryByDisplayValue("I need a job")).toBeNull()
})

it("keeps the typed text when the coach cannot be reached", async () => {
  await renderCoach({ sendCoachMessage: failWithNetworkError })
  sendText("accountant")
  expect(await screen.findByText(/Coach is busy, try again/)).toBeOnTheScreen()
  expect(screen.getByDisplayValue("accountant")).toBeOnTheScreen()
})

it("shows the server's own message for a refusal", async () => {
  await renderCoach({ sendCoachMessage: refuseWith(422, "The limit is 2,000 characters") })
  sendText("accountant")
  expect(await screen.findByText(/The limit is 2,000 characters/)).toBeOnTheScreen()
})

it("adds to About me only after the person confirms", async () => {
  const additions = { ...EMPTY_ABOUT_ME, skills: [EXCEL] }
  const { api } = await renderCoach({
    sendCoachMessage: createReply({ about_me: additions }),
    addToAboutMe: additions,
  })
  sendText("I know Excel")
  const confirmButton = await screen.findByRole("button", { name: "Save to About me" })
  expect(api.getCalls("addToAboutMe")).toEqual([])

  fireEvent.press(confirmButton)

  await waitFor(() =>
    expect(api.getCalls("addToAboutMe")).toMatchObject([{ body: { skills: ["excel"] } }]),
  )
})

it("refetches the trackers after a reply that may have changed one", async () => {
  const CoachWithSync = (props) => (
    <>
      <CoachScreen {...props} />
      <TrackerSync />
    </>
  )
  const { api } = await renderScreen(CoachWithSync, {
    handlers: {
      listTrackers: EMPTY_PAGE,
      sendCoachMessage: createReply({ text: "Your plan is ready" }),
    },
  })
  await waitFor(() => expect(api.getCalls("listTrackers")).toHaveLength(1))

  sendText("make a plan for the first one")

  await waitFor(() => expect(api.getCalls("listTrackers")).toHaveLength(2))
})

it("starts one check-in when a notification opens it", async () => {
  const { api } = await renderCoach(
    { startCheckin: createReply({ text: "How did it go?" }) },
    { checkinTrackerId: TRACKER_ID },
  )
  expect(await screen.findByText(/How did it go/)).toBeOnTheScreen()
  expect(api.getCalls("startCheckin")).toMatchObject([{ body: { tracker_id: TRACKER_ID } }])
})
