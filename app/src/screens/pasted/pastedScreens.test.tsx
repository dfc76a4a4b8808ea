import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { failWithNetworkError, refuseWith } from "../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../test/app/renderScreen.tsx"
import EditPastedJobScreen from "./EditPastedJobScreen/EditPastedJobScreen.tsx"
import PasteJobScreen from "./PasteJobScreen/PasteJobScreen.tsx"

const AD = "مطلوب محاسب في طنطا"
const JOB = {
  id: "7b0c8f0e-3c1d-4f6a-9a55-0d6f1f2a9c01",
  source: "pasted",
  hirer_id: null,
  title: "محاسب",
  company: null,
  description: AD,
  skills: [],
  concepts: [],
  city: "gharbia",
  other_cities: [],
  town: null,
  remote: false,
  job_types: [],
  level: null,
  eligibility: "eligible",
  budget_min: null,
  budget_max: null,
  currency: null,
  pay_period: null,
  fits_rate: false,
  scam_signs: [],
  questions: [],
  needed_by: null,
  original_url: null,
  external_ref: null,
  posted_at: "2027-01-10T10:00:00.000Z",
  status: "open",
}

const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })))

describe("Paste a job", () => {
  const submitAd = async (pasteJobs) => {
    const device = await renderScreen(PasteJobScreen, { handlers: { pasteJobs } })
    fireEvent.changeText(screen.getByLabelText("The ad or its link"), AD)
    await pressButton("Read the ad")
    return device
  }

  test("opens the jobs that were read", async () => {
    const { onNavigate } = await submitAd({ items: [JOB] })
    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("PastedJobs", { jobIds: [JOB.id] }))
  })

  test("shows why the server refused", async () => {
    await submitAd(refuseWith(429, "Wait an hour"))
    expect(await screen.findByText("Wait an hour")).toBeOnTheScreen()
  })

  test("keeps the text through a failed request and a restart", async () => {
    const { restart } = await submitAd(failWithNetworkError)
    await restart()
    expect(await screen.findByDisplayValue(AD)).toBeOnTheScreen()
  })

  test("fills the field from the clipboard", async () => {
    const { ports } = await renderScreen(PasteJobScreen)
    ports.clipboard.readText.mockResolvedValue(AD)
    await pressButton("Paste what I copied")
    expect(await screen.findByDisplayValue(AD)).toBeOnTheScreen()
  })
})

test("a correction accepts Arabic digits and goes back once saved", async () => {
  const { api, onNavigate } = await renderScreen(EditPastedJobScreen, {
    params: { jobId: JOB.id },
    handlers: {
      getJob: JOB,
      correctPastedJob: JOB,
      listTrackers: { items: [], next_cursor: null },
    },
  })
  fireEvent.changeText(await screen.findByLabelText("Pay from"), "٨٠٠٠")
  await pressButton("Save")

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("GO_BACK", undefined))
  expect(api.getCalls("correctPastedJob")).toMatchObject([
    { body: { budget_min: 8000, currency: "EGP" } },
  ])
})
