import { fireEvent, screen } from "@testing-library/react-native"
import { createOwnProfile } from "../../../../../test/app/freelancerRecords.ts"
import { createApplication, createPost, SAMPLE } from "../../../../../test/app/hiringRecords.ts"
import { failWithNetworkError, refuseWith } from "../../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import ApplyScreen from "./ApplyScreen.tsx"

const POST = createPost({ questions: ["How many concepts?"] })
const TRACKER = { job_id: POST.id, plan: { steps: [{ kind: "apply", draft: "I design logos." }] } }

const press = (name) => fireEvent.press(screen.getByRole("button", { name }))

const renderFilledForm = async () => {
  const device = await renderScreen(ApplyScreen, {
    params: { jobId: POST.id },
    handlers: {
      getJob: POST,
      getOwnApplication: { application: null },
      getOwnProfile: createOwnProfile({ portfolio: [SAMPLE] }),
      listTrackers: { items: [TRACKER], next_cursor: null },
    },
  })
  fireEvent.changeText(await screen.findByLabelText("Your price"), "1500")
  fireEvent.changeText(screen.getByLabelText("How many concepts?"), "Three")
  fireEvent.press(screen.getByRole("checkbox", { name: SAMPLE.caption }))
  return device
}

it("fills the note from the plan's draft", async () => {
  await renderFilledForm()

  press("Use the note from your plan")

  expect(screen.getByLabelText("Short note")).toHaveDisplayValue("I design logos.")
})

it("keeps an answer with its question when the hirer adds another before it", async () => {
  const { api } = await renderFilledForm()
  api.setHandler("getJob", { ...POST, questions: ["When can you start?", ...POST.questions] })
  api.setHandler("createApplication", refuseWith(409, "The questions changed"))

  press("Send application")

  expect(await screen.findByLabelText("When can you start?")).toHaveDisplayValue("")
  expect(screen.getByLabelText("How many concepts?")).toHaveDisplayValue("Three")
})

it("shows the application as sent when only the response was lost", async () => {
  const { api } = await renderFilledForm()
  api.setHandler("createApplication", failWithNetworkError)
  api.setHandler("getOwnApplication", { application: createApplication() })

  press("Send application")

  expect(await screen.findByRole("button", { name: "Withdraw application" })).toBeOnTheScreen()
})
